import { withoutSpaces } from './fold';
import { formsOf, namesOf, readingsOf, spellingsOf } from './readings';
import { isWithinSlips } from './slips';

// In three letters, one slip makes another plant: rue and rye, fir and fig.
const LETTERS_FOR_ONE_SLIP = 4;
const LETTERS_FOR_TWO_SLIPS = 12;

const GENUS_INITIAL = /^([a-z])\. ?(.+)$/i;
const BETWEEN_NAMES = /[,;/()、，；（）]/;

function isAlmost(typedKey, key) {
  // Eastern and western are two letters apart.
  const allowsTwo = key.length >= LETTERS_FOR_TWO_SLIPS && typedKey[0] === key[0];
  return key.length >= LETTERS_FOR_ONE_SLIP && isWithinSlips(typedKey, key, allowsTwo ? 2 : 1);
}

const meet = (phrases, keys) => phrases.some((phrase) => keys.includes(withoutSpaces(phrase)));

/** Tests of a plant's name against a typed text. Two doubtful readings never meet: they may be two cultivars. */
function matchersFor(text) {
  const readings = readingsOf(text);
  const [keys, doubtfulKeys] = [readings.full, readings.doubtful].map((phrases) =>
    phrases.map(withoutSpaces),
  );
  return {
    keys,
    surely: ({ full, parts }) => meet(full, keys) || meet(parts, keys),
    probably: ({ full, doubtful }) =>
      meet(doubtful, keys) || (doubtfulKeys.length > 0 && meet(full, doubtfulKeys)),
  };
}

/** "V. odorata" as "Viola odorata", for a plant with a name that starts so. */
function withGenusSpeltOut(typed, names) {
  const [, initial, rest] = GENUS_INITIAL.exec(typed) ?? [];
  const genus = initial && names.findLast(({ full }) => full[0]?.startsWith(initial.toLowerCase()));
  return genus ? `${genus.full[0].split(' ')[0]} ${rest}` : typed;
}

/** The first of several names typed together, if each of them is right. */
function matchEach(typed, names) {
  const texts = typed.split(BETWEEN_NAMES).filter((text) => text.trim() !== '');
  const matches = texts.map((text) => names.find(matchersFor(text).surely));
  return matches.every(Boolean) ? matches[0] : undefined;
}

/**
 * What a name typed for `plant` is, by its `kind`:
 * - 'display', 'alternative' or 'scientific' when it matches that name;
 * - 'other' when it names `otherPlant` in the deck;
 * - 'almost' when it is a slip away from `name`;
 * - 'none'.
 */
export function judgeTypedName(plant, typed, deck) {
  const names = namesOf(plant);
  const { keys, surely, probably } = matchersFor(withGenusSpeltOut(typed, names));

  for (const isMatch of [surely, probably]) {
    const matched = names.find(isMatch) ?? matchEach(typed, names);
    if (matched) return { kind: matched.kind };
    const other = deck.records.find((record) => namesOf(record.plant).some(isMatch));
    if (other) return { kind: 'other', otherPlant: other.plant };
  }

  const isNear = (phrase) => keys.some((key) => isAlmost(key, withoutSpaces(phrase)));
  const name = names
    .flatMap((each) => Object.values(formsOf(each.name)).flat())
    .find((form) => spellingsOf(form).some(isNear));
  return name ? { kind: 'almost', name } : { kind: 'none' };
}
