const KANA = /[\u3040-\u30ff\uff66-\uff9f]/;
export const IDEOGRAPHS = /[\u3400-\u9fff]/;

// The languages written in each script, the most widespread first. Letters of one language come before their script.
const SCRIPTS = [
  [KANA, ['ja']],
  [/[\uac00-\ud7af\u1100-\u11ff]/, ['ko']],
  [IDEOGRAPHS, ['zh', 'ja']],
  [/[їєґ]/i, ['uk']],
  [/і/i, ['uk', 'be', 'kk']],
  [/[ђћџљњј]/i, ['sr', 'mk']],
  [/[\u0400-\u04ff]/, ['ru', 'uk', 'bg', 'sr', 'be', 'mk', 'kk', 'mn']],
  [/[\u0370-\u03ff]{2}/, ['el']],
  [/[\u0530-\u058f]/, ['hy']],
  [/[\u0590-\u05ff]/, ['he']],
  [/[\u067e\u0686\u0698\u06a9\u06af\u06cc]/, ['fa', 'ur']],
  [/[\u0600-\u06ff]/, ['ar', 'fa', 'ur']],
  [/[\u0900-\u097f]/, ['hi', 'mr', 'ne']],
  [/[\u0980-\u09ff]/, ['bn']],
  [/[\u0a00-\u0a7f]/, ['pa']],
  [/[\u0a80-\u0aff]/, ['gu']],
  [/[\u0b80-\u0bff]/, ['ta']],
  [/[\u0c00-\u0c7f]/, ['te']],
  [/[\u0c80-\u0cff]/, ['kn']],
  [/[\u0d00-\u0d7f]/, ['ml']],
  [/[\u0e00-\u0e7f]/, ['th']],
  [/[\u10a0-\u10ff]/, ['ka']],
];

/**
 * The language to speak a plant's display name in, or undefined for the device's own. The plant's other names,
 * then the learner's languages, settle a script that several languages share.
 */
export function languageOf({ displayName, altNames }, deviceLanguages) {
  const [script, languages] = SCRIPTS.find(([letters]) => letters.test(displayName)) ?? [];
  if (script === IDEOGRAPHS && altNames.some((name) => KANA.test(name))) return 'ja';
  return languages && (deviceLanguages.find((code) => languages.includes(code)) ?? languages[0]);
}
