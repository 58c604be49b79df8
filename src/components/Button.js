import { StyleSheet, View } from 'react-native';
import { centred, colors, radius, space, TARGET_SIZE } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const filled = (color) => ({ box: { backgroundColor: color, borderColor: color }, ink: colors.surface });
const outlined = (color) => ({ box: { backgroundColor: colors.surface, borderColor: color }, ink: color });
const bare = (color) => ({ box: { borderColor: 'transparent', paddingHorizontal: space.s }, ink: color });

const VARIANTS = {
  filled: filled(colors.violet),
  green: filled(colors.green),
  red: filled(colors.red),
  outlined: outlined(colors.violet),
  redOutlined: outlined(colors.red),
  bare: bare(colors.violet),
  plain: bare(colors.ink),
  disabled: { box: { backgroundColor: colors.line, borderColor: colors.line }, ink: colors.muted },
};

/** `hint` is a second line, read out after the label. With `iconOnly` the label is only read out. */
export function Button({ label, hint, icon, iconOnly, variant = 'filled', disabled, style, ...props }) {
  const { box, ink } = VARIANTS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={hint ? `${label}, ${hint}` : label}
      disabled={disabled}
      style={[styles.button, box, iconOnly && styles.iconOnly, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={ink} />}
      {!iconOnly && (
        <View style={styles.words}>
          <Text variant="strong" color={ink} style={styles.line}>
            {label}
          </Text>
          {hint && (
            <Text variant="small" color={ink} style={styles.line}>
              {hint}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.s,
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  iconOnly: { paddingHorizontal: 0 },
  words: { flexShrink: 1 },
  line: { textAlign: 'center' },
});
