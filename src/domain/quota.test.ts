import { FREE_PLAN, PRO_PLAN } from './plan';
import { getNextLocalMidnight, getRemainingCount, incrementUsage } from './quota';

const USAGE = { localDate: '2027-01-31', count: 5 };
const LAST_SECOND = new Date(2027, 0, 31, 23, 59, 59);
const MIDNIGHT = new Date(2027, 1, 1);

test('nothing is left until the end of a day with five extractions', () => {
  expect(getRemainingCount(FREE_PLAN, USAGE, LAST_SECOND)).toBe(0);
});

test('five are left again at local midnight', () => {
  expect(getRemainingCount(FREE_PLAN, USAGE, MIDNIGHT)).toBe(5);
});

test('the count is not negative after Pro lapses on a busy day', () => {
  expect(getRemainingCount(FREE_PLAN, { ...USAGE, count: 40 }, LAST_SECOND)).toBe(0);
});

test('Pro has no limit', () => {
  expect(getRemainingCount(PRO_PLAN, USAGE, LAST_SECOND)).toBeNull();
});

test('the first extraction of a day starts a new count', () => {
  expect(incrementUsage(USAGE, MIDNIGHT)).toEqual({ localDate: '2027-02-01', count: 1 });
});

test('the next midnight crosses the end of a month', () => {
  expect(getNextLocalMidnight(LAST_SECOND)).toEqual(MIDNIGHT);
});
