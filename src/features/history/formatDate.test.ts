import { en } from '@/i18n/en';
import { formatDate } from './formatDate';

const NOW = new Date(2027, 0, 10, 0, 5);

test.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 11, 28), '28 Dec 2026'],
])('%s reads as %s', (date, expected) => {
  expect(formatDate(date, NOW, 'en-GB', en.common)).toBe(expected);
});
