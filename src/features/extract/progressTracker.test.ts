import { createProgressTracker } from './progressTracker';

function trackPages(pageCount, statesByIndex) {
  const onChange = jest.fn();
  const tracker = createProgressTracker(onChange);
  for (const [index, state] of Object.entries(statesByIndex)) {
    tracker.report({ pageIndex: Number(index), pageCount, method: 'text', state });
  }
  jest.runAllTimers();
  return onChange.mock.lastCall[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the current page counts the done pages while parts of a PDF are read at once', () => {
  expect(trackPages(8, { 0: 'done', 1: 'done', 4: 'done', 5: 'done' }).currentIndex).toBe(4);
});

test('the current page is the first unfinished one once all pages are reported', () => {
  expect(trackPages(3, { 0: 'done', 1: 'queued', 2: 'done' }).currentIndex).toBe(1);
});

test('the current page is the last one when all pages are done', () => {
  expect(trackPages(2, { 0: 'done', 1: 'done' }).currentIndex).toBe(1);
});
