import { createStore } from 'zustand';
import { EXTRACTION_ERROR_CODES, getErrorCode, type ExtractionErrorCode } from '@/domain/extractionError';
import type { Batch } from '@/domain/model';
import { MAX_BATCH_FILE_COUNT, type SourceFile } from '@/domain/source';
import {
  extractDocument,
  removeIncomingCopy,
  type ExtractionServices,
} from '@/features/extract/extractDocument';
import { createProgressTracker } from '@/features/extract/progressTracker';
import type { Storage } from '@/storage/storage';

export interface BatchItem {
  /** Also the ID of the extraction, once the item is done. */
  id: string;
  sourceName: string;
  status: 'queued' | 'running' | 'done' | 'failed' | 'cancelled';
  errorCode: ExtractionErrorCode | null;
  /** Held in memory only, so an item of an earlier launch cannot be retried. */
  file?: SourceFile;
  password?: string;
  progress?: { pageNumber: number; pageCount: number };
}

interface BatchState {
  batch: Pick<Batch, 'id' | 'createdAt'> | null;
  items: BatchItem[];
}

export function isUnfinished({ status }: BatchItem): boolean {
  return status === 'queued' || status === 'running';
}

function getBatchState(items: BatchItem[]): Batch['state'] {
  if (items.some(isUnfinished)) return 'running';
  return items.some(({ status }) => status === 'cancelled') ? 'cancelled' : 'finished';
}

/** Extracts files one at a time, whichever screen is open. */
export class BatchQueue {
  readonly state = createStore<BatchState>(() => ({ batch: null, items: [] }));

  private controller = new AbortController();
  private worker: Promise<void> = Promise.resolve();

  constructor(
    private readonly services: ExtractionServices,
    private readonly storage: Storage,
  ) {}

  /** Shows the batch of the previous launch. The items that it did not finish are failed as interrupted. */
  async restore(): Promise<void> {
    const file = await this.storage.batch.read();
    if (!file || this.state.getState().batch) return;
    const savedIds = new Set(this.storage.extractions.list.getState().summaries.map(({ id }) => id));
    const items = file.items.map((item): BatchItem => {
      if (savedIds.has(item.id)) return { ...item, status: 'done', errorCode: null };
      if (item.status === 'running') return { ...item, status: 'failed', errorCode: 'INTERRUPTED' };
      return { ...item, errorCode: EXTRACTION_ERROR_CODES.find((code) => code === item.errorCode) ?? null };
    });
    this.state.setState({ batch: file.batch, items });
  }

  /** Adds `files` to the running batch, or starts a new one. Returns false when they do not fit. */
  addFiles(files: SourceFile[]): boolean {
    const { clock, createId } = this.services;
    const { batch, items } = this.state.getState();
    const isRunning = items.some(isUnfinished);
    const keptItems = isRunning ? items : [];
    if (keptItems.length + files.length > MAX_BATCH_FILE_COUNT) return false;

    if (!isRunning) void this.removeIncomingCopies();
    const newItems = files.map((file): BatchItem => ({
      id: createId(),
      sourceName: file.name,
      status: 'queued',
      errorCode: null,
      file,
    }));
    this.state.setState({
      batch: isRunning ? batch : { id: createId(), createdAt: clock.getNow().toISOString() },
      items: [...keptItems, ...newItems],
    });
    this.startWorker();
    return true;
  }

  retry(id: string, password?: string): void {
    const status = this.state.getState().items.find((item) => item.id === id)?.status;
    if (status !== 'failed' && status !== 'cancelled') return;
    this.updateItem(id, { status: 'queued', errorCode: null, password });
    this.startWorker();
  }

  cancelAll(): void {
    for (const { id, status } of this.state.getState().items) {
      if (status === 'queued') this.updateItem(id, { status: 'cancelled' });
    }
    this.controller.abort();
  }

  /** Cancels the batch and removes its record. Finished extractions stay in History. */
  async clear(): Promise<void> {
    this.cancelAll();
    await this.waitUntilIdle();
    await this.removeIncomingCopies();
    this.state.setState({ batch: null, items: [] });
    await this.storage.batch.remove();
  }

  waitUntilIdle(): Promise<void> {
    return this.worker;
  }

  private startWorker(): void {
    void this.persist();
    this.worker = this.worker.then(async () => {
      for (let item = this.findQueuedItem(); item; item = this.findQueuedItem()) await this.runItem(item);
      await Promise.all([this.persist(), this.storage.extractions.flushIndex()]);
    });
  }

  /** The copies of failed and cancelled items stay for Retry, until their batch is closed or replaced. */
  private async removeIncomingCopies(): Promise<void> {
    const files = this.state.getState().items.flatMap(({ file }) => file ?? []);
    await Promise.all(
      files.map((file) => removeIncomingCopy({ kind: 'file', file }, this.services.fileSystem)),
    );
  }

  private findQueuedItem(): BatchItem | undefined {
    return this.state.getState().items.find(({ status }) => status === 'queued');
  }

  private async runItem({ id, file, password }: BatchItem): Promise<void> {
    if (!file) return this.updateItem(id, { status: 'failed', errorCode: 'INTERRUPTED' });
    this.controller = new AbortController();
    const tracker = createProgressTracker(({ pages, currentIndex }) =>
      this.updateItem(id, { progress: { pageNumber: currentIndex + 1, pageCount: pages.length } }),
    );
    const batchId = this.state.getState().batch?.id ?? null;
    const job = { id, batchId, password, signal: this.controller.signal, onProgress: tracker.report };

    this.updateItem(id, { status: 'running', progress: undefined });
    try {
      await extractDocument({ ...job, source: { kind: 'file', file } }, this.services, this.storage);
      this.updateItem(id, { status: 'done', password: undefined });
    } catch (error) {
      const errorCode = getErrorCode(error);
      this.updateItem(
        id,
        errorCode === 'CANCELLED' ? { status: 'cancelled' } : { status: 'failed', errorCode },
      );
      // A done item needs no write, because `restore` finds it in History.
      await this.persist();
    } finally {
      tracker.stop();
    }
  }

  private updateItem(id: string, change: Partial<BatchItem>): void {
    this.state.setState(({ items }) => ({
      items: items.map((item) => (item.id === id ? { ...item, ...change } : item)),
    }));
  }

  /** A failed write costs only the list of interrupted items, so it does not stop the batch. */
  private async persist(): Promise<void> {
    const { batch, items } = this.state.getState();
    if (!batch) return;
    await this.storage.batch
      .write({
        batch: { ...batch, itemIds: items.map(({ id }) => id), state: getBatchState(items) },
        items: items.map(({ id, sourceName, status, errorCode }) => ({
          id,
          sourceName,
          status: status === 'queued' ? 'running' : status,
          errorCode,
        })),
      })
      .catch(() => {});
  }
}
