import { isUnfinished, type BatchItem } from './batchQueue';

interface BatchSummary {
  /** Items that are done or failed. */
  finishedCount: number;
  failedCount: number;
  isRunning: boolean;
}

export function summarizeBatch(items: BatchItem[]): BatchSummary {
  const failedCount = items.filter(({ status }) => status === 'failed').length;
  const doneCount = items.filter(({ status }) => status === 'done').length;
  return { finishedCount: doneCount + failedCount, failedCount, isRunning: items.some(isUnfinished) };
}
