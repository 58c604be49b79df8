import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStoredPicture } from '../../hooks/useStoredPicture';
import { t } from '../../i18n';
import { centred, colors, radius, space } from '../../styles/theme';
import { Button } from '../Button';
import { Leaf, Picture } from '../Picture';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FittedBox } from './FittedBox';
import { ZoomView } from './ZoomView';

function MissingPicture({ plantId, onSkip }) {
  const navigation = useNavigation();
  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.missing]} contentContainerStyle={styles.prompt}>
      <Leaf size={56} />
      <Text>{t('picture.missing')}</Text>
      <Button
        variant="outlined"
        label={t('picture.editToAdd')}
        onPress={() => navigation.navigate('PlantEditor', { plantId })}
      />
      {onSkip && <Button variant="bare" label={t('sitting.skip')} onPress={onSkip} />}
    </ScrollView>
  );
}

function ZoomButton({ uri, aspectRatio }) {
  const [isZoomed, setZoomed] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('picture.enlarge')}
        onPress={() => setZoomed(true)}
        style={StyleSheet.absoluteFill}
        pressedStyle={styles.pressed}
      />
      {isZoomed && <ZoomView uri={uri} aspectRatio={aspectRatio} onClose={() => setZoomed(false)} />}
    </>
  );
}

/**
 * A plant's picture, uncropped and as large as its parent allows. A tap opens it full screen.
 * With `isUnseen` it is loaded but not shown.
 */
export function PlantPicture({ plantId, imageUri, isUnseen = false, onSkip }) {
  const { uri, isMissing, onError } = useStoredPicture(imageUri);
  const [aspectRatio, setAspectRatio] = useState();
  if (isMissing) return isUnseen ? null : <MissingPicture plantId={plantId} onSkip={onSkip} />;
  if (!uri) return null;
  return (
    <FittedBox aspectRatio={aspectRatio} aria-hidden={isUnseen} style={isUnseen && styles.unseen}>
      <Picture
        uri={uri}
        fit="contain"
        label={t('picture.ofPlant')}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={onError}
      />
      {!isUnseen && <ZoomButton uri={uri} aspectRatio={aspectRatio} />}
    </FittedBox>
  );
}

const styles = StyleSheet.create({
  missing: { borderRadius: radius.card, backgroundColor: colors.violetTint },
  prompt: { ...centred, flexGrow: 1, gap: space.s, padding: space.m },
  unseen: { opacity: 0, pointerEvents: 'none' },
  pressed: { backgroundColor: colors.surface, opacity: 0.2 },
});
