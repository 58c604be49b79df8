import { StyleSheet, View } from 'react-native';
import { isDue, isUnsorted } from '../../domain/ladder';
import { t } from '../../i18n';
import { formatDueDay } from '../../i18n/time';
import { colors, radius, row, space } from '../../styles/theme';
import { Text } from '../Text';

/** The state badge and the next due date. */
export function CardStatus({ card, now }) {
  const isDueNow = isDue(card, now);
  return (
    <View style={styles.status}>
      <Text variant="label" style={[styles.badge, styles[card.state]]}>
        {t(`state.${card.state}`, { step: card.step })}
      </Text>
      {!isUnsorted(card) && (
        <Text variant={isDueNow ? 'label' : 'small'} style={isDueNow && styles.due}>
          {isDueNow ? t('plant.dueNow') : t('plant.due', { day: formatDueDay(card.dueAt, now) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { ...row, flexWrap: 'wrap', columnGap: space.s },
  badge: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
  unsorted: { backgroundColor: colors.line },
  learning: { backgroundColor: colors.violetTint, color: colors.violetDeep },
  known: { backgroundColor: colors.greenTint, color: colors.green },
  due: { color: colors.orangeText },
});
