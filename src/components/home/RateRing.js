import { StyleSheet, View } from 'react-native';
import { ProgressCircle } from 'react-native-progress/Circle';
import { formatRate, t } from '../../i18n';
import { centred, colors } from '../../styles/theme';
import { Text } from '../Text';

export function RateRing({ rate }) {
  return (
    <View accessible role="img" aria-label={t('rate.label', { rate: formatRate(rate) })} style={centred}>
      <ProgressCircle
        progress={(rate ?? 0) / 100}
        size={112}
        thickness={11}
        borderWidth={0}
        strokeCap={rate ? 'round' : 'butt'}
        color={colors.greenBright}
        unfilledColor={colors.violetDeep}
      />
      <Text variant="display" color={colors.surface} maxFontSizeMultiplier={1} style={styles.rate}>
        {formatRate(rate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rate: { position: 'absolute', fontSize: 21 },
});
