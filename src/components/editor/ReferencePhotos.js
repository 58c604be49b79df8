import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, pressed, radius, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { ReferenceThumbnail } from './ReferenceThumbnail';

/** `foundAs` names the species when it was found by name, and so may not be the one that was meant. */
export function ReferencePhotos({ photos, foundAs, chosenUrl, onChoose }) {
  const label = foundAs ? t('editor.referencePhotosOf', { name: foundAs }) : t('editor.referencePhotos');
  return (
    <View style={styles.offer}>
      <Text variant="label">{label}</Text>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {photos.map((photo, index) => {
          const isChosen = photo.imageUrl === chosenUrl;
          return (
            <Pressable
              key={photo.imageUrl}
              role="radio"
              aria-checked={isChosen}
              aria-label={t('editor.referencePhoto', { number: index + 1 })}
              onPress={() => !isChosen && onChoose(photo)}
              style={(state) => [styles.photo, state.pressed && pressed]}
            >
              <ReferenceThumbnail uri={photo.thumbnailUrl} />
              {isChosen && (
                <View style={styles.tick}>
                  <Icon name="checkmark" size={18} color={colors.surface} />
                </View>
              )}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: space.xs },
  strip: { gap: space.s },
  photo: {
    width: 64,
    height: 64,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.violetTint,
  },
  tick: {
    alignSelf: 'flex-end',
    padding: 2,
    borderBottomLeftRadius: radius.control,
    backgroundColor: colors.violet,
  },
});
