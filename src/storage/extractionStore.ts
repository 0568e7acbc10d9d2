import { createStore } from 'zustand';
import { findTables } from '@/domain/markdown/tables';
import type { ExportRecord, Extraction, PageResult, Table } from '@/domain/model';
import type { Clock } from '@/services/clock';
import type { FileSystem } from '@/services/fileSystem';
import { ExtractionDirectory } from './extractionDirectory';
import { FORMAT_VERSION, summarySchema, type ExtractionFile, type ExtractionSummary } from './fileFormats';
import type { OriginalStore } from './originalStore';
import { createSerialQueue } from './serialQueue';

export interface ExtractionList {
  /** Newest first. */
  summaries: ExtractionSummary[];
  damagedIds: string[];
}

function deriveTables({ id, markdown }: Extraction): Table[] {
  return findTables(markdown).map((rows, index) => ({ extractionId: id, index, rows }));
}

function sortNewestFirst(summaries: ExtractionSummary[]): ExtractionSummary[] {
  return [...summaries].sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

/** The finished extractions. Operations run one at a time, in the order of the calls. */
export class ExtractionStore {
  readonly list = createStore<ExtractionList>(() => ({ summaries: [], damagedIds: [] }));

  private readonly directory: ExtractionDirectory;
  private readonly enqueue = createSerialQueue();
  private readonly changeListeners = new Set<(id: string) => void>();
  private isIndexCurrent = true;
  /** The file that was last read or written, so that the screens of an open document do not read it again. */
  private cachedFile: ExtractionFile | null = null;

  constructor(
    fileSystem: FileSystem,
    private readonly originals: OriginalStore,
    private readonly clock: Clock,
  ) {
    this.directory = new ExtractionDirectory(fileSystem);
  }

  async load(): Promise<void> {
    const { summaries, damagedIds, isIndexCurrent } = await this.directory.list();
    this.list.setState({ summaries: sortNewestFirst(summaries), damagedIds });
    this.isIndexCurrent = isIndexCurrent;
    await this.flushIndex();
  }

  /** Returns null when the file of `id` is missing or damaged. */
  read(id: string): Promise<ExtractionFile | null> {
    return this.enqueue(() => this.readCurrent(id));
  }

  /**
   * Returns an empty string when the file of `id` is missing or damaged. It waits for the earlier operations but
   * delays no later one, so that several files can be read at once.
   */
  async readMarkdown(id: string): Promise<string> {
    await this.enqueue(async () => {});
    return this.directory
      .readMarkdown(id)
      .catch(async () => (await this.read(id))?.extraction.markdown ?? '');
  }

  add(extraction: Extraction, pages: PageResult[]): Promise<void> {
    return this.enqueue(async () => {
      const tables = deriveTables(extraction);
      await this.directory.writeFile({
        version: FORMAT_VERSION,
        extraction,
        pages,
        tables,
        exportRecords: [],
      });
      this.setSummaries(
        sortNewestFirst([summarySchema.parse(extraction), ...this.list.getState().summaries]),
      );
    });
  }

  saveEdit(id: string, edit: Pick<Extraction, 'title' | 'markdown'>): Promise<void> {
    return this.update(id, (file) => {
      const extraction = { ...file.extraction, ...edit, updatedAt: this.clock.getNow().toISOString() };
      const isBodyChanged = edit.markdown !== file.extraction.markdown;
      return { ...file, extraction, tables: isBodyChanged ? deriveTables(extraction) : file.tables };
    });
  }

  addExportRecord(record: ExportRecord): Promise<void> {
    return this.update(record.extractionId, (file) => ({
      ...file,
      extraction: { ...file.extraction, lastExportFormat: record.format },
      exportRecords: [...file.exportRecords, record],
    }));
  }

  /** Removes the extraction with its pages, tables, export records and original. */
  async remove(id: string): Promise<void> {
    await this.enqueue(async () => {
      this.cachedFile = null;
      await this.directory.removeFile(id);
      const { summaries, damagedIds } = this.list.getState();
      this.list.setState({ damagedIds: damagedIds.filter((damagedId) => damagedId !== id) });
      this.setSummaries(summaries.filter((summary) => summary.id !== id));
      this.notifyChange(id);
    });
    // The original goes first, since a full disk needs its space for the new index.
    await this.originals.remove(id).finally(() => this.flushIndex());
  }

  removeAll(): Promise<void> {
    return this.enqueue(async () => {
      this.cachedFile = null;
      await this.originals.removeAll();
      await this.directory.removeAll();
      for (const { id } of this.list.getState().summaries) this.notifyChange(id);
      this.list.setState({ summaries: [], damagedIds: [] });
    });
  }

  /** Writes the index if it is outdated. It never rejects, because the next `load` repairs the index. */
  flushIndex(): Promise<void> {
    return this.enqueue(async () => {
      if (this.isIndexCurrent) return;
      await this.directory.writeIndex(this.list.getState().summaries);
      this.isIndexCurrent = true;
    }).catch(() => {});
  }

  /** Calls `listener` after an extraction is updated or removed. Returns the function that unsubscribes. */
  subscribeToChanges(listener: (id: string) => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  private async readCurrent(id: string): Promise<ExtractionFile | null> {
    if (this.cachedFile?.extraction.id !== id) this.cachedFile = await this.directory.readFile(id);
    return this.cachedFile;
  }

  private update(id: string, change: (file: ExtractionFile) => ExtractionFile): Promise<void> {
    return this.enqueue(async () => {
      const oldFile = await this.readCurrent(id);
      if (!oldFile) throw new Error('The extraction file to update is missing or damaged');
      const newFile = change(oldFile);
      const summary = summarySchema.parse(newFile.extraction);
      const isSummaryChanged =
        JSON.stringify(summary) !== JSON.stringify(summarySchema.parse(oldFile.extraction));

      if (isSummaryChanged) await this.directory.markStale(id);
      await this.directory.writeFile(newFile);
      this.cachedFile = newFile;
      if (isSummaryChanged) {
        this.setSummaries(this.list.getState().summaries.map((other) => (other.id === id ? summary : other)));
      }
      this.notifyChange(id);
    });
  }

  private setSummaries(summaries: ExtractionSummary[]): void {
    this.isIndexCurrent = false;
    this.list.setState({ summaries });
  }

  private notifyChange(id: string): void {
    for (const listener of this.changeListeners) listener(id);
  }
}
