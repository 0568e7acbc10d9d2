import { Zip, ZipDeflate } from 'fflate';
import type { Progress } from './progress';

/** About 20 ms of compression without a JIT compiler. */
const CHUNK_BYTE_COUNT = 32_768;
/** The date that Office writes. ZIP cannot store every date that a device's clock can be set to. */
const FILE_DATE = new Date(1980, 0, 1);

const textEncoder = new TextEncoder();

/** Builds a ZIP archive in memory, which holds only compressed bytes. Several files may be open at once. */
export class ZipWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly openFiles = new Map<string, ZipDeflate>();
  private readonly zip = new Zip();
  /** `Zip` emits the files that waited for an earlier one asynchronously. */
  private readonly lastChunkEmitted = new Promise<void>((resolve, reject) => {
    this.zip.ondata = (error, chunk, isLast) => {
      if (error) return reject(error);
      this.chunks.push(chunk);
      if (isLast) resolve();
    };
  });

  constructor(private readonly progress: Progress) {}

  /** Appends `text` to the file at `path`, which the first call creates. */
  async appendText(path: string, text: string): Promise<void> {
    const file = this.openFiles.get(path) ?? this.openFile(path);
    const bytes = textEncoder.encode(text);
    for (let index = 0; index < bytes.length; index += CHUNK_BYTE_COUNT) {
      await this.progress.advance(0);
      file.push(bytes.subarray(index, index + CHUNK_BYTE_COUNT));
    }
  }

  /** Appends `lastText` to the file at `path`, and ends the file. */
  async closeFile(path: string, lastText: string): Promise<void> {
    await this.appendText(path, lastText);
    this.openFiles.get(path)?.push(new Uint8Array(), true);
    this.openFiles.delete(path);
  }

  /** Returns the archive. Every file must be closed. */
  async finish(): Promise<Uint8Array> {
    this.zip.end();
    await this.lastChunkEmitted;
    const archive = new Uint8Array(this.chunks.reduce((length, chunk) => length + chunk.length, 0));
    let offset = 0;
    for (const chunk of this.chunks) {
      archive.set(chunk, offset);
      offset += chunk.length;
    }
    return archive;
  }

  private openFile(path: string): ZipDeflate {
    // The fastest level, since compression dominates the export time without a JIT compiler.
    const file = new ZipDeflate(path, { level: 1, mem: 4 });
    file.mtime = FILE_DATE;
    this.zip.add(file);
    this.openFiles.set(path, file);
    return file;
  }
}
