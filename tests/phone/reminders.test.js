import { screen } from '@testing-library/react-native';
import { DAY, HOUR, minutesAfter, START } from '../support/records';
import { install, launch, pendingReminders, setAppState, tap, tapText, type } from './support/app';
import { tray } from './support/fakeNotifications';
import { phone } from './support/phone';
import { closeAppUntil, dueAt, dueIn, flipToggle, keepAppOpenUntil, ON, pickTime } from './support/reminders';

// START is 11:00 in Paris, and times without an offset are Paris time.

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
  await tap('Undo');
  expect([phone.rows, pendingReminders()]).toEqual(before);
});

// Date stays in Paris throughout, as on Hermes.
test('quiet hours follow a move to another time zone', async () => {
  install([dueIn(5 * HOUR)], ON);
  await launch();
  phone.timeZone = 'Asia/Tokyo';
  await setAppState('active');
  expect(pendingReminders()).toEqual([new Date('2027-05-04T07:00+09:00')]);
  await tap('Settings');
  await pickTime('Quiet hours end', '07:30+09:00');
  expect(pendingReminders()).toEqual([new Date('2027-05-04T07:30+09:00')]);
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

test('a card about to come due is scheduled a few seconds ahead', async () => {
  install([dueIn(1 / 60)], ON);
  await launch();
  expect(pendingReminders()[0] - START).toBeGreaterThanOrEqual(5000);
});

describe('moving quiet hours', () => {
  test('moves the reminder with them', async () => {
    install([dueAt('2027-05-03T23:30')], ON);
    await launch();
    await tap('Settings');
    await pickTime('Quiet hours end', '08:15');
    expect(pendingReminders()).toEqual([new Date('2027-05-04T08:15')]);
  });

  test('due 23:05, and at 06:30 the end moves to 06:00: the reminder comes now, and once', async () => {
    install([dueAt('2027-05-03T23:05')], ON);
    await launch();
    await closeAppUntil('2027-05-04T06:30');
    await tap('Settings');
    await pickTime('Quiet hours end', '06:00');
    await setAppState('background');
    await closeAppUntil('2027-05-04T06:30:10');
    expect([tray.size, pendingReminders()]).toEqual([1, []]);
  });

  test.each([
    ['open', keepAppOpenUntil],
    ['closed', closeAppUntil],
  ])('fired at 21:30 with the app %s, then the start moves to 21:00: no second one', async (_, passTime) => {
    install([dueAt('2027-05-03T21:30'), dueAt('2027-05-05T12:00', 'Poppy')], ON);
    await launch();
    await passTime('2027-05-03T21:45');
    expect(tray.size).toBe(1);
    await tap('Settings');
    await pickTime('Quiet hours start', '21:00');
    expect(pendingReminders()).toEqual([new Date('2027-05-05T12:00')]);
    await launch();
    expect(pendingReminders()).toEqual([new Date('2027-05-05T12:00')]);
  });
});

describe('a reminder that was not tapped', () => {
  beforeEach(async () => {
    install([dueIn(HOUR), dueIn(HOUR, 'Poppy')], ON);
    await launch();
    await closeAppUntil(minutesAfter(2 * HOUR));
  });

  test('leaves the tray with the first answer', async () => {
    expect(tray.size).toBe(1);
    await tap('Review', 'Reveal', 'I know it');
    expect(tray.size).toBe(0);
  });

  test('leaves the tray when reminders are switched off', async () => {
    await tap('Settings');
    await flipToggle();
    expect(tray.size).toBe(0);
  });

  test('leaves no trace after Erase all data', async () => {
    await tap('Settings', 'Erase all data');
    await type('Type ERASE to confirm', 'ERASE');
    await tap('Erase');
    expect([tray.size, pendingReminders(), [...phone.rows.keys()]]).toEqual([0, [], []]);
  });
});

describe('a reminder that arrives while the app is open', () => {
  test('shows on Home, and the next one is pending once the app is left', async () => {
    install([dueIn(HOUR), dueIn(DAY, 'Poppy')], ON);
    await launch();
    const [behaviour] = await keepAppOpenUntil(minutesAfter(HOUR));
    expect(behaviour).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
    await setAppState('background');
    expect([tray.size, pendingReminders()]).toEqual([1, [minutesAfter(DAY)]]);
  });

  test('does not disturb Review', async () => {
    install([dueIn(0), dueIn(HOUR, 'Poppy')], ON);
    await launch();
    await tap('Review');
    const [behaviour] = await keepAppOpenUntil(minutesAfter(HOUR));
    expect(behaviour).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
    expect(tray.size).toBe(0);
    expect(screen.getByText('Reveal')).toBeOnTheScreen();
  });
});
