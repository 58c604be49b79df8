import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, pressed, radius, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Picture } from '../Picture';
import { Text } from '../Text';

export function ReferencePhotos({ offer: { status, photos }, chosenUrl, onChoose }) {
  if (photos.length === 0) {
    if (status === 'loading') return <Text variant="small">{t('editor.lookingForPhotos')}</Text>;
    return <Notice text={t(status === 'failed' ? 'editor.photosUnavailable' : 'editor.noReferencePhotos')} />;
  }
  return (
    <View style={styles.offer}>
      <Text variant="label">{t('editor.referencePhotos')}</Text>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('editor.referencePhotos')}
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
              <Picture uri={photo.thumbnailUrl} />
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
