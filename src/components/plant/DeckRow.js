import { memo } from 'react';
import { ListRow } from '../ListRow';
import { StoredPicture } from '../Picture';
import { CardStatus } from './CardStatus';

export const DeckRow = memo(function DeckRow({ record: { plant, card }, now, onOpen }) {
  return (
    <ListRow
      thumbnail={<StoredPicture imageUri={plant.imageUri} />}
      name={plant.displayName}
      onPress={() => onOpen(plant.id)}
    >
      <CardStatus card={card} now={now} />
    </ListRow>
  );
});
