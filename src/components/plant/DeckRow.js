import { Text } from '../Text';
import { CardStatus } from './CardStatus';
import { PlantLink } from './PlantLink';

/** `matchedName` is the other name that a search found the plant by. */
export function DeckRow({ record: { plant, card }, matchedName, now }) {
  return (
    <PlantLink plant={plant}>
      {matchedName && (
        <Text variant={matchedName === plant.scientificName ? 'latin' : 'body'}>{matchedName}</Text>
      )}
      <CardStatus card={card} now={now} />
    </PlantLink>
  );
}
