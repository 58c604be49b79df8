import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../styles/theme';

export function ProgressBar({ label, value, max, style }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <View style={[styles.done, { width: `${max > 0 ? (100 * value) / max : 0}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 14, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.line },
  done: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.orange },
});
