import { createInstance } from 'i18next';
import en from './locales/en.json';

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows strings as text, so escaping would only garble names such as Colt's-foot.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');

/** The message for an AppError, or undefined for none. */
export const messageOf = (error) => (error ? t(`errors.${error.code}`, error.values) : undefined);

export const formatRate = (rate) => (rate === null ? t('rate.none') : t('rate.percent', { rate }));
