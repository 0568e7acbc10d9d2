import { buildExtraction } from '../../test/fakes/buildExtraction';
import { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';
import { openTestStorage } from '../../test/fakes/openTestStorage';
import type { Storage } from './storage';

const INDEX_URI = 'file:///documents/index.json';
const FIRST_URI = 'file:///documents/extractions/first.json';
const EXPORT_RECORD = {
  id: 'export',
  extractionId: 'first',
  format: 'txt',
  fileName: 'Lease.txt',
  watermarked: false,
  createdAt: '2027-01-06T10:00:00.000Z',
} as const;

async function createStoreWithTwoExtractions() {
  const fileSystem = new MemoryFileSystem();
  const storage = await openTestStorage(fileSystem);
  await storage.extractions.add(buildExtraction(), []);
  await storage.extractions.add(
    buildExtraction({ id: 'second', title: 'Invoice', createdAt: '2027-01-07T10:00:00Z' }),
    [],
  );
  await storage.extractions.flushIndex();
  return { fileSystem, storage, extractions: storage.extractions };
}

function listTitles({ extractions }: Storage) {
  return extractions.list.getState().summaries.map(({ title }) => title);
}

test('lists the extractions newest first after a restart', async () => {
  const { fileSystem } = await createStoreWithTwoExtractions();
  expect(listTitles(await openTestStorage(fileSystem.restart()))).toEqual(['Invoice', 'Lease']);
});

test('lists the extractions without reading a body', async () => {
  const fileSystem = (await createStoreWithTwoExtractions()).fileSystem.restart();
  await openTestStorage(fileSystem);
  expect(fileSystem.readUris).toEqual([INDEX_URI]);
});

test('an autosave does not write the index', async () => {
  const { fileSystem, extractions } = await createStoreWithTwoExtractions();
  const changedUris: string[] = [];
  fileSystem.beforeStep = (uri) => changedUris.push(uri);

  await extractions.saveEdit('first', { title: 'Renamed', markdown: 'Edited' });

  expect(changedUris).not.toContain(INDEX_URI);
});

test('a new title is listed after a kill that came before the index was written', async () => {
  const { fileSystem, extractions } = await createStoreWithTwoExtractions();
  await extractions.saveEdit('first', { title: 'Renamed', markdown: '' });
  expect(listTitles(await openTestStorage(fileSystem.restart()))).toEqual(['Invoice', 'Renamed']);
});

test('derives the table records from the saved Markdown', async () => {
  const { extractions } = await createStoreWithTwoExtractions();
  await extractions.saveEdit('first', { title: 'Lease', markdown: '| Item |\n| --- |\n| Roof |\n' });
  expect((await extractions.read('first'))?.tables).toEqual([
    { extractionId: 'first', index: 0, rows: [['Item'], ['Roof']] },
  ]);
});

test('an export record sets the format that History shows', async () => {
  const { extractions } = await createStoreWithTwoExtractions();
  await extractions.addExportRecord(EXPORT_RECORD);
  expect(extractions.list.getState().summaries[1]?.lastExportFormat).toBe('txt');
});

test('concurrent updates both reach the file', async () => {
  const { fileSystem, extractions } = await createStoreWithTwoExtractions();

  await Promise.all([
    extractions.saveEdit('first', { title: 'Lease', markdown: 'Edited' }),
    extractions.addExportRecord(EXPORT_RECORD),
  ]);

  expect(JSON.parse(fileSystem.files.get(FIRST_URI)!)).toMatchObject({
    extraction: { markdown: 'Edited' },
    exportRecords: [EXPORT_RECORD],
  });
});

test.each([
  ['missing', (files: Map<string, string>) => files.delete(INDEX_URI)],
  ['damaged', (files: Map<string, string>) => files.set(INDEX_URI, '{"version":1,"summ')],
])('rebuilds a %s index', async (_, breakIndex) => {
  const { fileSystem } = await createStoreWithTwoExtractions();
  const expectedIndex = fileSystem.files.get(INDEX_URI);
  breakIndex(fileSystem.files);

  await openTestStorage(fileSystem);

  expect(fileSystem.files.get(INDEX_URI)).toBe(expectedIndex);
});

describe('a damaged extraction file', () => {
  async function reopenWithDamagedFile() {
    const { fileSystem } = await createStoreWithTwoExtractions();
    fileSystem.files.set(FIRST_URI, 'not JSON');
    fileSystem.files.delete(INDEX_URI);
    return { fileSystem, storage: await openTestStorage(fileSystem) };
  }

  test('does not hide the others', async () => {
    expect(listTitles((await reopenWithDamagedFile()).storage)).toEqual(['Invoice']);
  });

  test('is reported', async () => {
    const { storage } = await reopenWithDamagedFile();
    expect(storage.extractions.list.getState().damagedIds).toEqual(['first']);
  });

  test('stays on disk', async () => {
    expect((await reopenWithDamagedFile()).fileSystem.files.get(FIRST_URI)).toBe('not JSON');
  });
});

test('removing an extraction leaves no trace of it on disk', async () => {
  const { fileSystem, storage, extractions } = await createStoreWithTwoExtractions();
  await fileSystem.write('file:///cache/source.pdf', 'PDF');
  await storage.originals.keep('first', { kind: 'pdf', uri: 'file:///cache/source.pdf' });
  await extractions.saveEdit('first', { title: 'Renamed', markdown: '' });

  await extractions.remove('first');

  expect(JSON.stringify([...fileSystem.files])).not.toContain('first');
});

test('a late autosave does not bring back a removed extraction', async () => {
  const { extractions } = await createStoreWithTwoExtractions();
  await extractions.read('first');
  await extractions.remove('first');
  await expect(extractions.saveEdit('first', { title: 'Lease', markdown: '' })).rejects.toThrow();
});

test('removing all extractions leaves no file', async () => {
  const { fileSystem, extractions } = await createStoreWithTwoExtractions();
  await extractions.removeAll();
  expect([...fileSystem.files]).toEqual([]);
});

test('a body that is read after a save was requested is the saved one', async () => {
  const { extractions } = await createStoreWithTwoExtractions();
  void extractions.saveEdit('first', { title: 'Lease', markdown: 'Edited' });
  expect(await extractions.readMarkdown('first')).toBe('Edited');
});

test('a body is read while its only copy is the temporary file of a failed save', async () => {
  const { fileSystem, extractions } = await createStoreWithTwoExtractions();
  await fileSystem.move(FIRST_URI, `${FIRST_URI}.tmp`);
  expect(await extractions.readMarkdown('first')).toBe(buildExtraction().markdown);
});
