import Bar from 'react-native-progress/Bar';
import { colors } from '../styles/theme';

const HEIGHT = 12;

export function ProgressBar({ label, value, max, style }) {
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      progress={max > 0 ? value / max : 0}
      animated={false}
      width={null}
      height={HEIGHT}
      borderWidth={0}
      borderRadius={HEIGHT / 2}
      color={colors.violet}
      unfilledColor={colors.line}
      style={style}
    />
  );
}
