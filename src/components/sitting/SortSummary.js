import { StyleSheet, View } from 'react-native';
import { summariseSitting } from '../../domain/sittingSummary';
import { t } from '../../i18n';
import { colors, radius, space } from '../../styles/theme';
import { Text } from '../Text';
import { Summary } from './Summary';

function Tally({ count, label, ink, ground }) {
  return (
    <View accessible style={[styles.tally, { backgroundColor: ground }]}>
      <Text variant="display" color={ink}>
        {count}
      </Text>
      <Text variant="strong" color={ink}>
        {label}
      </Text>
    </View>
  );
}

export function SortSummary({ sitting, controls }) {
  const { asked, named, missed } = summariseSitting(sitting);
  const tallies = asked > 0 && (
    <View style={styles.tallies}>
      <Tally count={named} label={t('state.known')} ink={colors.green} ground={colors.greenTint} />
      <Tally count={asked - named} label={t('sort.unknown')} ink={colors.red} ground={colors.redTint} />
    </View>
  );
  return (
    <Summary
      sitting={sitting}
      controls={controls}
      score={tallies}
      closingLine={t('sort.finished')}
      missed={missed}
    />
  );
}

const styles = StyleSheet.create({
  tallies: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  tally: { flexGrow: 1, minWidth: '45%', alignItems: 'center', padding: space.m, borderRadius: radius.card },
});
