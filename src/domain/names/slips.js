import editDistance from 'damerau-levenshtein';
import diff from 'fast-diff';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { looseKey } from './fold';
import { IDEOGRAPHS } from './language';

/** Whether two loose keys are at most `allowed` slips apart: a letter added, dropped, changed or swapped. */
export const isWithinSlips = (typed, key, allowed) =>
  Math.abs(typed.length - key.length) <= allowed &&
  // An ideograph is a whole word, so a different one is no slip of the finger.
  !IDEOGRAPHS.test(key) &&
  editDistance(typed, key).steps <= allowed;

const lettersOf = (text) => [...splitGraphemes(text)].map((letter) => ({ letter, key: looseKey(letter) }));
const keyOf = (letters) => letters.map(({ key }) => key).join('');

function toRuns(letters, changes) {
  const differs = changes.flatMap(([kind, part]) => Array(part.length).fill(kind !== diff.EQUAL));
  const runs = [];
  for (const { letter, key } of letters) {
    const isMarked = differs.splice(0, key.length).includes(true);
    if (runs.at(-1)?.isMarked === isMarked) runs.at(-1).text += letter;
    else runs.push({ text: letter, isMarked });
  }
  return runs;
}

/** Both texts as runs of { text, isMarked }, marked where their letters differ. */
export function markDifferences(typed, name) {
  const [typedLetters, nameLetters] = [typed, name].map(lettersOf);
  const changes = diff(keyOf(typedLetters), keyOf(nameLetters), undefined, true);
  const without = (unwanted) => changes.filter(([kind]) => kind !== unwanted);
  return {
    typed: toRuns(typedLetters, without(diff.INSERT)),
    name: toRuns(nameLetters, without(diff.DELETE)),
  };
}
