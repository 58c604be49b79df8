import { StyleSheet, View } from 'react-native';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { t } from '../../i18n';
import { formatMoment } from '../../i18n/time';
import { colors } from '../../styles/theme';
import { Text } from '../Text';

const BLANK_LINE = '\u00a0';

export function NextQuestion({ due, nextDue, now }) {
  // The first time that is formatted loads the locale's data, which a learner with cards due should not wait for.
  const hasPainted = useAfterFirstPaint();
  const at = (key) => t(key, { time: formatMoment(nextDue, now) });
  return (
    <View accessible>
      <Text variant="label" style={styles.line}>
        {due > 0 ? t('home.nextNow') : at('home.nextAt')}
      </Text>
      {due > 0 && nextDue && (
        <Text variant="small" style={styles.line}>
          {hasPainted ? at('home.anotherAt') : BLANK_LINE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { color: colors.surface, textAlign: 'center' } });
