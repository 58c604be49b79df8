import { useEffect, useState } from 'react';
import { store } from '../store';

/** `error` until a setting is next saved: after that its notice would seem to be about the new change. */
export function useUntilSettingsChange(error) {
  const [outdated, setOutdated] = useState(null);
  useEffect(
    () => store.subscribe((state, before) => state.settings !== before.settings && setOutdated(error)),
    [error],
  );
  return error === outdated ? null : error;
}
