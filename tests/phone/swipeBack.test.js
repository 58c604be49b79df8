import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launch, tap, type, wait } from './support/app';

const isIos = Platform.OS === 'ios';
const nameField = () => screen.queryByLabelText('Display name');
const question = () => screen.queryByText('Discard changes?');

const outermostFirst = (element) => (element ? [...outermostFirst(element.parent), element] : []);
const nativeScreen = () => outermostFirst(nameField()).findLast(({ type: name }) => name === 'RNSScreen');

/** Drags a finger over the form. As in React Native, the outermost view that claims the move gets the release. */
async function drag(from, to) {
  const at = ([pageX, pageY]) => ({ nativeEvent: { pageX, pageY } });
  const views = outermostFirst(nameField()).map(({ props }) => props);
  await act(async () => {
    views.forEach((view) => view.onTouchStart?.(at(from)));
    views.find((view) => view.onMoveShouldSetResponderCapture?.(at(to)))?.onResponderRelease(at(to));
  });
  await wait();
}

beforeEach(async () => {
  await launch();
  await tap('Add plant', 'Add manually');
});

test("a changed form turns off the system's swipe, which freezes iOS when it is refused", async () => {
  expect(nativeScreen().props.gestureEnabled).toBe(isIos);
  await type('Display name', 'Bugle');
  expect(nativeScreen().props.gestureEnabled).toBe(false);
  await type('Display name', '');
  expect(nativeScreen().props.gestureEnabled).toBe(isIos);
});

test('scrolling along the edge, and dragging from the middle, ask nothing', async () => {
  await type('Display name', 'Bugle');
  await drag([5, 500], [70, 200]);
  await drag([150, 300], [350, 300]);
  expect(question()).toBeNull();
});

if (isIos) {
  test('swiping back from a changed form asks first', async () => {
    await type('Display name', 'Bugle');
    await drag([5, 300], [200, 310]);
    expect(question()).toBeOnTheScreen();
    await tap('Keep editing');
    expect(nameField().props.value).toBe('Bugle');
    await drag([5, 300], [200, 310]);
    await tap('Discard');
    expect(nameField()).toBeNull();
  });
}
