import { createStore } from 'zustand';
import { acquireSession, releaseSession } from './openSessions';
import { savePendingEdits } from './sessionRegistry';

const extraction = { id: 'first', title: 'Lease', markdown: 'text' };
let store;

const openSession = () => acquireSession(store, extraction, () => {});

async function closeSession() {
  releaseSession(extraction.id);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  store = { list: createStore(() => ({ summaries: [extraction] })), saveEdit: jest.fn(async () => {}) };
});

afterEach(async () => {
  store.saveEdit.mockResolvedValue(undefined);
  await closeSession();
  await savePendingEdits();
  jest.useRealTimers();
});

test('closing the screen saves without the autosave delay', async () => {
  openSession().setTitle('Deed');
  await closeSession();
  expect(store.saveEdit).toHaveBeenCalledWith('first', { title: 'Deed', markdown: 'text' });
});

test('savePendingEdits writes the edit of an open screen', async () => {
  openSession().setTitle('Deed');
  expect(await savePendingEdits()).toBe(true);
  expect(store.saveEdit).toHaveBeenCalledTimes(1);
});

test('reopening gives the edit that could not be written', async () => {
  store.saveEdit.mockRejectedValue(new Error('Disk full'));
  openSession().setTitle('Deed');
  await closeSession();
  expect(openSession().state.getState()).toEqual({ title: 'Deed', status: 'failed' });
});

test('a saved session is dropped when its screen closes', async () => {
  const session = openSession();
  await closeSession();
  expect(openSession()).not.toBe(session);
});

test('retries stop once the extraction is deleted', async () => {
  store.saveEdit.mockRejectedValue(new Error('Disk full'));
  openSession().setTitle('Deed');
  await closeSession();
  store.list.setState({ summaries: [] });
  await jest.runAllTimersAsync();
  expect(store.saveEdit).toHaveBeenCalledTimes(1);
});
