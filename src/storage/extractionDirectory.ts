import type { FileSystem } from '@/services/fileSystem';
import {
  parseJsonFile,
  readJsonFile,
  recoverJsonFile,
  removeJsonFile,
  TEMPORARY_SUFFIX,
  writeJsonFile,
} from './atomicFile';
import {
  bodyFileSchema,
  extractionFileSchema,
  FORMAT_VERSION,
  indexFileSchema,
  summarySchema,
  type ExtractionFile,
  type ExtractionSummary,
} from './fileFormats';

const FILE_SUFFIX = '.json';
const STALE_SUFFIX = '.stale';

export interface DirectoryListing {
  summaries: ExtractionSummary[];
  /** Files that are on disk but do not open. They stay until the user deletes them. */
  damagedIds: string[];
  isIndexCurrent: boolean;
}

function selectIds(names: string[], suffix: string): string[] {
  return names.filter((name) => name.endsWith(suffix)).map((name) => name.slice(0, -suffix.length));
}

/** The extraction files and their index on disk. The files are the truth and the index is a cache. */
export class ExtractionDirectory {
  private readonly directoryUri: string;
  private readonly indexUri: string;
  private readonly staleIds = new Set<string>();

  constructor(private readonly fileSystem: FileSystem) {
    this.directoryUri = `${fileSystem.documentDirectory}extractions/`;
    this.indexUri = `${fileSystem.documentDirectory}index.json`;
  }

  /** Lists the extractions. It opens only the files that the index lacks or that are marked stale. */
  async list(): Promise<DirectoryListing> {
    const names = await this.listRecoveredNames();
    for (const id of selectIds(names, STALE_SUFFIX)) this.staleIds.add(id);
    const index = await readJsonFile(this.fileSystem, this.indexUri, indexFileSchema);
    const indexedSummaries = new Map(index?.summaries.map((summary) => [summary.id, summary]));

    const summaries: ExtractionSummary[] = [];
    const damagedIds: string[] = [];
    for (const id of selectIds(names, FILE_SUFFIX)) {
      const indexedSummary = this.staleIds.has(id) ? undefined : indexedSummaries.get(id);
      const summary = indexedSummary ?? (await this.readSummary(id));
      if (summary) summaries.push(summary);
      else damagedIds.push(id);
    }
    const isIndexCurrent =
      this.staleIds.size === 0 &&
      summaries.length === indexedSummaries.size &&
      summaries.every((summary) => indexedSummaries.has(summary.id));
    return { summaries, damagedIds, isIndexCurrent };
  }

  readFile(id: string): Promise<ExtractionFile | null> {
    return readJsonFile(this.fileSystem, this.getUri(id, FILE_SUFFIX), extractionFileSchema);
  }

  /** Safe beside any other operation, but rejects while the file is being replaced. */
  async readMarkdown(id: string): Promise<string> {
    const file = await parseJsonFile(this.fileSystem, this.getUri(id, FILE_SUFFIX), bodyFileSchema);
    return file.extraction.markdown;
  }

  writeFile(file: ExtractionFile): Promise<void> {
    return writeJsonFile(this.fileSystem, this.getUri(file.extraction.id, FILE_SUFFIX), file);
  }

  removeFile(id: string): Promise<void> {
    return removeJsonFile(this.fileSystem, this.getUri(id, FILE_SUFFIX));
  }

  /** Records that the index entry of `id` is about to be outdated, at a cost independent of the index's size. */
  async markStale(id: string): Promise<void> {
    if (this.staleIds.has(id)) return;
    await this.fileSystem.write(this.getUri(id, STALE_SUFFIX), '');
    this.staleIds.add(id);
  }

  async writeIndex(summaries: ExtractionSummary[]): Promise<void> {
    await writeJsonFile(this.fileSystem, this.indexUri, { version: FORMAT_VERSION, summaries });
    for (const id of [...this.staleIds]) {
      this.staleIds.delete(id);
      await this.fileSystem.remove(this.getUri(id, STALE_SUFFIX));
    }
  }

  async removeAll(): Promise<void> {
    this.staleIds.clear();
    await removeJsonFile(this.fileSystem, this.indexUri);
    await this.fileSystem.remove(this.directoryUri);
  }

  private getUri(id: string, suffix: string): string {
    return this.directoryUri + encodeURIComponent(id) + suffix;
  }

  private async readSummary(id: string): Promise<ExtractionSummary | null> {
    const file = await this.readFile(id);
    return file && summarySchema.parse(file.extraction);
  }

  private async listRecoveredNames(): Promise<string[]> {
    const names = await this.fileSystem.list(this.directoryUri);
    const interruptedIds = selectIds(names, FILE_SUFFIX + TEMPORARY_SUFFIX);
    if (interruptedIds.length === 0) return names;
    for (const id of interruptedIds) await recoverJsonFile(this.fileSystem, this.getUri(id, FILE_SUFFIX));
    return this.fileSystem.list(this.directoryUri);
  }
}
