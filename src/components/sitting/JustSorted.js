import { StyleSheet, View } from 'react-native';
import { findRecord } from '../../domain/deck';
import { givesAway } from '../../domain/names/givesAway';
import { t } from '../../i18n';
import { colors, radius, row, space } from '../../styles/theme';
import { StoredPicture, Thumbnail } from '../Picture';
import { Text } from '../Text';

/** The last plant sorted, named beside its own picture, unless its name would give away the card on screen. */
export function JustSorted({ sitting: { answers, deck, shown } }) {
  const last = answers.at(-1);
  const plant = last && findRecord(deck, last.after.plantId)?.plant;
  if (!plant || givesAway(plant, shown.plant)) return null;
  return (
    <View accessible testID="just-sorted" style={styles.strip}>
      <Thumbnail size={48}>
        <StoredPicture imageUri={plant.imageUri} />
      </Thumbnail>
      <View style={styles.words}>
        <Text variant="small">{t(`sort.last.${last.result}`)}</Text>
        <Text variant="strong">{plant.displayName}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...row,
    gap: space.m,
    padding: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.violetTint,
  },
  words: { flex: 1 },
});
