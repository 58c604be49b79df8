import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView, TextInput } from 'react-native';
import { makeRecord } from '../support/records';
import { control, install, launch, storedRecords, tap, tapText, type } from './support/app';
import { allFiles, onAndroid, openBlankEditor, valueOf } from './support/editor';
import { phone } from './support/phone';

test('a failed save keeps the form, and trying again works', async () => {
  await openBlankEditor();
  await tap('Take photo');
  phone.storageFault = 'multiSet';
  await tap('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  phone.storageFault = null;
  await tap('Save');
  expect([storedRecords().map(({ plant }) => plant.displayName), allFiles().length]).toEqual([['Daisy'], 1]);
});

test('leaving an edited form asks first, and an abandoned one leaves no file', async () => {
  await openBlankEditor();
  await tap('Take photo', 'Back', 'Keep editing');
  expect(valueOf('Display name')).toBe('Daisy');
  await tap('Back', 'Discard');
  expect([screen.queryByLabelText('Display name'), allFiles(), phone.rows.size]).toEqual([null, [], 0]);
});

onAndroid('the back button leaves each screen, and asks before it leaves an edited form', async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.push(handler);
    return { remove() {} };
  });
  const pressBack = () => act(async () => handlers.at(-1)());
  install([makeRecord('Poppy'), makeRecord('Aster', { step: 1 })]);
  await launch();
  for (const button of ['Review', 'Sort new', 'Deck', 'Settings', 'Add plant']) {
    await tap(button);
    expect(screen.queryByLabelText('Achievement rate 0%')).toBeNull();
    await pressBack();
    expect(screen.getByLabelText('Achievement rate 0%')).toBeOnTheScreen();
  }
  await tap('Add plant', 'Add manually');
  await type('Note', 'By the stream');
  await pressBack();
  expect(control('Keep editing')).toBeOnTheScreen();
});

test('Add plant opens with the keyboard in its field, and the editor with none', async () => {
  install([makeRecord('Daisy')]);
  await launch();
  await tap('Add plant');
  expect(screen.getByLabelText('Search species').props.autoFocus).toBe(true);
  await tap('Back', 'Deck');
  await tapText('Daisy');
  await tap('Edit');
  expect(screen.getByLabelText('Note').props.autoFocus).toBe(false);
});

test('Add a hint gives the note the keyboard, brings it into view, and returns to the card', async () => {
  install([makeRecord('Daisy', { step: 0, lapses: 3 })]);
  await launch();
  await tap('Review', 'Reveal', 'Add a hint');
  const note = screen.getByLabelText('Note');
  expect([note.props.autoFocus, screen.getByLabelText('Display name').props.autoFocus]).toEqual([
    true,
    false,
  ]);

  const { scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();
  await fireEvent(note.parent.parent, 'layout', { nativeEvent: { layout: { y: 640 } } });
  TextInput.prototype.isFocused.mockReturnValueOnce(true);
  await fireEvent(note, 'focus');
  expect(scrollTo.mock.calls).toEqual([[{ y: 640, animated: false }]]);

  await type('Note', 'Yellow eye');
  await tap('Save');
  expect(storedRecords()[0].plant.note).toBe('Yellow eye');
  expect(control('I know it')).toBeOnTheScreen();
});

test('a huge paste is refused as it arrives, and what was typed stays', async () => {
  await openBlankEditor();
  await type('Note', 'By the stream');
  await type('Note', 'زهرة برية '.repeat(60_000));
  expect(screen.getByText(/far too long, so it was left out. Use at most 500/)).toBeOnTheScreen();
  expect(valueOf('Note')).toBe('By the stream');
});
