import { createTapGuard } from '../../src/domain/tapGuard';

const accepted = (...taps) => taps.map(createTapGuard().accept);
const at = (time, x = 200) => ({ time, x, y: 600 });

test.each([
  [at(80), false],
  [at(449, 230), false],
  [at(450), true],
  [at(80, 300), true],
])('after a tap, %j is accepted: %s', (second, expected) => {
  expect(accepted(at(0), second)).toEqual([true, expected]);
});

test('tapping every 100 ms is accepted once the first wait ends', () => {
  const taps = [0, 100, 200, 300, 400, 500].map((time) => at(time));
  expect(accepted(...taps)).toEqual([true, false, false, false, false, true]);
});

test('a key is a spot of its own', () => {
  const presses = ['Space', 'Digit2', 'Digit2'].map((key, index) => ({ time: index * 50, key }));
  expect(accepted(...presses)).toEqual([true, true, false]);
});
