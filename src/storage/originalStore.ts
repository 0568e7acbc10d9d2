import type { FileSystem } from '@/services/fileSystem';

const PDF_NAME = 'document.pdf';

export type Original = { kind: 'pdf'; uri: string } | { kind: 'images'; uris: string[] };

function getImageName(pageIndex: number): string {
  return `page-${pageIndex + 1}.jpg`;
}

/** The PDF or page images that each extraction was read from, exactly as they were read. */
export class OriginalStore {
  private readonly rootUri: string;

  constructor(private readonly fileSystem: FileSystem) {
    this.rootUri = `${fileSystem.documentDirectory}originals/`;
  }

  /** Moves the files of `original` into the store. A failure keeps nothing. */
  async keep(id: string, original: Original): Promise<void> {
    const files =
      original.kind === 'pdf'
        ? [{ uri: original.uri, name: PDF_NAME }]
        : original.uris.map((uri, pageIndex) => ({ uri, name: getImageName(pageIndex) }));
    try {
      // The first page moves last, so its presence means that the set is complete.
      for (const { uri, name } of files.reverse())
        await this.fileSystem.move(uri, this.getDirectory(id) + name);
    } catch (error) {
      await this.remove(id);
      throw error;
    }
  }

  async find(id: string): Promise<Original | null> {
    const directory = this.getDirectory(id);
    const names = await this.fileSystem.list(directory);
    if (names.includes(PDF_NAME)) return { kind: 'pdf', uri: directory + PDF_NAME };
    if (!names.includes(getImageName(0))) return null;
    return { kind: 'images', uris: names.map((_, pageIndex) => directory + getImageName(pageIndex)) };
  }

  async has(id: string): Promise<boolean> {
    return (await this.find(id)) !== null;
  }

  async getByteCount(): Promise<number> {
    return (await this.fileSystem.getByteCount(this.rootUri)) ?? 0;
  }

  remove(id: string): Promise<void> {
    return this.fileSystem.remove(this.getDirectory(id));
  }

  removeAll(): Promise<void> {
    return this.fileSystem.remove(this.rootUri);
  }

  /** Removes what an interrupted extraction or deletion left: the originals whose ID is not in `extractionIds`. */
  async removeOrphans(extractionIds: ReadonlySet<string>): Promise<void> {
    for (const id of await this.fileSystem.list(this.rootUri)) {
      if (!extractionIds.has(id)) await this.remove(id);
    }
  }

  private getDirectory(id: string): string {
    return `${this.rootUri}${encodeURIComponent(id)}/`;
  }
}
