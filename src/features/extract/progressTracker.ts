import type { PageProgress } from './pipeline/types';

/** A 1,000-page PDF reports pages much faster than a screen can show them. */
const UPDATE_INTERVAL_MS = 50;

export interface ProgressSnapshot {
  /** One entry per page, null until the page is reported. Empty until the page count is known. */
  pages: (PageProgress | null)[];
  doneCount: number;
  /** The number of done pages while some are unreported. Then the first page that is not done, or the last page. */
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
    const doneCount = pages.filter((page) => page?.state === 'done').length;
    // The engine reads several parts of a PDF at once, so its first unfinished page lags behind the progress.
    const nextIndex = pages.includes(null) ? doneCount : pages.findIndex((page) => page?.state !== 'done');
    onChange({
      pages: [...pages],
      doneCount,
      currentIndex: nextIndex === -1 ? pages.length - 1 : nextIndex,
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
