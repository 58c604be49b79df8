import { StyleSheet, View } from 'react-native';
import { HISTORY_SHOWN } from '../../config/limits';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { t } from '../../i18n';
import { formatDate, formatTime } from '../../i18n/time';
import { answersOf } from '../../domain/history';
import { colors, row, space } from '../../styles/theme';
import { Section } from '../Section';
import { Text } from '../Text';

export function AnswerHistory({ record }) {
  // It is below the first screen, and should not hold up the picture.
  const rows = useAfterFirstPaint() ? HISTORY_SHOWN : 0;
  const answers = answersOf(record);
  const newestFirst = answers.slice().reverse().slice(0, rows);
  return (
    <Section title={t('detail.history')}>
      {answers.length === 0 && <Text>{t('detail.noHistory')}</Text>}
      {answers.length > HISTORY_SHOWN && (
        <Text variant="small">
          {t('detail.historyShown', { shown: HISTORY_SHOWN, total: answers.length })}
        </Text>
      )}
      {answers.length > 0 && (
        <View role="list" style={styles.list}>
          {newestFirst.map(({ id, result, answeredAt }) => (
            <View key={id} role="listitem" accessible style={styles.answer}>
              <Text variant="label" color={result === 'know' ? colors.green : colors.red}>
                {t(`result.${result}`)}
              </Text>
              <Text variant="small">{`${formatDate(answeredAt)}, ${formatTime(answeredAt)}`}</Text>
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.s },
  answer: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.s },
});
