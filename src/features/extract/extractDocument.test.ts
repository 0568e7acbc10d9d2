import { DEFAULT_SETTINGS } from '@/domain/model';
import { createExtractionServices } from '../../../test/fakes/createExtractionServices';
import { openTestStorage } from '../../../test/fakes/openTestStorage';
import { extractDocument, type ExtractionJob } from './extractDocument';

const PRO = { isPro: true, productId: 'pro', expiresAt: null, lastVerifiedAt: '2027-01-01T00:00:00.000Z' };

async function setUp() {
  const services = createExtractionServices();
  const storage = await openTestStorage(services.fileSystem);
  const source = { kind: 'file', file: services.createPickedFile('Lease v1.2.PDF') } as const;
  const job = { id: 'new', batchId: null, source, signal: new AbortController().signal, onProgress() {} };
  const extract = (change: Partial<ExtractionJob> = {}) =>
    extractDocument({ ...job, ...change }, services, storage);
  const readExtraction = async () => (await storage.extractions.read('new'))?.extraction;
  return { ...services, storage, extract, readExtraction };
}

test('a document without a title is named after its file', async () => {
  const { extract, readExtraction } = await setUp();
  await extract();
  expect((await readExtraction())?.title).toBe('Lease v1.2');
});

test('a saved extraction counts toward the day', async () => {
  const { extract, storage } = await setUp();
  await extract();
  expect(storage.usage.get()).toEqual({ localDate: '2027-01-10', count: 1 });
});

test('a cancelled extraction does not count', async () => {
  const { extract, storage } = await setUp();
  await expect(extract({ signal: AbortSignal.abort() })).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(storage.usage.get()).toBeNull();
});

test.each([
  ['a Pro user', PRO, 300],
  ['a user whose Pro has lapsed', { ...PRO, expiresAt: '2027-01-02T00:00:00.000Z' }, 150],
])('with High chosen, %s gets OCR at the resolution of their plan', async (_, entitlement, expectedDpi) => {
  const { extract, readExtraction, storage, engineTransport } = await setUp();
  engineTransport.pages = ['Text page', null];
  await storage.entitlement.set(entitlement);
  await storage.settings.set({ ...DEFAULT_SETTINGS, ocrDpi: 300 });

  await extract();

  expect(await readExtraction()).toMatchObject({ pageCount: 2, ocrPageCount: 1, ocrDpi: expectedDpi });
});

test('the password is stored nowhere', async () => {
  const { extract, fileSystem } = await setUp();
  await extract({ password: 'open sesame' });
  expect(JSON.stringify([...fileSystem.files])).not.toContain('open sesame');
});

test('no working file stays after a failure', async () => {
  const { extract, fileSystem, engineTransport } = await setUp();
  engineTransport.errorCodes.extractPdf = 'CORRUPT';
  await extract().catch(() => {});
  expect(fileSystem.listUris(fileSystem.cacheDirectory)).toEqual([]);
});

test('a disk with space for only one of them keeps the text, not the original', async () => {
  const { extract, readExtraction, fileSystem } = await setUp();
  fileSystem.beforeStep = (uri) => {
    const hasWorkingCopy = fileSystem.listUris(fileSystem.cacheDirectory).length > 0;
    if (hasWorkingCopy && uri.startsWith(fileSystem.documentDirectory)) throw new Error('The disk is full');
  };

  expect(await extract()).toEqual({ isOriginalLost: true });
  expect((await readExtraction())?.markdown).toBe('## Scope of Work\n');
});

test('text that cannot be saved is WRITE_FAILED and does not count', async () => {
  const { extract, storage, fileSystem } = await setUp();
  fileSystem.beforeStep = (uri) => {
    if (uri.startsWith(fileSystem.documentDirectory)) throw new Error('The disk is full');
  };

  await expect(extract()).rejects.toMatchObject({ code: 'WRITE_FAILED' });
  expect(storage.usage.get()).toBeNull();
});

test('the copy that a picker made is removed once the text is saved', async () => {
  const { extract, fileSystem } = await setUp();
  const file = { uri: 'file:///cache/incoming/Lease.pdf', name: 'Lease.pdf', byteCount: 3 };
  await fileSystem.write(file.uri, 'PDF');

  await extract({ source: { kind: 'file', file } });

  expect(fileSystem.listUris(fileSystem.cacheDirectory)).toEqual([]);
});

test('the user’s own file is never removed', async () => {
  const { extract, fileSystem } = await setUp();
  await extract();
  expect(fileSystem.listUris('file:///picked/')).toHaveLength(1);
});
