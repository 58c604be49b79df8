import { useDeferredValue } from 'react';
import { PlantPicture } from '../plant/PlantPicture';

/** The picture of the plant `shown`, over the unseen one of the plant that comes `next`. */
export function CardPictures({ shown, next, onSkip }) {
  // Deferred, so that loading the next picture never delays the one on screen.
  const ahead = useDeferredValue(next, null);
  const plants = ahead && ahead.id !== shown.id ? [shown, ahead] : [shown];
  return plants.map(({ id, imageUri }) => (
    <PlantPicture
      key={imageUri}
      plantId={id}
      imageUri={imageUri}
      isUnseen={id !== shown.id}
      onSkip={onSkip}
    />
  ));
}
