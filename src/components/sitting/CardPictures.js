import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { PictureFrame, PlantPicture } from '../plant/PlantPicture';

/** The picture of the plant `shown`, over the unseen one of the plant that comes `next`. */
export const CardPictures = memo(function CardPictures({ shown, next, onSkip }) {
  // Deferred, so that dropping the last picture and loading the next never delay the one on screen.
  const plants = [useDeferredValue(shown), shown, useDeferredValue(next, null)].filter(Boolean);
  const plantIds = new Map(plants.map(({ id, imageUri }) => [imageUri, id]));
  return (
    <PictureFrame style={styles.frame}>
      {[...plantIds].map(([imageUri, plantId]) => (
        <PlantPicture
          key={imageUri}
          plantId={plantId}
          imageUri={imageUri}
          isUnseen={imageUri !== shown.imageUri}
          onSkip={onSkip}
        />
      ))}
    </PictureFrame>
  );
});

const styles = StyleSheet.create({ frame: { flexGrow: 1, flexBasis: '22%', marginHorizontal: space.s } });
