import type { PageProgress } from './pipeline/types';

/** A 1,000-page PDF reports pages much faster than a screen can show them. */
const UPDATE_INTERVAL_MS = 50;

export interface ProgressSnapshot {
  /** One entry per page, null until the page is reported. Empty until the page count is known. */
  pages: (PageProgress | null)[];
  doneCount: number;
  /** The first page that is not done, or the last page. */
  currentIndex: number;
}

export const EMPTY_PROGRESS: ProgressSnapshot = { pages: [], doneCount: 0, currentIndex: 0 };

interface ProgressTracker {
  report(progress: PageProgress): void;
  stop(): void;
}

/** Collects page events and calls `onChange` at most once per `UPDATE_INTERVAL_MS`. */
export function createProgressTracker(onChange: (snapshot: ProgressSnapshot) => void): ProgressTracker {
  let pages: ProgressSnapshot['pages'] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishSnapshot(): void {
    timer = undefined;
    const unfinishedIndex = pages.findIndex((page) => page?.state !== 'done');
    onChange({
      pages: [...pages],
      doneCount: pages.filter((page) => page?.state === 'done').length,
      currentIndex: unfinishedIndex === -1 ? pages.length - 1 : unfinishedIndex,
    });
  }

  return {
    report(progress) {
      if (pages.length !== progress.pageCount) pages = new Array(progress.pageCount).fill(null);
      pages[progress.pageIndex] = progress;
      timer ??= setTimeout(publishSnapshot, UPDATE_INTERVAL_MS);
    },
    stop: () => clearTimeout(timer),
  };
}
