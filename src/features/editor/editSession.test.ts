import { ChangeSet } from '@codemirror/state';
import * as fc from 'fast-check';
import { EditSession } from './editSession';

function createSession(markdown = 'text') {
  const saveEdit = jest.fn(async () => {});
  const onSaveFailure = jest.fn();
  const session = new EditSession({ title: 'Lease', markdown }, { saveEdit, onSaveFailure });
  const prepend = (insert) =>
    session.applyChanges(ChangeSet.of({ from: 0, insert }, session.getMarkdown().length).toJSON());
  return { session, saveEdit, onSaveFailure, prepend, getStatus: () => session.state.getState().status };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('any series of changes gives the same text as applying each in turn', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '\r') });
  fc.assert(
    fc.property(
      textArbitrary,
      fc.array(fc.tuple(fc.nat(), fc.nat(3), textArbitrary)),
      (initialText, edits) => {
        const { session } = createSession(initialText);
        let expected = initialText;
        for (const [seed, deleteCount, insert] of edits) {
          const from = seed % (expected.length + 1);
          const to = Math.min(from + deleteCount, expected.length);
          session.applyChanges(ChangeSet.of({ from, to, insert }, expected.length, '\n').toJSON());
          expected = expected.slice(0, from) + insert + expected.slice(to);
        }
        expect(session.getMarkdown()).toBe(expected);
      },
    ),
    { seed: 1 },
  );
});

test('saves one second after the last edit', async () => {
  const { saveEdit, prepend } = createSession();
  prepend('a');
  await jest.advanceTimersByTimeAsync(900);
  prepend('b');
  await jest.advanceTimersByTimeAsync(999);
  expect(saveEdit).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(saveEdit.mock.calls).toEqual([[{ title: 'Lease', markdown: 'batext' }]]);
});

test('writes nothing without an edit', async () => {
  const { session, saveEdit } = createSession();
  await session.save();
  expect(saveEdit).not.toHaveBeenCalled();
});

test('an edit made during a write is written afterwards', async () => {
  const { session, saveEdit, prepend, getStatus } = createSession();
  saveEdit.mockImplementationOnce(async () => prepend('b'));
  prepend('a');
  await session.save();
  expect(getStatus()).toBe('pending');
  await jest.advanceTimersByTimeAsync(1000);
  expect(saveEdit).toHaveBeenLastCalledWith({ title: 'Lease', markdown: 'batext' });
});

test('retries a failed write until it succeeds', async () => {
  const { session, saveEdit, prepend, getStatus } = createSession();
  saveEdit.mockRejectedValueOnce(new Error('Disk full')).mockRejectedValueOnce(new Error('Disk full'));
  prepend('a');
  expect(await session.save()).toBe(false);
  expect(getStatus()).toBe('failed');
  await jest.runAllTimersAsync();
  expect([getStatus(), saveEdit.mock.calls.length]).toEqual(['saved', 3]);
});

test('reports a series of failed writes once', async () => {
  const { saveEdit, onSaveFailure, prepend } = createSession();
  saveEdit.mockRejectedValue(new Error('Disk full'));
  prepend('a');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(onSaveFailure).toHaveBeenCalledTimes(1);
});
