import { ExtractionError } from '@/domain/extractionError';
import { createFakeEngineTransport } from './fakeEngineTransport';
import { createFakeRecognizer } from './fakeRecognizer';
import { MemoryFileSystem } from './memoryFileSystem';
import { fixedClock } from './openTestStorage';

/** Fakes of everything that reading and saving a source needs. */
export function createExtractionServices(fileSystem = new MemoryFileSystem()) {
  let idCount = 0;
  return {
    clock: fixedClock,
    createId: () => `id-${++idCount}`,
    engineTransport: createFakeEngineTransport(fileSystem),
    fileSystem,
    imageConverter: {
      async convertToJpeg(sourceUri: string, targetUri: string) {
        await fileSystem.copy(sourceUri, targetUri);
        return { uri: targetUri, width: 300, height: 400 };
      },
    },
    textRecognizer: createFakeRecognizer(),
    webFetcher: { fetchPage: () => Promise.reject(new ExtractionError('OFFLINE')) },
    /** Writes a file as a picker would, with its name as its content. */
    createPickedFile(name: string) {
      const uri = `file:///picked/${name}`;
      fileSystem.files.set(uri, name);
      return { uri, name, byteCount: name.length };
    },
  };
}
