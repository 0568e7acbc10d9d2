import { history, isolateHistory, redo, redoDepth, undo, undoDepth } from '@codemirror/commands';
import { EditorState, type Transaction } from '@codemirror/state';
import type { EditorMode } from '@/domain/model';
import type { Pane, PaneHost } from './pane';
import type { SerializedChanges, SurfaceCommand, SurfaceLabels, SurfaceState } from './protocol';
import { RichPane } from './rich/richPane';
import { SourcePane, createSourceExtensions } from './source/sourcePane';
import { createSearchPattern, findRanges } from './textRanges';
import { countWords, getWordCountDelta } from './wordCount';

const UNDO_STEP_COUNT = 100;
const WORD_COUNT_DELAY_MS = 50;
const FOCUS_EVENTS = ['focus', 'blur'];

export interface SurfaceOptions {
  container: HTMLElement;
  markdown: string;
  mode: EditorMode;
  labels: SurfaceLabels;
  onChanges(changes: SerializedChanges): void;
  onStateChange(state: SurfaceState): void;
}

/** Holds the Markdown and its undo history in one CodeMirror state, and shows it through one pane at a time. */
export class SurfaceController implements PaneHost {
  state: EditorState;
  readonly labels: SurfaceLabels;
  private readonly options: SurfaceOptions;
  private readonly wordCountTimer: ReturnType<typeof setTimeout>;
  private mode: EditorMode;
  private pane: Pane;
  private pattern: RegExp | null = null;
  private matchCount = 0;
  private matchIndex = 0;
  private wordCount: number | null = null;
  private publishedJson = '';

  constructor(options: SurfaceOptions) {
    this.options = options;
    this.labels = options.labels;
    this.mode = options.mode;
    this.state = EditorState.create({
      doc: options.markdown,
      extensions: [
        // Without a fixed separator, CodeMirror would rewrite carriage returns on load.
        EditorState.lineSeparator.of('\n'),
        history({ minDepth: UNDO_STEP_COUNT }),
        createSourceExtensions(options.labels),
      ],
    });
    this.pane = this.createPane(0);
    for (const type of FOCUS_EVENTS) options.container.addEventListener(type, this.schedulePublish, true);
    this.publishState();
    this.wordCountTimer = setTimeout(() => {
      this.wordCount = countWords(this.state.doc);
      this.publishState();
    }, WORD_COUNT_DELAY_MS);
  }

  dispatch = (transaction: Transaction): void => {
    this.state = transaction.state;
    // The native copy is updated first, so a fault in a pane cannot lose the edit.
    if (transaction.docChanged) this.options.onChanges(transaction.changes.toJSON());
    if (this.wordCount !== null) this.wordCount += getWordCountDelta(transaction);
    this.pane.applyTransaction(transaction);
    if (transaction.docChanged && this.pattern) {
      this.matchCount = this.pane.findMatches(this.pattern);
      if (this.matchIndex >= this.matchCount) this.matchIndex = 0;
      this.pane.highlightMatches(this.matchIndex);
    }
    this.publishState();
  };

  undo(): void {
    undo(this);
  }

  redo(): void {
    redo(this);
  }

  publishState(): void {
    const state: SurfaceState = {
      hasFocus: this.hasFocus(),
      activeFormats: this.pane.getActiveFormats(),
      isInTable: this.pane.isInTable(),
      canUndo: undoDepth(this.state) > 0,
      canRedo: redoDepth(this.state) > 0,
      matchCount: this.matchCount,
      matchIndex: this.matchIndex,
      wordCount: this.wordCount,
    };
    const json = JSON.stringify(state);
    if (json === this.publishedJson) return;
    this.publishedJson = json;
    this.options.onStateChange(state);
  }

  setMode(mode: EditorMode): void {
    if (mode === this.mode) return;
    const scrollOffset = this.pane.getScrollOffset();
    this.pane.destroy();
    this.mode = mode;
    this.state = this.state.update({ annotations: isolateHistory.of('full') }).state;
    this.pane = this.createPane(scrollOffset);
    this.startSearch();
  }

  setQuery(query: string): void {
    this.pattern = query ? createSearchPattern(query) : null;
    this.startSearch();
  }

  executeCommand(command: SurfaceCommand): void {
    switch (command.type) {
      case 'toggleFormat':
        return this.pane.toggleFormat(command.format);
      case 'editTable':
        return this.pane.editTable(command.action);
      case 'undo':
        return this.undo();
      case 'redo':
        return this.redo();
      case 'stepMatch':
        return this.selectMatch(this.matchIndex + command.step);
      case 'replaceMatch':
        return this.replaceMatch(command.replacement);
      case 'replaceAllMatches':
        return this.pane.replaceMatches(0, this.matchCount, command.replacement);
    }
  }

  destroy(): void {
    clearTimeout(this.wordCountTimer);
    for (const type of FOCUS_EVENTS)
      this.options.container.removeEventListener(type, this.schedulePublish, true);
    this.pane.destroy();
  }

  /** Deferred, because focus events also fire while a pane is being updated or replaced. */
  private schedulePublish = (): void => queueMicrotask(() => this.publishState());

  private hasFocus(): boolean {
    const editable = document.activeElement?.closest('[contenteditable="true"]') ?? null;
    return document.hasFocus() && this.options.container.contains(editable);
  }

  private createPane(scrollOffset: number): Pane {
    const PaneClass = this.mode === 'rich' ? RichPane : SourcePane;
    return new PaneClass(this, this.options.container, scrollOffset);
  }

  private startSearch(): void {
    this.matchCount = this.pane.findMatches(this.pattern);
    this.selectMatch(this.matchCount > 0 ? this.pane.getFirstVisibleMatchIndex() : 0);
  }

  /** Makes the match at `index` current, wrapping around at both ends. */
  private selectMatch(index: number): void {
    this.matchIndex = this.matchCount > 0 ? (index + this.matchCount) % this.matchCount : 0;
    if (this.matchCount > 0) this.pane.revealMatch(this.matchIndex);
    if (this.pattern) this.pane.highlightMatches(this.matchIndex);
    this.publishState();
  }

  private replaceMatch(replacement: string): void {
    if (!this.pattern || this.matchCount === 0) return;
    const index = this.matchIndex;
    this.pane.replaceMatches(index, index + 1, replacement);
    // Matches inside `replacement` are skipped, or the same text would be replaced again and again.
    this.selectMatch(index + findRanges(replacement, this.pattern).length);
  }
}
