import { ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, radius, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Thumbnail } from '../Picture';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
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
            <Touchable
              key={photo.imageUrl}
              role="radio"
              aria-checked={isChosen}
              aria-label={t('editor.referencePhoto', { number: index + 1 })}
              onPress={() => !isChosen && onChoose(photo)}
            >
              <Thumbnail>
                <ReferenceThumbnail uri={photo.thumbnailUrl} />
                {isChosen && (
                  <View style={styles.tick}>
                    <Icon name="checkmark" size={18} color={colors.surface} />
                  </View>
                )}
              </Thumbnail>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: space.xs },
  strip: { gap: space.s },
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 2,
    borderBottomLeftRadius: radius.control,
    backgroundColor: colors.violet,
  },
});
