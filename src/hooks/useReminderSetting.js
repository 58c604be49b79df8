import { useEffect, useEffectEvent, useState } from 'react';
import { AppError } from '../domain/AppError';
import * as reminders from '../services/reminders';
import { actions, store } from '../store';
import { useForeground } from './useForeground';
import { useTask } from './useTask';
import { useUntilSettingsChange } from './useUntilSettingsChange';

const isOn = () => store.getState().settings.remindersOn;

/** The reminders switch, kept true to what the system allows, which can change outside the app. */
export function useReminderSetting() {
  const [isPunctual, setPunctual] = useState(true);
  const { run, error: lastError } = useTask('reminderFailed');
  const error = useUntilSettingsChange(lastError);

  async function followSystem() {
    if (await reminders.hasPermission()) return setPunctual(await reminders.isPunctual());
    if (isOn()) await actions.changeSettings({ remindersOn: false });
    throw new AppError('notificationsRefused');
  }

  async function switchOn() {
    if (await reminders.askPermission()) await actions.changeSettings({ remindersOn: true });
    await followSystem();
  }

  function recheck() {
    if (isOn() || error?.code === 'notificationsRefused') run(followSystem);
  }

  const onOpen = useEffectEvent(recheck);
  useEffect(() => onOpen(), []);
  useForeground(recheck);

  return {
    isSupported: reminders.isSupported,
    isPunctual,
    error,
    switchTo: (on) => run(on ? switchOn : () => actions.changeSettings({ remindersOn: false })),
    askToBePunctual: () => run(async () => setPunctual(await reminders.askToBePunctual())),
  };
}
