import { createInstance } from 'i18next';
import editor from './locales/en/editor.json';
import learning from './locales/en/learning.json';
import reminders from './locales/en/reminders.json';
import storage from './locales/en/storage.json';

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  // React shows strings as text, so escaping would only garble names such as Colt's-foot.
  interpolation: { escapeValue: false },
});
for (const strings of [learning, editor, reminders, storage])
  i18n.addResourceBundle('en', 'translation', strings, true);

export const t = i18n.getFixedT('en');

/** The message for an AppError, or undefined for none. */
export const messageOf = (error) => (error ? t(`errors.${error.code}`, error.values) : undefined);

export const formatRate = (rate) => (rate === null ? t('rate.none') : t('rate.percent', { rate }));
