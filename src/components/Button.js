import { memo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { centred, colors, pressed, radius, space, TARGET_SIZE } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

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

/**
 * `hint` is a second line, read out after the label. With `iconOnly` the label is only read out.
 * With a tap `guard`, a press that began too soon or on another card does nothing, however long it is held.
 */
export const Button = memo(function Button({
  label,
  hint,
  icon,
  iconOnly,
  variant = 'filled',
  disabled,
  guard,
  onPress,
  style,
  ...props
}) {
  const { box, ink } = VARIANTS[disabled ? 'disabled' : variant];
  const pressCounts = useRef(null);

  function handlePress() {
    // A screen reader presses without a press-in.
    const counts = pressCounts.current?.() ?? true;
    pressCounts.current = null;
    if (counts) onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={hint ? `${label}, ${hint}` : label}
      disabled={disabled}
      delayPressIn={0}
      onPressIn={guard && (() => (pressCounts.current = guard.beginPress()))}
      onPress={handlePress}
      style={(state) => [styles.button, box, iconOnly && styles.iconOnly, style, state.pressed && pressed]}
      {...props}
    >
      {icon && <Icon name={icon} color={ink} />}
      {!iconOnly && (
        <View style={styles.words}>
          <Text variant="strong" color={ink} style={styles.line}>
            {label}
          </Text>
          {hint && (
            <Text
              variant="small"
              color={ink}
              numberOfLines={variant === 'bare' ? 1 : undefined}
              style={styles.line}
            >
              {hint}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
});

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
