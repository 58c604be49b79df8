import { StyleSheet, View } from 'react-native';
import { TOP_STEP, WAIT_ON_STEP } from '../../domain/ladder';
import { t } from '../../i18n';
import { formatWait } from '../../i18n/time';
import { colors, space } from '../../styles/theme';
import { Dialog } from '../Dialog';
import { Text } from '../Text';

export function LadderExplanation({ stepCounts, onClose }) {
  return (
    <Dialog
      title={t('ladder.title')}
      message={t('ladder.explanation')}
      cancelLabel={t('common.close')}
      onCancel={onClose}
    >
      <View role="list">
        {stepCounts.map((count, step) => (
          <View key={step} role="listitem" accessible style={styles.step}>
            <Text
              variant="label"
              color={step === TOP_STEP ? colors.green : colors.violetDeep}
              style={styles.name}
            >
              {t(step === TOP_STEP ? 'ladder.topStep' : 'ladder.step', { step })}
            </Text>
            <Text variant="small" color={colors.text} style={styles.wait}>
              {formatWait(WAIT_ON_STEP[step])}
            </Text>
            <Text variant={count > 0 ? 'label' : 'small'} style={styles.count}>
              {t('deck.count', { count })}
            </Text>
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    gap: space.xs,
    paddingVertical: 3,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  name: { flex: 4 },
  wait: { flex: 3 },
  count: { flex: 3, textAlign: 'right' },
});
