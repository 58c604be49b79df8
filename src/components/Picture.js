import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useStoredPicture } from '../hooks/useStoredPicture';
import { centred, colors, radius } from '../styles/theme';
import { Icon } from './Icon';

/** Fills its parent. Without a `label` it is left out for screen readers. */
export function Picture({ uri, label = '', fit = 'cover', ...props }) {
  return (
    <Image
      // A new view for each picture, so that the last one never lingers while the next loads.
      key={uri}
      source={uri}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={fit}
      // A disk cache would keep copies of deleted pictures, and of photos that may not be stored.
      cachePolicy="memory"
      loading="eager"
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

export function Leaf({ size = 28 }) {
  return <Icon name="leaf" size={size} color={colors.violetLight} />;
}

export function StoredPicture({ imageUri, whenMissing, ...props }) {
  const { uri, isMissing, onError } = useStoredPicture(imageUri);
  if (isMissing) return whenMissing ?? <Leaf />;
  return uri && <Picture uri={uri} onError={onError} {...props} />;
}

/** A small square for a picture or a leaf. */
export function Thumbnail({ size = 64, children }) {
  return <View style={[styles.thumbnail, { width: size, height: size }]}>{children}</View>;
}

const styles = StyleSheet.create({
  thumbnail: {
    ...centred,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.violetTint,
  },
});
