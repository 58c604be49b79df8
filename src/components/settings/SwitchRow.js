import { StyleSheet, Switch, View } from 'react-native';
import { colors, row, space, TARGET_SIZE } from '../../styles/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The system's switch is under 48 px tall, so the whole row takes the taps and speaks for it. */
export function SwitchRow({ label, isOn, disabled, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Text variant="strong" color={disabled ? colors.muted : undefined} style={styles.label}>
        {label}
      </Text>
      <View aria-hidden style={styles.untouchable}>
        <Switch
          value={isOn}
          disabled={disabled}
          thumbColor={colors.surface}
          trackColor={{ false: disabled ? colors.line : colors.outline, true: colors.violet }}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: space.m, minHeight: TARGET_SIZE },
  label: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
