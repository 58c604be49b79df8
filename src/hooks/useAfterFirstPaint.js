import { startTransition, useEffect, useState } from 'react';

/** False until the first frame is on screen, for work that the learner should not wait for. */
export function useAfterFirstPaint() {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted;
}
