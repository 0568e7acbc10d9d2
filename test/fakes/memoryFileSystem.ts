import type { FileSystem } from '@/services/fileSystem';

/**
 * A file system in memory that behaves like the phone's at its worst: a write first leaves a partial file,
 * and a move first deletes its target.
 */
export class MemoryFileSystem implements FileSystem {
  readonly documentDirectory = 'file:///documents/';
  readonly cacheDirectory = 'file:///cache/';
  readonly readUris: string[] = [];
  /** Called before each step that changes a file. It throws to simulate a failure. */
  beforeStep: (uri: string) => void = () => {};

  /** The size of the disk, in characters. A write past it leaves the part that fits. */
  capacity = Infinity;

  constructor(readonly files = new Map<string, string>()) {}

  /** Makes the step `stepIndex` from now fail, and with `isKill` every later one too. */
  failAtStep(stepIndex: number, { isKill }: { isKill: boolean }) {
    let currentIndex = -1;
    this.beforeStep = () => {
      currentIndex++;
      if (currentIndex === stepIndex || (isKill && currentIndex > stepIndex))
        throw new Error('Simulated failure');
    };
    return { hasFailed: () => currentIndex >= stepIndex };
  }

  /** The same files, as the next launch sees them. */
  restart() {
    return new MemoryFileSystem(new Map(this.files));
  }

  getUsedSize() {
    return [...this.files.values()].reduce((size, content) => size + content.length, 0);
  }

  listUris(prefix: string) {
    return [...this.files.keys()].filter((uri) => uri.startsWith(prefix));
  }

  async readText(uri: string) {
    this.readUris.push(uri);
    return this.getContent(uri);
  }

  async readBytes(uri: string) {
    return new TextEncoder().encode(this.getContent(uri));
  }

  async write(uri: string, content: string | Uint8Array) {
    const text = typeof content === 'string' ? content : new TextDecoder().decode(content);
    this.beforeStep(uri);
    this.files.delete(uri);
    const fittingText = text.slice(0, Math.max(0, this.capacity - this.getUsedSize()));
    this.files.set(uri, fittingText.slice(0, text.length / 2));
    this.beforeStep(uri);
    this.files.set(uri, fittingText);
    if (fittingText !== text) throw new Error('The disk is full');
  }

  async copy(sourceUri: string, targetUri: string) {
    await this.write(targetUri, this.getContent(sourceUri));
  }

  async move(sourceUri: string, targetUri: string) {
    const content = this.getContent(sourceUri);
    this.beforeStep(targetUri);
    this.files.delete(targetUri);
    this.beforeStep(targetUri);
    this.files.set(targetUri, content);
    this.files.delete(sourceUri);
  }

  async remove(uri: string) {
    for (const fileUri of this.selectUris(uri)) {
      this.beforeStep(fileUri);
      this.files.delete(fileUri);
    }
  }

  async makeDirectory() {}

  async list(directoryUri: string) {
    return [
      ...new Set(this.listUris(directoryUri).map((uri) => uri.slice(directoryUri.length).split('/')[0]!)),
    ];
  }

  async getByteCount(uri: string) {
    const uris = this.selectUris(uri);
    return uris.length === 0 ? null : uris.reduce((sum, fileUri) => sum + this.getContent(fileUri).length, 0);
  }

  private selectUris(uri: string) {
    if (uri.endsWith('/')) return this.listUris(uri);
    return this.files.has(uri) ? [uri] : [];
  }

  private getContent(uri: string) {
    const content = this.files.get(uri);
    if (content === undefined) throw new Error('The file is missing');
    return content;
  }
}
