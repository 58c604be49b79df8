import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { makeRecord, START } from '../../support/records';
import { control, launch, quit, tap, wait } from './app';
import { tray } from './fakeNotifications';
import { phone } from './phone';

export const ON = { remindersOn: true };

export const dueIn = (minutes, name = 'Daisy') =>
  makeRecord(name, { step: 6, dueIn: minutes, history: '1,k,l,5;' });
export const dueAt = (time, name) => dueIn((new Date(time) - START) / 60_000, name);

export const toggle = () => control('Due reminders', 'switch');

export async function flipToggle() {
  await fireEvent.press(toggle());
  await wait();
}

export async function pickTime(label, clockTime) {
  phone.pickedTime = new Date(`2024-01-10T${clockTime}`);
  if (Platform.OS === 'android') return tap(label);
  const nativeEvent = { timestamp: phone.pickedTime.getTime() };
  await fireEvent(screen.getByLabelText(label), 'change', { nativeEvent });
  return wait();
}

const notificationOf = (identifier) => ({ request: { identifier, content: {} } });

export const TAP_ON_REMINDER = { notification: notificationOf('due-reminder') };

export async function tapReminder() {
  const { ExpoNotificationsEmitter: emitter } = phone.modules;
  await act(async () => emitter.emit('onDidReceiveNotificationResponse', TAP_ON_REMINDER));
  await wait();
}

/** Sets the clock. Returns the identifiers of the notifications that fire by then. */
function moveClockTo(time) {
  jest.setSystemTime(new Date(time));
  const fired = [...phone.scheduled.keys()].filter((key) => phone.scheduled.get(key).date <= Date.now());
  fired.forEach((identifier) => phone.scheduled.delete(identifier));
  return fired;
}

export async function closeAppUntil(time) {
  await quit();
  moveClockTo(time).forEach((identifier) => tray.add(identifier));
  await launch();
}

/** The system asks an open app how to present each notification. Resolves to the app's replies. */
export async function keepAppOpenUntil(time) {
  const { ExpoNotificationsHandlerModule: handler } = phone.modules;
  const replies = [];
  handler.handleNotificationAsync = async (id, behaviour) => {
    replies.push(behaviour);
    if (behaviour.shouldShowList) tray.add(id);
  };
  for (const id of moveClockTo(time))
    await act(async () => handler.emit('onHandleNotification', { id, notification: notificationOf(id) }));
  await wait();
  return replies;
}
