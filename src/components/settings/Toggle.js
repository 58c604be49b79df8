import { Pressable, StyleSheet, View } from 'react-native';
import { colors, pressed, radius, row, space, TARGET_SIZE } from '../../styles/theme';
import { Text } from '../Text';

/** A switch whose whole row is the target, since the platform's own is under 48 px tall. */
export function Toggle({ label, isOn, disabled, onChange }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={(state) => [styles.row, state.pressed && pressed]}
    >
      <Text variant="strong" color={disabled ? colors.muted : undefined} style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, isOn && styles.on, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: space.m, minHeight: TARGET_SIZE },
  label: { flex: 1 },
  track: { width: 52, padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.violet },
  disabled: { backgroundColor: colors.line },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.surface },
});
