import { withoutSpaces } from './fold';
import { formsOf, namesOf, readingsOf, spellingsOf } from './readings';
import { isWithinSlips } from './slips';

// In three letters, one slip makes another plant: rue and rye, fir and fig.
const LETTERS_FOR_ONE_SLIP = 4;
const LETTERS_FOR_TWO_SLIPS = 12;

function isAlmost(typedKey, key) {
  // Eastern and western are two letters apart.
  const allowsTwo = key.length >= LETTERS_FOR_TWO_SLIPS && typedKey[0] === key[0];
  return key.length >= LETTERS_FOR_ONE_SLIP && isWithinSlips(typedKey, key, allowsTwo ? 2 : 1);
}

/**
 * What a name typed for `plant` is, by its `kind`:
 * - 'display', 'alternative' or 'scientific' when it matches that name;
 * - 'other' when it names `otherPlant` in the deck;
 * - 'almost' when it is a slip away from `name`;
 * - 'none'.
 */
export function judgeTypedName(plant, typed, deck) {
  const readings = readingsOf(typed);
  const [fullKeys, shortKeys] = [readings.full, readings.short].map((phrases) => phrases.map(withoutSpaces));
  const hasAny = (phrases, keys) => phrases.some((phrase) => keys.includes(withoutSpaces(phrase)));
  // Two short readings never meet: Dayflower (Asiatic) is not Dayflower (Virginia).
  const isMatch = ({ full, all }) =>
    hasAny(all, fullKeys) || (shortKeys.length > 0 && hasAny(full, shortKeys));

  const matched = namesOf(plant).find(isMatch);
  if (matched) return { kind: matched.kind };

  const other = deck.records.find((record) => namesOf(record.plant).some(isMatch));
  if (other) return { kind: 'other', otherPlant: other.plant };

  const isNear = (phrase) => fullKeys.some((key) => isAlmost(key, withoutSpaces(phrase)));
  const name = namesOf(plant)
    .flatMap((each) => Object.values(formsOf(each.name)).flat())
    .find((form) => spellingsOf(form).some(isNear));
  return name ? { kind: 'almost', name } : { kind: 'none' };
}

/** Whether showing the display name of `plant` would tell a name of `hiddenPlant`. */
export function givesAway(plant, hiddenPlant) {
  const shown = namesOf(plant)[0].all.map(withoutSpaces);
  const hidden = namesOf(hiddenPlant).flatMap(({ all }) => all.map(withoutSpaces));
  return shown.some((key) => hidden.some((other) => key.includes(other) || other.includes(key)));
}
