import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../i18n';
import { now } from './clock';

// Scheduling under the same identifier replaces the pending notification, so there is never a second one.
const REMINDER_ID = 'due-reminder';
const CHANNEL_ID = 'due-reminders';
// Android silently drops a date that has passed by the time it is handled.
const LEAD_MS = 5000;

export const isSupported = true;

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminder.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function askPermission() {
  // Android shows its prompt only once a channel exists.
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const hasPermission = async () => (await Notifications.getPermissionsAsync()).granted;

export const isPunctual = async () => (await Notifications.getExactAlarmPermissionsAsync()).granted;

export const askToBePunctual = async () => (await Notifications.requestExactAlarmPermissionsAsync()).granted;

/** Resolves to the time at which the reminder will fire, in epoch milliseconds. */
export async function schedule(date) {
  await ensureChannel();
  const firesAt = Math.max(date.getTime(), now().getTime() + LEAD_MS);
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title: t('reminder.title'), body: t('reminder.body'), sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: firesAt, channelId: CHANNEL_ID },
  });
  return firesAt;
}

export const cancel = () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID);

/** Takes a reminder that has fired out of the tray. */
export const dismiss = () => Notifications.dismissNotificationAsync(REMINDER_ID);

/** Calls `onTap` for each tap on the reminder, the one that launched the app included. */
export function listen({ onTap, shouldShowInApp }) {
  Notifications.setNotificationHandler({
    async handleNotification() {
      const show = shouldShowInApp();
      return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
    },
  });
  const handleResponse = (response) => {
    if (response?.notification.request.identifier !== REMINDER_ID) return;
    Notifications.clearLastNotificationResponse();
    onTap();
  };
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
