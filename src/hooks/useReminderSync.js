import storage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { deviceTimeZone } from '../i18n/time';
import { now } from '../services/clock';
import * as reminders from '../services/reminders';
import { store } from '../store';
import { syncReminder } from '../store/reminderSync';

export function useReminderSync() {
  useEffect(() => {
    if (!reminders.isSupported) return undefined;
    const { stop, resync } = syncReminder({ store, storage, reminders, now, deviceTimeZone });
    resync();
    // On leaving as well, in case the pending reminder fired while the app was open.
    const subscription = AppState.addEventListener('change', resync);
    return () => {
      stop();
      subscription.remove();
    };
  }, []);
}
