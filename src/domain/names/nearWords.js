import Fuse from 'fuse.js';
import { isWithinSlips } from './slips';

const SHORTEST_WORD = 3;
const LONGEST_WORD = 32;
// One edit in three letters.
const FUZZY_OPTIONS = { threshold: 0.34, ignoreLocation: true, ignoreFieldNorm: true, includeScore: true };
const FUZZY_CANDIDATES = 40;

const mayBeMistyped = (word) =>
  word.length >= SHORTEST_WORD && word.length <= LONGEST_WORD && !/\d/.test(word);

/** A vocabulary: `all` its words, and the same words by their first and by their last letter. */
export function vocabularyOf(words) {
  const [all, byFirst, byLast] = [[...new Set(words)], {}, {}];
  for (const word of all) {
    (byFirst[word[0]] ??= []).push(word);
    (byLast[word.at(-1)] ??= []).push(word);
  }
  return { all, byFirst, byLast };
}

/** The words of a vocabulary that are one slip away, unless it holds `word` itself. */
export function oneSlipAway(word, { byFirst, byLast }) {
  const [startingAlike, endingAlike] = [byFirst[word[0]] ?? [], byLast[word.at(-1)] ?? []];
  if (!mayBeMistyped(word) || startingAlike.includes(word)) return [];
  // One slip leaves either half of a word whole, which is much cheaper to check.
  const middle = Math.floor(word.length / 2);
  const [head, tail] = [word.slice(0, middle), word.slice(middle + 1)];
  const halfAlike = new Set([
    ...startingAlike.filter((other) => other.startsWith(head)),
    ...endingAlike.filter((other) => other.endsWith(tail)),
  ]);
  return [...halfAlike].filter((other) => isWithinSlips(word, other, 1));
}

// Fuse is too slow for a whole deck on a phone, so it ranks only the words that share the most letter pairs.
function closestByFuse(word, vocabulary) {
  const pairs = Array.from({ length: word.length - 1 }, (_, start) => word.slice(start, start + 2));
  const byPairsShared = Array.from({ length: pairs.length + 2 }, () => []);
  for (const other of vocabulary.all) {
    let shared = other.startsWith(pairs[0]) ? 1 : 0;
    for (const pair of pairs) if (other.includes(pair)) shared += 1;
    if (shared > 0) byPairsShared[shared].push(other);
  }
  const candidates = byPairsShared.reverse().flat().slice(0, FUZZY_CANDIDATES);
  const found = new Fuse(candidates, FUZZY_OPTIONS).search(word);
  const closest = found.filter(({ score }) => score === found[0].score).map(({ item }) => item);
  // People seldom get the first letter wrong.
  const startingAlike = closest.filter((other) => other[0] === word[0]);
  return startingAlike.length > 0 ? startingAlike : closest;
}

/** The words of `vocabulary` that someone who typed `word` may have meant. */
export function nearWords(word, vocabulary) {
  if (!mayBeMistyped(word)) return [];
  const near = oneSlipAway(word, vocabulary);
  const isFound = near.length > 0 || vocabulary.all.some((other) => other.includes(word));
  return isFound ? near : closestByFuse(word, vocabulary);
}
