import { useCallback, useEffect, useState } from 'react';
import { AppError } from '../domain/AppError';
import * as reminders from '../services/reminders';
import { actions, store } from '../store';
import { useForeground } from './useForeground';
import { useTask } from './useTask';

/** The reminders switch, kept true to what the system allows, which can change outside the app. */
export function useReminderSetting() {
  const [isPunctual, setPunctual] = useState(true);
  const { run, error } = useTask('reminderFailed');

  const apply = useCallback(async (isAllowed) => {
    if (isAllowed !== store.getState().settings.remindersOn)
      await actions.changeSettings({ remindersOn: isAllowed });
    if (!isAllowed) throw new AppError('notificationsRefused');
    setPunctual(await reminders.isPunctual());
  }, []);

  const recheck = useCallback(() => {
    if (store.getState().settings.remindersOn) run(async () => apply(await reminders.hasPermission()));
  }, [run, apply]);

  useEffect(recheck, [recheck]);
  useForeground(recheck);

  return {
    isSupported: reminders.isSupported,
    isPunctual,
    error,
    switchTo: (on) =>
      run(async () =>
        on ? apply(await reminders.askPermission()) : actions.changeSettings({ remindersOn: false }),
      ),
    askToBePunctual: () => run(async () => setPunctual(await reminders.askToBePunctual())),
  };
}
