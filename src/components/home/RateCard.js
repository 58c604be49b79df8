import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import { colors, radius, row, space } from '../../styles/theme';
import { Text } from '../Text';
import { NextQuestion } from './NextQuestion';
import { RateRing } from './RateRing';

// The longest word beside the ring. With less room than it needs, the words go under the ring.
const WORD_WIDTH = 126;

export function RateCard({ summary, now }) {
  const { rate, sorted, remembered, unsorted, due, nextDue } = summary;
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <RateRing rate={rate} />
        <View style={[styles.words, { flexBasis: WORD_WIDTH * fontScale }]}>
          <Text variant="section" level={2} style={styles.white}>
            {t('rate.title')}
          </Text>
          <Text style={styles.white}>
            {sorted > 0 ? t('home.remembered', { remembered, sorted }) : t('home.nothingSorted')}
          </Text>
        </View>
      </View>
      {sorted + unsorted > 0 && (
        <View style={styles.counts}>
          {['known', 'learning', 'unsorted'].map((state) => (
            <View key={state} accessible style={styles.count}>
              <Text variant="title" color={colors.orangeTint}>
                {summary[state]}
              </Text>
              <Text variant="small" style={styles.white}>
                {t(`home.${state}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {sorted > 0 && <NextQuestion due={due} nextDue={nextDue} now={now} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, padding: space.l, borderRadius: radius.card, backgroundColor: colors.violet },
  top: { ...row, flexWrap: 'wrap', justifyContent: 'center', gap: space.m },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs, minWidth: Platform.select({ web: 'min-content' }) },
  white: { color: colors.surface },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.violetDeep,
  },
});
