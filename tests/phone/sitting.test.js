import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { makeRecord } from '../support/records';
import { control, install, launch, storedRecords, tap, type, wait } from './support/app';
import { phone } from './support/phone';
import { createLayout } from './support/yoga';

const UPRIGHT = { width: 390, height: 844, scale: 3, fontScale: 1 };
const ON_ITS_SIDE = { ...UPRIGHT, width: 844, height: 390 };
const KEYBOARD_TOP = 508;
const campions = [
  makeRecord('Red campion', { step: 2, dueIn: -2 }),
  makeRecord('White campion', { step: 2, dueIn: -1 }),
];

const viewsWhere = (isWanted) => screen.container.queryAll(isWanted);
const picture = () => control('Open the picture full screen');
const setWindow = (window) => act(async () => Dimensions.set({ window, screen: window }));

async function startReview(records = campions, window = UPRIGHT) {
  await setWindow(window);
  install(records);
  await launch();
  await tap('Review');
  const source = { width: 1280, height: 960 };
  await fireEvent(screen.getByLabelText('Picture of the plant'), 'load', { nativeEvent: { source } });
}

async function moveKeyboard(change) {
  const page = viewsWhere(({ props }) => props.role === 'main').at(-1);
  await fireEvent(page, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...UPRIGHT } } });
  const endCoordinates = { screenY: KEYBOARD_TOP, height: UPRIGHT.height - KEYBOARD_TOP };
  const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  await act(async () => DeviceEventEmitter.emit(name, { endCoordinates }));
  await wait();
}

describe('on Yoga', () => {
  let layOut;
  beforeAll(async () => {
    layOut = await createLayout();
  });
  const boxes = (window) => {
    const boxOf = layOut(window);
    const answer = screen.queryByLabelText('Answer');
    return { picture: boxOf(picture()), answer: answer && boxOf(answer) };
  };

  test('the picture stands still on Reveal, and a rotation there and back leaves all as it was', async () => {
    await startReview();
    const asked = boxes(UPRIGHT);
    expect([asked.picture.width, Math.round(asked.picture.height / 0.75 / 2) * 2]).toEqual([358, 358]);
    await tap('Reveal');
    const upright = boxes(UPRIGHT);
    expect(upright.picture).toEqual(asked.picture);

    await setWindow(ON_ITS_SIDE);
    const sideways = boxes(ON_ITS_SIDE);
    expect(sideways.answer.x).toBeGreaterThan(sideways.picture.x + sideways.picture.width);
    expect(Math.min(upright.answer.height, sideways.answer.height, sideways.picture.height)).toBeGreaterThan(
      220,
    );

    await setWindow(UPRIGHT);
    expect(boxes(UPRIGHT)).toEqual(upright);
  });

  test('the keyboard leaves picture, field and Reveal in view, and the answer gets its room back', async () => {
    await startReview();
    const asked = boxes(UPRIGHT);
    await moveKeyboard('Show');
    const [shown, field, reveal] = [picture(), screen.getByLabelText('Type the name'), control('Reveal')].map(
      layOut(UPRIGHT),
    );
    expect(shown.height).toBeGreaterThan(240);
    const edges = [
      shown.y + shown.height,
      field.y,
      field.y + field.height,
      reveal.y,
      reveal.y + reveal.height,
      KEYBOARD_TOP,
    ];
    expect(edges).toEqual(edges.toSorted((a, b) => a - b));

    await type('Type the name', 'red campion');
    await fireEvent(screen.getByLabelText('Type the name'), 'submitEditing');
    boxes(UPRIGHT);
    await moveKeyboard('Hide');
    expect(screen.getByText('“red campion” matches the name')).toBeOnTheScreen();
    expect(boxes(UPRIGHT).picture).toEqual(asked.picture);
    expect(boxes(UPRIGHT).answer.height).toBeGreaterThan(220);
  });

  test('large text gets more of a small screen, and the picture still stands still', async () => {
    const window = { ...UPRIGHT, width: 360, height: 640, fontScale: 2 };
    await startReview(campions, window);
    const asked = boxes(window);
    await tap('Reveal');
    expect(boxes(window).picture).toEqual(asked.picture);
    expect(boxes(window).answer.height).toBeGreaterThan(1.4 * asked.picture.height);
  });
});

test.each(['Open the picture full screen', 'Compare'])(
  "Android's Back closes `%s` and nothing more",
  async (label) => {
    await startReview();
    await type('Type the name', 'white campion');
    await tap('Reveal', label);
    const modals = () => viewsWhere((view) => view.type === 'Modal');
    await fireEvent(modals()[0], 'requestClose');
    expect([modals(), storedRecords().map(({ history }) => history)]).toEqual([[], ['', '']]);
    expect(screen.getByText('Red campion')).toBeOnTheScreen();
  },
);

test.each([
  ['Одуванчик', [], 'ru', 'I know it'],
  ['露草', ['ツユクサ'], 'ja', 'Back'],
  ['Dandelion', [], undefined, 'Edit'],
])('%s, also %j, is spoken in %s until `%s`', async (text, altNames, language, label) => {
  await startReview([makeRecord(text, { id: 'spoken', step: 1, dueIn: -9, altNames }), ...campions]);
  await tap('Reveal', 'Read the name aloud');
  expect(phone.speaking).toEqual({ text, language });
  await tap(label);
  expect(phone.speaking).toBeNull();
});

test('a screen reader is told each card, each answer and the end', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await startReview();
  await type('Type the name', 'red campoin');
  await tap('Reveal', 'I know it', 'Reveal', "I don't know");
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Which plant is this? 2 left',
    'Red campion. “red campoin” is almost right',
    'Which plant is this? 1 left',
    'White campion',
    '1 of 2 named at first try. All caught up, next question at 11:06',
  ]);
});

test('a second tap on the field does not bring up the keyboard, and a later one does', async () => {
  await startReview();
  const tapAt = (timestamp) => ({ nativeEvent: { timestamp, pageX: 200, pageY: 750 } });
  await tap('Reveal');
  await fireEvent.press(control('I know it'), tapAt(1000));
  await wait();
  const field = screen.getByLabelText('Type the name');
  const blurredAt = [];
  for (const time of [1200, 1600]) {
    await fireEvent(field, 'pressIn', tapAt(time));
    await fireEvent(field, 'focus', { target: { blur: () => blurredAt.push(time) } });
  }
  expect(blurredAt).toEqual([1200]);
});
