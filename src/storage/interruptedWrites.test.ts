import { buildExtraction } from '../../test/fakes/buildExtraction';
import { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { openTestStorage } from '../../test/fakes/openTestStorage';
import type { Storage } from './storage';

const OLD = { title: 'Old title', markdown: 'Old text' };
const NEW = { title: 'New title', markdown: 'New text' };

type Operation = (storage: Storage) => Promise<unknown>;

const saveEdit: Operation = ({ extractions }) => extractions.saveEdit('first', NEW);
const OPERATIONS: [string, Operation, object[]][] = [
  ['an autosave', (storage) => saveEdit(storage).then(() => storage.extractions.flushIndex()), [NEW]],
  [
    'a new extraction',
    ({ extractions }) => extractions.add(buildExtraction({ id: 'second', ...NEW }), []),
    [OLD, NEW],
  ],
  ['a deletion', ({ extractions }) => extractions.remove('first'), []],
  ['clearing History', ({ extractions }) => extractions.removeAll(), []],
];

async function createFileSystem() {
  const fileSystem = new MemoryFileSystem();
  const { extractions, originals } = await openTestStorage(fileSystem);
  await extractions.add(buildExtraction(OLD), []);
  await fileSystem.write('file:///cache/source.pdf', 'PDF');
  await originals.keep('first', { kind: 'pdf', uri: 'file:///cache/source.pdf' });
  await extractions.flushIndex();
  return fileSystem;
}

/** Yields the state after `operation` fails at its first step, at its second, and so on. */
async function* interruptEachStep(start: MemoryFileSystem, operation: Operation, options = { isKill: true }) {
  for (let stepIndex = 0; ; stepIndex++) {
    const fileSystem = start.restart();
    const storage = await openTestStorage(fileSystem);
    const failure = fileSystem.failAtStep(stepIndex, options);
    await operation(storage).catch(() => {});
    if (!failure.hasFailed()) return;
    yield { fileSystem, storage };
  }
}

/** Returns each listed title with the body that opens from it, on the next launch. */
async function readAfterRestart(fileSystem: MemoryFileSystem) {
  const { extractions } = await openTestStorage(fileSystem.restart());
  const { summaries, damagedIds } = extractions.list.getState();
  expect(damagedIds).toEqual([]);
  return Promise.all(
    summaries.map(async ({ id, title }) => ({
      title,
      markdown: (await extractions.read(id))?.extraction.markdown,
    })),
  );
}

describe.each(OPERATIONS)('a kill at any step of %s', (_, operation, newState) => {
  test('leaves the old or the new version whole', async () => {
    expect.hasAssertions();
    for await (const { fileSystem } of interruptEachStep(await createFileSystem(), operation)) {
      expect([[OLD], newState]).toContainEqual(await readAfterRestart(fileSystem));
    }
  });

  test('leaves no temporary file after the next launch', async () => {
    expect.hasAssertions();
    for await (const { fileSystem } of interruptEachStep(await createFileSystem(), operation)) {
      const restarted = fileSystem.restart();
      await openTestStorage(restarted);
      expect(restarted.listUris('').filter((uri) => /\.(tmp|stale)$/.test(uri))).toEqual([]);
    }
  });
});

test('a retry succeeds after a failure at any step of an autosave', async () => {
  expect.hasAssertions();
  for await (const { fileSystem, storage } of interruptEachStep(await createFileSystem(), saveEdit, {
    isKill: false,
  })) {
    await saveEdit(storage);
    await storage.extractions.flushIndex();
    expect(await readAfterRestart(fileSystem)).toEqual([NEW]);
  }
});

test('a kill during the retry of a failed autosave leaves one version whole', async () => {
  expect.hasAssertions();
  for (let killIndex = 0; killIndex < 10; killIndex++) {
    for await (const { fileSystem, storage } of interruptEachStep(await createFileSystem(), saveEdit, {
      isKill: false,
    })) {
      fileSystem.failAtStep(killIndex, { isKill: true });
      await saveEdit(storage).catch(() => {});
      expect([[OLD], [NEW]]).toContainEqual(await readAfterRestart(fileSystem));
    }
  }
});

test('the next launch removes the original of an extraction whose deletion was killed', async () => {
  const fileSystem = await createFileSystem();
  fileSystem.files.delete('file:///documents/extractions/first.json');

  const { originals } = await openTestStorage(fileSystem);

  expect(await originals.has('first')).toBe(false);
});

test('the next launch removes the working files of a killed extraction', async () => {
  const fileSystem = new MemoryFileSystem(new Map([['file:///cache/work/job/source.pdf', 'PDF']]));
  await openTestStorage(fileSystem);
  expect(fileSystem.listUris(fileSystem.cacheDirectory)).toEqual([]);
});

describe('on a full disk', () => {
  async function openFullDisk(freeSize: number) {
    const fileSystem = await createFileSystem();
    const storage = await openTestStorage(fileSystem);
    fileSystem.capacity = fileSystem.getUsedSize() + freeSize;
    return { fileSystem, storage };
  }

  test('a failed autosave keeps the saved version', async () => {
    const { fileSystem, storage } = await openFullDisk(100);
    await expect(saveEdit(storage)).rejects.toThrow('full');
    expect(await readAfterRestart(fileSystem)).toEqual([OLD]);
  });

  test('a failed autosave leaves no partial file', async () => {
    const { fileSystem, storage } = await openFullDisk(100);
    await saveEdit(storage).catch(() => {});
    expect(fileSystem.listUris('').filter((uri) => uri.endsWith('.tmp'))).toEqual([]);
  });

  test('History opens although its index cannot be rebuilt', async () => {
    const { fileSystem } = await openFullDisk(0);
    fileSystem.files.delete('file:///documents/index.json');
    fileSystem.capacity = fileSystem.getUsedSize();
    const { extractions } = await openTestStorage(fileSystem);
    expect(extractions.list.getState().summaries).toHaveLength(1);
  });

  test('a deletion leaves no trace of the extraction', async () => {
    const { fileSystem, storage } = await openFullDisk(0);
    await storage.extractions.remove('first');
    expect(JSON.stringify([...fileSystem.files])).not.toContain('first');
  });
});
