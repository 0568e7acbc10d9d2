import type { ExtractionSource } from '@/domain/source';
import { buildExtraction } from '../../../test/fakes/buildExtraction';
import { createExtractionServices } from '../../../test/fakes/createExtractionServices';
import { openTestStorage } from '../../../test/fakes/openTestStorage';
import { extractDocument } from './extractDocument';

const PDF: ExtractionSource = {
  kind: 'file',
  file: { uri: 'file:///picked/a', name: 'Lease.pdf', byteCount: null },
};
const PHOTOS: ExtractionSource = {
  kind: 'camera',
  name: 'Scan',
  imageUris: ['file:///picked/a', 'file:///picked/b'],
};

/** A History with the extraction "first", and a function that extracts `source` as "new". */
async function setUp(source: ExtractionSource) {
  const services = createExtractionServices();
  const { fileSystem } = services;
  services.engineTransport.pages = ['Text page', null];
  for (const name of ['a', 'b']) await fileSystem.write(`file:///picked/${name}`, name.repeat(500));
  const storage = await openTestStorage(fileSystem);
  await storage.extractions.add(buildExtraction(), []);
  await storage.extractions.flushIndex();
  const job = { id: 'new', batchId: null, source, signal: new AbortController().signal, onProgress() {} };
  const extract = () => extractDocument(job, services, storage).catch(() => null);
  return { fileSystem, extract };
}

function listFiles(fileSystem) {
  return fileSystem.listUris('').sort();
}

describe.each([
  ['a mixed PDF', PDF],
  ['two photos', PHOTOS],
])('the extraction of %s', (_, source) => {
  test('leaves all of its files or none after a kill at any step and a launch', async () => {
    const complete = await setUp(source);
    const filesBefore = listFiles(complete.fileSystem);
    await complete.extract();
    const expectedStates = [filesBefore, listFiles(complete.fileSystem)];

    for (let stepIndex = 0, isKilled = true; isKilled; stepIndex++) {
      const { fileSystem, extract } = await setUp(source);
      const kill = fileSystem.failAtStep(stepIndex, { isKill: true });
      await extract();
      isKilled = kill.hasFailed();

      const restarted = fileSystem.restart();
      const { extractions } = await openTestStorage(restarted);
      expect(extractions.list.getState().damagedIds).toEqual([]);
      expect(expectedStates).toContainEqual(listFiles(restarted));
    }
  });

  test('saves the text or leaves no file, whatever space the disk has left', async () => {
    const outcomes = new Set();
    for (let freeSize = 0; freeSize < 3000; freeSize += 50) {
      const { fileSystem, extract } = await setUp(source);
      const filesBefore = listFiles(fileSystem);
      fileSystem.capacity = fileSystem.getUsedSize() + freeSize;

      const outcome = await extract();

      const newFiles = listFiles(fileSystem).filter((uri) => !filesBefore.includes(uri));
      const otherFiles = newFiles.filter(
        (uri) => outcome?.isOriginalLost !== false || !uri.includes('/originals/'),
      );
      expect(otherFiles).toEqual(outcome ? ['file:///documents/extractions/new.json'] : []);
      outcomes.add(outcome?.isOriginalLost);
    }
    expect(outcomes).toEqual(new Set([undefined, true, false]));
  });
});
