import { useRef } from 'react';
import { Platform } from 'react-native';
import { createTapGuard } from '../domain/tapGuard';

/** One for the whole app, since the second tap lands on whatever the first brought up. */
export const tapGuard = createTapGuard();

// By the event's own time: a slow screen can delay its handler past the wait.
const tapOf = ({ nativeEvent: { timestamp, pageX, pageY }, timeStamp }) => ({
  time: timestamp ?? timeStamp,
  x: pageX,
  y: pageY,
});

// A browser moves the focus and opens its pickers by itself.
if (Platform.OS === 'web') {
  const holdBack = (event) =>
    tapGuard.isEcho(tapOf({ nativeEvent: event, timeStamp: event.timeStamp })) && event.preventDefault();
  for (const type of ['mousedown', 'click']) window.addEventListener(type, holdBack, true);
}

/**
 * `begin` notes a press. `takeStray` says whether it began as a second tap or on another `subject`, and `counts`
 * whether to act on its end. A screen reader presses without beginning.
 */
export function useTapGuard(subject) {
  const press = useRef(null);

  function takeStray() {
    const begun = press.current;
    press.current = null;
    return begun !== null && (begun.isEcho || begun.subject !== subject);
  }

  return {
    begin(event) {
      press.current = { isEcho: tapGuard.isEcho(tapOf(event)), subject };
    },
    takeStray,
    counts: (event) => !takeStray() && tapGuard.accept(tapOf(event)),
  };
}
