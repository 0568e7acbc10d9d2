import { isDoubleTap } from './doubleTap';

const FIRST_TAP = { timeMs: 1000, x: 100, y: 100 };

test('a quick second tap near the first is a double tap', () => {
  expect(isDoubleTap(FIRST_TAP, { timeMs: 1200, x: 108, y: 95 })).toBe(true);
});

test('a tap after the timeout is a new tap', () => {
  expect(isDoubleTap(FIRST_TAP, { ...FIRST_TAP, timeMs: 1300 })).toBe(false);
});

test('a quick tap on the neighbouring control is a new tap', () => {
  expect(isDoubleTap(FIRST_TAP, { timeMs: 1100, x: 144, y: 100 })).toBe(false);
});
