import { useId } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTapGuard } from '../hooks/useTapGuard';
import { colors, radius, space, TARGET_SIZE } from '../styles/theme';
import { typography } from '../styles/typography';
import { Text } from './Text';

// Longer than any name. A huge paste can take minutes to lay out.
const LONGEST_INPUT = 256;

/** A labelled text input. Its error goes above it, where the keyboard cannot cover it. */
export function Field({ label, hideLabel, help, error, multiline, onFocus, ...props }) {
  const guard = useTapGuard();
  const noteId = useId();
  const note = error ?? help;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {error && (
        <Text id={noteId} variant="small" role="alert" color={colors.red}>
          {error}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxLength={LONGEST_INPUT}
        multiline={multiline}
        onPressIn={guard.begin}
        onBlur={guard.takeStray}
        onFocus={(event) => (guard.takeStray() ? event.target.blur() : onFocus?.(event))}
        placeholderTextColor={colors.muted}
        style={[typography.body, fieldBox, multiline && styles.multiline, error && styles.invalid]}
        {...props}
      />
      {help && !error && (
        <Text id={noteId} variant="small">
          {help}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    minHeight: TARGET_SIZE,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    backgroundColor: colors.surface,
    borderColor: colors.violet,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  multiline: { minHeight: 2 * TARGET_SIZE, textAlignVertical: 'top' },
  invalid: { borderColor: colors.red, borderWidth: 2 },
});

export const fieldBox = styles.box;
