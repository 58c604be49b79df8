import { loosePhrase } from './fold';
import { bracketsOf, namesOf } from './readings';

// Words that unrelated plants share.
const TELLS_NOTHING =
  /^(common|wild|great|greater|lesser|small|field|meadow|marsh|wood|water|sea|sweet|white|red|yellow|blue|black|plant|the|and|[a-z]{1,2}|\d+)$/;
const WRITTEN_WITHOUT_SPACES = /[\u1100-\u11ff\u3040-\u9fff]/;

const wordsOf = (names) =>
  names.flatMap(({ all }) =>
    all.flatMap((phrase) =>
      phrase
        .split(' ')
        .filter((word) => !TELLS_NOTHING.test(word))
        .concat(phrase),
    ),
  );

const overlap = (a, b) => a === b || (WRITTEN_WITHOUT_SPACES.test(a) && (a.includes(b) || b.includes(a)));

// A note that both names carry, such as "(leaf)", describes the picture and tells neither name.
function withoutSharedNote(plant, other) {
  const [own, others] = [plant, other].map(({ displayName }) => bracketsOf(displayName));
  const isShared = own?.isNote && others && loosePhrase(own.inside) === loosePhrase(others.inside);
  return isShared ? { ...plant, displayName: own.outside } : plant;
}

/** Whether showing the display name of `plant` would tell a name of `hiddenPlant`, or a word of one. */
export function givesAway(plant, hiddenPlant) {
  const hidden = wordsOf(namesOf(withoutSharedNote(hiddenPlant, plant)));
  return wordsOf(namesOf(plant).slice(0, 1)).some((word) => hidden.some((other) => overlap(word, other)));
}
