import { useRef } from 'react';
import { createTapGuard } from '../domain/tapGuard';

/** One for the whole app, since the second tap lands on whatever the first brought up. */
export const tapGuard = createTapGuard();

// By the event's own time: a slow screen can delay its handler past the wait.
const tapOf = ({ nativeEvent: { timestamp, pageX, pageY }, timeStamp }) => ({
  time: timestamp ?? timeStamp,
  x: pageX,
  y: pageY,
});

/** `begin` notes a press, `takeEcho` says whether it began as a second tap, and `counts` whether to act on its end. */
export function useTapGuard() {
  const beganAsEcho = useRef(false);

  function takeEcho() {
    const wasEcho = beganAsEcho.current;
    beganAsEcho.current = false;
    return wasEcho;
  }

  return {
    begin(event) {
      beganAsEcho.current = tapGuard.isEcho(tapOf(event));
    },
    takeEcho,
    counts: (event) => !takeEcho() && tapGuard.accept(tapOf(event)),
  };
}
