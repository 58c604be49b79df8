import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStoredPicture } from '../../hooks/useStoredPicture';
import { t } from '../../i18n';
import { centred, colors, radius, space } from '../../styles/theme';
import { Button } from '../Button';
import { Leaf, Picture } from '../Picture';
import { Text } from '../Text';
import { ZoomView } from './ZoomView';

function MissingPicture({ plantId, onSkip }) {
  const navigation = useNavigation();
  return (
    <ScrollView style={StyleSheet.absoluteFill} contentContainerStyle={styles.missing}>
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

/** A plant's picture, uncropped, which a tap opens full screen. With `isAhead` it loads unseen. */
export const PlantPicture = memo(function PlantPicture({ plantId, imageUri, isAhead = false, onSkip }) {
  const { uri, isMissing, onError } = useStoredPicture(imageUri);
  const [isZoomed, setZoomed] = useState(false);
  if (isMissing) return isAhead ? null : <MissingPicture plantId={plantId} onSkip={onSkip} />;
  if (!uri) return null;
  return (
    <View aria-hidden={isAhead} style={[StyleSheet.absoluteFill, isAhead && styles.ahead]}>
      <Picture uri={uri} fit="contain" label={t('picture.ofPlant')} onError={onError} />
      {!isAhead && (
        <Pressable
          role="button"
          aria-label={t('picture.enlarge')}
          // Focus returns here from the full screen view, and Space should then still reveal.
          dataSet={{ passesSpace: true }}
          onPress={() => setZoomed(true)}
          style={(state) => [StyleSheet.absoluteFill, state.pressed && styles.pressed]}
        />
      )}
      {isZoomed && !isAhead && <ZoomView uri={uri} onClose={() => setZoomed(false)} />}
    </View>
  );
});

export function PictureFrame({ style, children }) {
  return <View style={[styles.frame, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { ...centred, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.violetTint },
  missing: { ...centred, flexGrow: 1, gap: space.s, padding: space.m },
  ahead: { opacity: 0, pointerEvents: 'none' },
  pressed: { backgroundColor: colors.surface, opacity: 0.2 },
});
