import type { FileSystem } from '@/services/fileSystem';
import { readJsonFile, removeJsonFile, writeJsonFile } from './atomicFile';
import { batchFileSchema, FORMAT_VERSION, type BatchFile } from './fileFormats';
import { createSerialQueue } from './serialQueue';

/** The most recent batch. Its finished items are also in the `ExtractionStore`. */
export class BatchStore {
  private readonly uri: string;
  private readonly enqueue = createSerialQueue();

  constructor(private readonly fileSystem: FileSystem) {
    this.uri = `${fileSystem.documentDirectory}batch.json`;
  }

  read(): Promise<BatchFile | null> {
    return this.enqueue(() => readJsonFile(this.fileSystem, this.uri, batchFileSchema));
  }

  write(content: Omit<BatchFile, 'version'>): Promise<void> {
    return this.enqueue(() =>
      writeJsonFile(this.fileSystem, this.uri, { version: FORMAT_VERSION, ...content }),
    );
  }

  remove(): Promise<void> {
    return this.enqueue(() => removeJsonFile(this.fileSystem, this.uri));
  }
}
