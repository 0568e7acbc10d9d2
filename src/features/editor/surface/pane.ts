import type { EditorState, Transaction } from '@codemirror/state';
import type { Format, SurfaceLabels, TableAction } from './protocol';

/** The owner of the Markdown text and its undo history, which both panes share. */
export interface PaneHost {
  readonly state: EditorState;
  readonly labels: SurfaceLabels;
  dispatch(transaction: Transaction): void;
  undo(): void;
  redo(): void;
  /** Reports that the selection or its formats may have changed without a transaction. */
  publishState(): void;
}

/** The view of one editing mode. Matches are addressed by their index in the last `findMatches` result. */
export interface Pane {
  /** Shows a transaction that the host has applied, whichever side started it. */
  applyTransaction(transaction: Transaction): void;
  /** Returns the offset in the Markdown of the topmost visible text. */
  getScrollOffset(): number;
  getActiveFormats(): Format[];
  toggleFormat(format: Format): void;
  isInTable(): boolean;
  editTable(action: TableAction): void;
  /** Returns the number of matches of `pattern`. Null clears the search. */
  findMatches(pattern: RegExp | null): number;
  /** Returns the index of the first match at or below the topmost visible text, or the match count. */
  getFirstVisibleMatchIndex(): number;
  highlightMatches(currentIndex: number): void;
  revealMatch(index: number): void;
  /** Replaces the matches from `startIndex` up to, but not including, `endIndex` in one undo step. */
  replaceMatches(startIndex: number, endIndex: number, replacement: string): void;
  destroy(): void;
}
