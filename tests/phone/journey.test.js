import { fireEvent, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { HOUR, makeRecord, minutesAfter } from '../support/records';
import {
  control,
  filesUnder,
  install,
  launch,
  pendingReminders,
  setAppState,
  storedRecords,
  tap,
  type,
  wait,
} from './support/app';
import { phone } from './support/phone';

test('a learner adds, sorts, is reminded, reviews, exports and erases', async () => {
  await launch();
  await tap('Add plant', 'Add manually', 'Take photo');
  await type('Display name', 'ツユクサ');
  await tap('Save');
  expect(screen.getByText('1 plant')).toBeOnTheScreen();
  const [picture] = filesUnder(Paths.document);
  expect([await picture.json(), filesUnder(Paths.cache)]).toEqual([{ width: 1280, height: 960 }, []]);

  await tap('Back', 'Settings');
  await fireEvent.press(control('Due reminders', 'switch'));
  await wait();
  await tap('Back', 'Sort new', "I don't know", 'Back to Home');
  expect(pendingReminders()).toEqual([new Date(storedRecords()[0].card.dueAt)]);

  await wait(5 * 60_000);
  await launch();
  expect(screen.getByLabelText('Achievement rate 0%')).toBeOnTheScreen();
  await tap('Review');
  expect(JSON.stringify(screen.toJSON())).not.toContain('ツユクサ');
  await tap('Reveal', 'I know it, next in 1 hour');
  expect(screen.getByText('All caught up, next question at 12:06')).toBeOnTheScreen();

  await tap('Back to Home', 'Settings', 'Export deck');
  const [{ text, mimeType }] = phone.shared;
  const { plants, cards, answers, images } = JSON.parse(text);
  expect([mimeType, cards[0].step, answers.length]).toEqual(['application/json', 1, 2]);
  expect(images).toEqual({ [plants[0].imageUri]: await picture.base64() });

  await tap('Erase all data');
  expect(control('Erase')).toBeDisabled();
  await type('Type ERASE to confirm', 'erase ');
  await tap('Erase');
  expect([phone.rows.size, filesUnder(Paths.document), filesUnder(Paths.cache), pendingReminders()]).toEqual([
    0,
    [],
    [],
    [],
  ]);
  expect(screen.getByText('No plants yet. Add your first plant')).toBeOnTheScreen();
});

test('the app is in the background past a due time: count, rate and Review are right at once', async () => {
  install([makeRecord('Daisy', { step: 1, dueIn: HOUR }), makeRecord('Poppy', { step: 3, dueIn: 9 * HOUR })]);
  await launch();
  expect(control('Review, 0 due now')).toBeDisabled();
  await setAppState('background');
  jest.setSystemTime(minutesAfter(HOUR));
  await setAppState('active');
  expect(control('Review, 1 due now')).toBeEnabled();
  expect(screen.getByLabelText('Achievement rate 50%')).toBeOnTheScreen();
});

test('Home draws its charts at the width it is given', async () => {
  install([makeRecord('Daisy', { step: 1, dueIn: HOUR })]);
  await launch();
  for (const box of screen.getAllByTestId('chart-box'))
    await fireEvent(box, 'layout', { nativeEvent: { layout: { width: 320 } } });
  expect(screen.getByLabelText(/^Forecast with no review: 100% now, 0% in 1 day/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Plants coming due: Today 1, Tuesday 0/)).toBeOnTheScreen();
});

// Date stays in Paris throughout, as on Hermes, which keeps the offset that it started with.
test('times and "today" follow a move to another time zone, and the switch to a 12-hour clock', async () => {
  install([makeRecord('Daisy', { step: 2, dueIn: 7 * HOUR })]);
  await launch();
  expect(screen.getByText('Next question at 18:00')).toBeOnTheScreen();
  Object.assign(phone, { timeZone: 'Asia/Tokyo', uses24hourClock: false });
  await setAppState('active');
  expect(screen.getByText(/^Next question at 1:00\sAM tomorrow$/i)).toBeOnTheScreen();
  await fireEvent(screen.getAllByTestId('chart-box')[0], 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
  expect(screen.getByLabelText(/^Plants coming due: Today 0, Tuesday 1/)).toBeOnTheScreen();
});
