// eslint-disable-next-line no-restricted-imports -- every other file presses through this one
import { Pressable } from 'react-native';
import { useTapGuard } from '../hooks/useTapGuard';
import { pressed } from '../styles/theme';

/**
 * Whatever can be tapped. It ignores the second half of a double tap, unless it `isRepeatable`, and a press
 * during which its `subject` changed.
 */
export function Touchable({ onPress, isRepeatable, subject, style, pressedStyle = pressed, ...props }) {
  const guard = useTapGuard(subject);
  return (
    <Pressable
      role="button"
      // Only a browser would wait.
      delayPressIn={0}
      onPressIn={guard.begin}
      onPress={(event) => {
        if (guard.counts(event) || isRepeatable) onPress();
      }}
      style={(state) => [style, state.pressed && pressedStyle]}
      {...props}
    />
  );
}
