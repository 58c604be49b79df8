import { useNavigation } from '@react-navigation/native';
import { Activity, memo, useState } from 'react';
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

const ZoomButton = memo(function ZoomButton({ uri }) {
  const [isZoomed, setZoomed] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('picture.enlarge')}
        onPress={() => setZoomed(true)}
        style={(state) => [StyleSheet.absoluteFill, state.pressed && styles.pressed]}
      />
      {isZoomed && <ZoomView uri={uri} onClose={() => setZoomed(false)} />}
    </>
  );
});

/** A plant's picture, uncropped, which a tap opens full screen. With `isUnseen` it is loaded but not shown. */
export const PlantPicture = memo(function PlantPicture({ plantId, imageUri, isUnseen = false, onSkip }) {
  const { uri, isMissing, onError } = useStoredPicture(imageUri);
  if (isMissing) return isUnseen ? null : <MissingPicture plantId={plantId} onSkip={onSkip} />;
  if (!uri) return null;
  return (
    <View aria-hidden={isUnseen} style={[StyleSheet.absoluteFill, isUnseen && styles.unseen]}>
      <Picture uri={uri} fit="contain" label={t('picture.ofPlant')} onError={onError} />
      <Activity mode={isUnseen ? 'hidden' : 'visible'}>
        <ZoomButton uri={uri} />
      </Activity>
    </View>
  );
});

export function PictureFrame({ style, children }) {
  return <View style={[styles.frame, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { ...centred, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.violetTint },
  missing: { ...centred, flexGrow: 1, gap: space.s, padding: space.m },
  unseen: { opacity: 0, pointerEvents: 'none' },
  pressed: { backgroundColor: colors.surface, opacity: 0.2 },
});
