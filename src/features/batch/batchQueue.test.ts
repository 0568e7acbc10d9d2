import { createExtractionServices } from '../../../test/fakes/createExtractionServices';
import { openTestStorage } from '../../../test/fakes/openTestStorage';
import { BatchQueue } from './batchQueue';

async function setUp(services = createExtractionServices()) {
  const storage = await openTestStorage(services.fileSystem);
  const queue = new BatchQueue(services, storage);
  const addFiles = (count: number) =>
    queue.addFiles(Array.from({ length: count }, (_, index) => services.createPickedFile(`${index}.pdf`)));
  const listStatuses = () => queue.state.getState().items.map(({ status }) => status);
  /** Calls `action` once, when the second item starts. */
  const onSecondItem = (action: () => void) => {
    const unsubscribe = queue.state.subscribe(({ items }) => {
      if (items[1]?.status !== 'running') return;
      unsubscribe();
      action();
    });
  };
  return { ...services, storage, queue, addFiles, listStatuses, onSecondItem };
}

test('runs one file at a time', async () => {
  const { queue, addFiles, listStatuses } = await setUp();
  const runningCounts: number[] = [];
  queue.state.subscribe(() =>
    runningCounts.push(listStatuses().filter((status) => status === 'running').length),
  );

  addFiles(2);
  addFiles(2);
  await queue.waitUntilIdle();

  expect(Math.max(...runningCounts)).toBe(1);
});

test('a failure does not stop the rest', async () => {
  const { queue, addFiles, listStatuses, fileSystem } = await setUp();
  addFiles(3);
  fileSystem.files.delete('file:///picked/1.pdf');
  await queue.waitUntilIdle();
  expect(listStatuses()).toEqual(['done', 'failed', 'done']);
});

test('Cancel all keeps what is done and cancels the rest', async () => {
  const { queue, addFiles, listStatuses, onSecondItem } = await setUp();
  onSecondItem(() => queue.cancelAll());
  addFiles(3);
  await queue.waitUntilIdle();
  expect(listStatuses()).toEqual(['done', 'cancelled', 'cancelled']);
});

test('a double tap on Retry extracts the item once', async () => {
  const { queue, addFiles, engineTransport, storage } = await setUp();
  engineTransport.errorCodes.extractPdf = 'CORRUPT';
  addFiles(1);
  await queue.waitUntilIdle();
  engineTransport.errorCodes = {};
  const { id } = queue.state.getState().items[0]!;

  queue.retry(id);
  queue.retry(id);
  await queue.waitUntilIdle();

  expect(storage.extractions.list.getState().summaries).toHaveLength(1);
});

test.each([
  [50, true],
  [51, false],
])('whether %i files fit is %s', async (count, expected) => {
  const { queue, addFiles } = await setUp();
  expect(addFiles(count)).toBe(expected);
  await queue.clear();
});

test('each extraction records its batch', async () => {
  const { queue, addFiles, storage } = await setUp();
  addFiles(1);
  await queue.waitUntilIdle();
  const { batch, items } = queue.state.getState();
  expect((await storage.extractions.read(items[0]!.id))?.extraction.batchId).toBe(batch?.id);
});

test('after a kill, the saved items are done and the rest are interrupted', async () => {
  const { queue, addFiles, onSecondItem, fileSystem } = await setUp();
  let filesAtKill = fileSystem;
  onSecondItem(() => (filesAtKill = fileSystem.restart()));
  addFiles(3);
  await queue.waitUntilIdle();

  const restarted = await setUp(createExtractionServices(filesAtKill));
  await restarted.queue.restore();

  const outcomes = restarted.queue.state.getState().items.map(({ status, errorCode }) => errorCode ?? status);
  expect(outcomes).toEqual(['done', 'INTERRUPTED', 'INTERRUPTED']);
});

test.each([
  ['closing', ({ queue }) => queue.clear()],
  ['replacing', ({ addFiles }) => addFiles(1)],
])('%s a batch removes the picked copies of its failed items', async (_, endBatch) => {
  const context = await setUp();
  const { queue, engineTransport, fileSystem } = context;
  const file = { uri: 'file:///cache/incoming/Lease.pdf', name: 'Lease.pdf', byteCount: 3 };
  await fileSystem.write(file.uri, 'PDF');
  engineTransport.errorCodes.extractPdf = 'CORRUPT';
  queue.addFiles([file]);
  await queue.waitUntilIdle();

  await endBatch(context);
  await queue.waitUntilIdle();

  expect(fileSystem.listUris(fileSystem.cacheDirectory)).toEqual([]);
});
