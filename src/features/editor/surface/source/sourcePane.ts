import { defaultKeymap, historyKeymap, isolateHistory } from '@codemirror/commands';
import type { Extension, Transaction } from '@codemirror/state';
import { EditorView, keymap, placeholder } from '@codemirror/view';
import type { Pane, PaneHost } from '../pane';
import type { Format, SurfaceLabels } from '../protocol';
import { findRangeIndex, findRanges, type TextRange } from '../textRanges';
import { continueList, getActiveFormats, toggleFormat } from './formatting';
import { matchHighlighting, setMatches } from './matchHighlighting';
import { syntaxHighlighting } from './syntaxHighlighting';

const CURSOR_SCROLL_MARGIN = 24;

export function createSourceExtensions(labels: SurfaceLabels): Extension {
  return [
    EditorView.lineWrapping,
    EditorView.perLineTextDirection.of(true),
    EditorView.scrollMargins.of(() => ({ bottom: CURSOR_SCROLL_MARGIN })),
    EditorView.contentAttributes.of({
      'aria-label': labels.document,
      tabindex: '0',
      autocapitalize: 'sentences',
      autocorrect: 'on',
    }),
    EditorView.clipboardInputFilter.of((text) => text.replace(/\r\n?/g, '\n')),
    placeholder(labels.placeholder),
    keymap.of([
      { key: 'Enter', run: continueList },
      { key: 'Mod-b', run: (view) => toggleFormat(view, 'bold') },
      { key: 'Mod-i', run: (view) => toggleFormat(view, 'italic') },
      ...historyKeymap,
      ...defaultKeymap,
    ]),
    syntaxHighlighting,
    matchHighlighting,
  ];
}

/** Markdown mode: a CodeMirror view of the host's state. */
export class SourcePane implements Pane {
  private readonly view: EditorView;
  private readonly resizeObserver: ResizeObserver;
  private matches: TextRange[] = [];

  constructor(host: PaneHost, container: HTMLElement, scrollOffset: number) {
    this.view = new EditorView({
      state: host.state,
      parent: container,
      scrollTo: scrollOffset > 0 ? EditorView.scrollIntoView(scrollOffset, { y: 'start' }) : undefined,
      dispatchTransactions: (transactions) => transactions.forEach(host.dispatch),
    });
    // The keyboard shrinks the WebView after the tap that placed the cursor.
    this.resizeObserver = new ResizeObserver(() => {
      if (this.view.hasFocus) this.view.dispatch({ scrollIntoView: true });
    });
    this.resizeObserver.observe(container);
  }

  applyTransaction(transaction: Transaction): void {
    this.view.update([transaction]);
  }

  getScrollOffset(): number {
    const { scrollDOM } = this.view;
    if (scrollDOM.scrollTop === 0) return 0;
    const { left, top } = scrollDOM.getBoundingClientRect();
    return this.view.posAtCoords({ x: left, y: top + 1 }, false);
  }

  getActiveFormats(): Format[] {
    return this.view.hasFocus || this.view.state.selection.main.to > 0
      ? getActiveFormats(this.view.state)
      : [];
  }

  toggleFormat(format: Format): void {
    toggleFormat(this.view, format);
    this.view.focus();
  }

  /** Tables are edited as text in this mode, so it offers no table actions. */
  isInTable(): boolean {
    return false;
  }

  editTable(): void {}

  findMatches(pattern: RegExp | null): number {
    this.matches = pattern ? findRanges(this.view.state.doc.toString(), pattern) : [];
    if (!pattern) this.highlightMatches(0);
    return this.matches.length;
  }

  getFirstVisibleMatchIndex(): number {
    return findRangeIndex(this.matches, this.getScrollOffset());
  }

  highlightMatches(currentIndex: number): void {
    this.view.dispatch({ effects: setMatches.of({ ranges: this.matches, currentIndex }) });
  }

  revealMatch(index: number): void {
    const match = this.matches[index];
    if (match) this.view.dispatch({ effects: EditorView.scrollIntoView(match.from, { y: 'center' }) });
  }

  replaceMatches(startIndex: number, endIndex: number, replacement: string): void {
    this.view.dispatch({
      changes: this.matches.slice(startIndex, endIndex).map((match) => ({ ...match, insert: replacement })),
      annotations: isolateHistory.of('full'),
    });
  }

  destroy(): void {
    this.resizeObserver.disconnect();
    this.view.destroy();
  }
}
