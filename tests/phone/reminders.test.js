import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DAY, HOUR, makeRecord, minutesAfter, START } from '../support/records';
import {
  control,
  install,
  launch,
  pendingReminders,
  setAppState,
  tap,
  tapText,
  type,
  wait,
} from './support/app';
import { phone } from './support/phone';

// START is 11:00 in Paris, and times without an offset are Paris time.
const ON = { remindersOn: true };
const dueIn = (minutes, name = 'Daisy') => makeRecord(name, { step: 6, dueIn: minutes, history: '1,k,l,5;' });
const toggle = () => control('Due reminders', 'switch');

async function flipToggle() {
  await fireEvent.press(toggle());
  await wait();
}

describe('acceptance check 11: reminders', () => {
  test('one card due in 1 hour has one notification, at the due time, that does not name it', async () => {
    install([dueIn(HOUR)]);
    await launch();
    expect(pendingReminders()).toEqual([]);
    await tap('Settings');
    await flipToggle();
    expect(pendingReminders()).toEqual([minutesAfter(HOUR)]);
    expect(JSON.stringify([...phone.scheduled])).not.toContain('Daisy');
    await flipToggle();
    expect(pendingReminders()).toEqual([]);
  });

  test('due 23:30, quiet 22:00 to 07:00, app reopened 23:45: exactly one notification, at 07:00', async () => {
    install([dueIn(12.5 * HOUR)], ON);
    await launch();
    expect(pendingReminders()).toEqual([new Date('2027-05-04T07:00')]);
    jest.setSystemTime(new Date('2027-05-03T23:45'));
    await launch();
    expect(pendingReminders()).toEqual([new Date('2027-05-04T07:00')]);
  });
});

test('missing the last card at step 6, then Undo: card, history, lapses and reminder are as before', async () => {
  install([dueIn(0), dueIn(DAY, 'Poppy')], ON);
  await launch();
  const before = [new Map(phone.rows), pendingReminders()];
  await tap('Review', 'Reveal', "I don't know");
  expect(pendingReminders()[0] < minutesAfter(6)).toBe(true);
  await tap('Undo, Daisy');
  expect([phone.rows, pendingReminders()]).toEqual(before);
});

test('the reminder follows a reset and a delete', async () => {
  install([dueIn(HOUR), dueIn(DAY, 'Poppy')], ON);
  await launch();
  await tap('Deck');
  await tapText('Daisy');
  await tap('Reset progress', 'Reset', 'Back');
  expect(pendingReminders()).toEqual([minutesAfter(DAY)]);
  await tapText('Poppy');
  await tap('Delete', 'Delete');
  expect(pendingReminders()).toEqual([]);
});

test('the time picker moves quiet hours, and the reminder with them', async () => {
  install([dueIn(12.5 * HOUR)], ON);
  await launch();
  await tap('Settings');
  phone.pickedTime = new Date('2024-01-10T08:15');
  if (Platform.OS === 'android') await tap('Quiet hours end');
  else
    await fireEvent(screen.getByLabelText('Quiet hours end'), 'change', {
      nativeEvent: { timestamp: phone.pickedTime.getTime() },
    });
  await wait();
  expect(pendingReminders()).toEqual([new Date('2027-05-04T08:15')]);
});

test('a card about to come due is scheduled a few seconds ahead', async () => {
  install([dueIn(1 / 60)], ON);
  await launch();
  expect(pendingReminders()[0] - START).toBeGreaterThanOrEqual(5000);
});

test('a denied permission turns the toggle back off and explains', async () => {
  phone.willGrant.notifications = false;
  install([dueIn(HOUR)]);
  await launch();
  await tap('Settings');
  await flipToggle();
  expect(toggle()).not.toBeChecked();
  expect(screen.getByText(/notifications are not allowed/)).toBeOnTheScreen();
  expect(pendingReminders()).toEqual([]);
});

test('a permission taken away in the system settings turns the toggle off', async () => {
  install([dueIn(HOUR)], ON);
  await launch();
  await tap('Settings');
  expect(toggle()).toBeChecked();
  phone.granted.notifications = false;
  await setAppState('active');
  expect(toggle()).not.toBeChecked();
});

test('only Android is asked for exact alarms, and no more once they are allowed', async () => {
  install([], ON);
  await launch();
  await tap('Settings');
  expect(screen.queryByText('Allow alarms') !== null).toBe(Platform.OS === 'android');
  if (Platform.OS === 'android') await tap('Allow alarms');
  expect(screen.queryByText('Allow alarms')).toBeNull();
});

describe('tapping the notification opens Review', () => {
  const response = { notification: { request: { identifier: 'due-reminder', content: {} } } };

  test('while the app runs', async () => {
    install([dueIn(0)], ON);
    await launch();
    await act(async () =>
      phone.modules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', response),
    );
    expect(control('Reveal')).toBeOnTheScreen();
  });

  test('over an unsaved form, to which leaving Review returns', async () => {
    install([dueIn(0)], ON);
    await launch();
    await tap('Add plant', 'Add manually');
    await type('Display name', 'Bugle');
    await act(async () =>
      phone.modules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', response),
    );
    await tap('Reveal', 'I know it', 'Back to Home');
    expect(screen.getByLabelText('Display name').props.value).toBe('Bugle');
    expect(screen.queryByText('Keep editing')).toBeNull();
  });

  test('when it starts the app, and only that once', async () => {
    install([dueIn(0)], ON);
    phone.lastResponse = response;
    await launch();
    expect(control('Reveal')).toBeOnTheScreen();
    await launch();
    expect(screen.queryByText('Reveal')).toBeNull();
  });
});
