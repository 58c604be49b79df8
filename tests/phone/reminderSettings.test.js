import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { HOUR } from '../support/records';
import { install, launch, pendingReminders, setAppState, tap } from './support/app';
import { phone } from './support/phone';
import { dueIn, flipToggle, ON, pickTime, toggle } from './support/reminders';

const refusal = () => screen.queryByText(/notifications are not allowed/);
const failedSaves = () => screen.queryAllByText(/could not be saved/);

test("the whole row is the one switch that a screen reader finds, and the system's switch follows it", async () => {
  function systemSwitchIsOn() {
    const [{ props }] = toggle().queryAll(({ type }) => type.endsWith('Switch'));
    return Platform.OS === 'android' ? props.on : props.value;
  }
  await launch();
  await tap('Settings');
  expect(screen.getAllByRole('switch')).toHaveLength(1);
  expect(toggle()).toHaveStyle({ minHeight: 48 });
  expect(systemSwitchIsOn()).toBe(false);
  await flipToggle();
  expect(systemSwitchIsOn()).toBe(true);
});

test('a denied permission turns the toggle back off and explains', async () => {
  phone.willGrant.notifications = false;
  install([dueIn(HOUR)]);
  await launch();
  await tap('Settings');
  await flipToggle();
  expect(toggle()).not.toBeChecked();
  expect(refusal()).toBeOnTheScreen();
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

test('"Open phone settings" opens them, and the refusal goes once notifications are allowed there', async () => {
  phone.willGrant.notifications = false;
  await launch();
  await tap('Settings');
  await flipToggle();
  Linking.openSettings.mockClear();
  await tap('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await setAppState('active');
  expect(refusal()).toBeOnTheScreen();
  phone.granted.notifications = true;
  await setAppState('active');
  expect(refusal()).toBeNull();
});

const moveQuietHours = () => pickTime('Quiet hours end', '08:15');

test.each([
  ['the switch', flipToggle, moveQuietHours],
  ['quiet hours', moveQuietHours, flipToggle],
])('the notice of a failed change to %s goes when another setting is saved', async (_, fails, works) => {
  await launch();
  await tap('Settings');
  phone.storageFault = 'multiSet';
  await fails();
  expect(failedSaves()).toHaveLength(1);
  phone.storageFault = null;
  await works();
  expect(failedSaves()).toHaveLength(0);
});
