import { createInstance } from 'i18next';
import en from './locales/en.json';

// Letters of the scripts that run right to left, and the controls that set a direction.
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}\u200F\u202A-\u202E\u2066-\u2069]/u;
const ISOLATE_CONTROLS = /[\u2066-\u2069]/g;
const [LEFT_TO_RIGHT_MARK, ISOLATE_START, ISOLATE_END] = ['\u200E', '\u2068', '\u2069'];

/**
 * Lets a value run in its own direction without turning the sentence around it. Android has no style for this,
 * so it is done in the text. The mark is for browsers, which take a sentence's direction from inside an isolate too.
 */
function isolate(value) {
  if (!RIGHT_TO_LEFT.test(value)) return value;
  return LEFT_TO_RIGHT_MARK + ISOLATE_START + value.replace(ISOLATE_CONTROLS, '') + ISOLATE_END;
}

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // In place of HTML escaping, which would only garble names such as Colt's-foot.
  interpolation: { escape: isolate },
});

export const t = i18n.getFixedT('en');

/** The message for an AppError, or undefined for none. */
export const messageOf = (error) => (error ? t(`errors.${error.code}`, error.values) : undefined);

export const formatRate = (rate) => (rate === null ? t('rate.none') : t('rate.percent', { rate }));
