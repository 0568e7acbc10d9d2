import { isolateHistory } from '@codemirror/commands';
import { Annotation, type Transaction } from '@codemirror/state';
import type { ChainedCommands, Editor } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Selection } from '@tiptap/pm/state';
import { isInTable, selectedRect } from '@tiptap/pm/tables';
import type { Pane, PaneHost } from '../pane';
import type { Format, TableAction } from '../protocol';
import type { TextChange } from '../textRanges';
import { createEditor, showMatches } from './createEditor';
import { RichDocument, type RichMatch } from './richDocument';
import { SectionBar } from './sectionBar';
import { convertLocation } from './sourceMap';
import { editWholeTable, keepsTablesJoinable } from './splitTable';

type Command = (chain: ChainedCommands, editor: Editor) => ChainedCommands;

const FORMAT_COMMANDS: Record<Format, Command> = {
  bold: (chain) => chain.toggleBold(),
  italic: (chain) => chain.toggleItalic(),
  heading: (chain, editor) =>
    editor.isActive('heading') ? chain.setParagraph() : chain.setHeading({ level: 2 }),
  bulletList: (chain) => chain.toggleBulletList(),
  orderedList: (chain) => chain.toggleOrderedList(),
};

const TABLE_COMMANDS: Record<TableAction, Command> = {
  addRow: (chain) => chain.addRowAfter(),
  deleteRow: (chain) => chain.deleteRow(),
  addColumn: (chain) => chain.addColumnAfter(),
  deleteColumn: (chain) => chain.deleteColumn(),
  deleteTable: (chain) => chain.deleteTable(),
};

/** Marks a transaction that the editor already shows. */
const sectionEdit = Annotation.define<boolean>();

/** Rich text mode: a Tiptap editor on one section at a time, which writes each edit through to the Markdown. */
export class RichPane implements Pane {
  private readonly host: PaneHost;
  private readonly scroller = Object.assign(document.createElement('div'), { className: 'rich-scroller' });
  private readonly sectionBar: SectionBar;
  private readonly editor: Editor;
  private readonly richDocument: RichDocument;
  private readonly resizeObserver: ResizeObserver;
  private sectionIndex: number;
  private matches: RichMatch[] = [];
  private currentMatchIndex = 0;
  private isLoading = false;
  private isRunningCommand = false;

  constructor(host: PaneHost, container: HTMLElement, scrollOffset: number) {
    this.host = host;
    this.sectionBar = new SectionBar(host.labels, (sectionIndex) => this.openSection(sectionIndex));
    container.append(this.sectionBar.element, this.scroller);
    this.editor = createEditor(
      host,
      this.scroller,
      (oldDoc, newDoc) =>
        this.isLoading ||
        keepsTablesJoinable(oldDoc, newDoc, this.richDocument.getContinuation(this.sectionIndex)),
    );
    this.scroller.append(this.sectionBar.continueButton);
    this.richDocument = new RichDocument(this.editor.schema, host.state.doc);
    this.sectionIndex = this.richDocument.findSectionIndex(scrollOffset);
    this.loadSection();
    if (scrollOffset > 0) this.scrollToOffset(scrollOffset);

    this.editor.on('transaction', ({ transaction, appendedTransactions }) => {
      if (this.isLoading) return;
      if ([transaction, ...appendedTransactions].some(({ docChanged }) => docChanged)) this.writeEdit();
      host.publishState();
    });
    // The keyboard shrinks the WebView after the tap that placed the cursor.
    this.resizeObserver = new ResizeObserver(
      () => this.editor.isFocused && this.editor.commands.scrollIntoView(),
    );
    this.resizeObserver.observe(container);
  }

  applyTransaction(transaction: Transaction): void {
    if (!transaction.docChanged) return;
    if (transaction.annotation(sectionEdit)) {
      this.richDocument.applySectionEdit(this.sectionIndex, transaction.newDoc);
      return;
    }
    const { from, to } = this.richDocument.getSection(this.sectionIndex);
    let changeOffset = transaction.newDoc.length;
    transaction.changes.iterChangedRanges(
      (_from, _to, newFrom) => (changeOffset = Math.min(changeOffset, newFrom)),
    );
    const staysInSection = Boolean(transaction.changes.touchesRange(from, to));
    this.richDocument.reset(transaction.newDoc);
    const sectionStart = transaction.changes.mapPos(from);
    this.sectionIndex = this.richDocument.findSectionIndex(
      staysInSection ? Math.max(sectionStart, changeOffset) : changeOffset,
    );

    const oldDoc = this.editor.state.doc;
    this.loadSection();
    if (!transaction.isUserEvent('undo') && !transaction.isUserEvent('redo')) return;
    if (staysInSection) this.selectChange(oldDoc);
    else this.scrollToOffset(changeOffset);
  }

  getScrollOffset(): number {
    const map = this.richDocument.getMap(this.sectionIndex);
    const offset =
      this.richDocument.getBaseOffset(this.sectionIndex) +
      convertLocation(map, this.getTopPosition(), 'position');
    return Math.max(offset, this.richDocument.getSection(this.sectionIndex).from);
  }

  getActiveFormats(): Format[] {
    if (!this.editor.isFocused && this.editor.state.selection.to <= 1) return [];
    return (Object.keys(FORMAT_COMMANDS) as Format[]).filter((format) => this.editor.isActive(format));
  }

  toggleFormat(format: Format): void {
    this.runCommand(FORMAT_COMMANDS[format]);
  }

  isInTable(): boolean {
    return isInTable(this.editor.state);
  }

  editTable(action: TableAction): void {
    if (!this.isInTable()) return;
    const rowOffset = this.findSplitTableOffset();
    if (rowOffset === null || action === 'addRow' || action === 'deleteRow') {
      this.runCommand(TABLE_COMMANDS[action]);
    } else {
      this.dispatchChanges(
        editWholeTable(this.host.state.doc, rowOffset, selectedRect(this.editor.state).left, action),
      );
    }
  }

  findMatches(pattern: RegExp | null): number {
    const hadMatches = this.matches.length > 0;
    this.matches = pattern ? this.richDocument.findMatches(pattern) : [];
    if (!pattern && hadMatches) this.highlightMatches(0);
    return this.matches.length;
  }

  getFirstVisibleMatchIndex(): number {
    const topPosition = this.getTopPosition();
    const index = this.matches.findIndex(
      ({ sectionIndex, to }) =>
        sectionIndex > this.sectionIndex || (sectionIndex === this.sectionIndex && to > topPosition),
    );
    return index < 0 ? this.matches.length : index;
  }

  highlightMatches(currentIndex: number): void {
    this.currentMatchIndex = currentIndex;
    const sectionMatches = this.matches.filter((match) => match.sectionIndex === this.sectionIndex);
    showMatches(this.editor.view, sectionMatches, this.matches[currentIndex]);
  }

  revealMatch(index: number): void {
    const match = this.matches[index];
    if (!match) return;
    if (match.sectionIndex !== this.sectionIndex) this.openSection(match.sectionIndex);
    this.highlightMatches(index);
    this.scroller.querySelector('.current-match')?.scrollIntoView({ block: 'center', inline: 'nearest' });
  }

  replaceMatches(startIndex: number, endIndex: number, replacement: string): void {
    this.dispatchChanges(
      this.richDocument.replaceMatches(this.matches.slice(startIndex, endIndex), replacement),
    );
  }

  destroy(): void {
    this.resizeObserver.disconnect();
    this.editor.destroy();
    this.sectionBar.element.remove();
    this.scroller.remove();
  }

  private openSection(sectionIndex: number): void {
    this.sectionIndex = sectionIndex;
    this.loadSection();
    this.scroller.scrollTop = 0;
    this.highlightMatches(this.currentMatchIndex);
  }

  private loadSection(): void {
    const { doc } = this.richDocument.getMap(this.sectionIndex);
    const { tr, schema, selection } = this.editor.state;
    tr.replaceWith(0, tr.doc.content.size, doc.content);
    // Without a paragraph after a final table, code block or rule, a tap could not put the cursor there.
    const endsInClosedBlock = /^(table|codeBlock|horizontalRule)$/.test(doc.lastChild?.type.name ?? '');
    if (endsInClosedBlock && !this.richDocument.getContinuation(this.sectionIndex).endsInTable) {
      tr.insert(tr.doc.content.size, schema.node('paragraph'));
    }
    tr.setSelection(Selection.near(tr.doc.resolve(Math.min(selection.from, tr.doc.content.size))));
    this.isLoading = true;
    this.editor.view.dispatch(tr);
    this.isLoading = false;
    this.sectionBar.update(this.richDocument.sections, this.sectionIndex);
  }

  private writeEdit(): void {
    const change = this.richDocument.writeSection(this.sectionIndex, this.editor.state.doc);
    if (change.from === change.to && change.insert === '') return;
    const isolation = this.isRunningCommand ? [isolateHistory.of('full')] : [];
    const annotations = [sectionEdit.of(true), ...isolation];
    this.host.dispatch(this.host.state.update({ changes: change, annotations }));
  }

  private dispatchChanges(changes: TextChange[]): void {
    this.host.dispatch(this.host.state.update({ changes, annotations: isolateHistory.of('full') }));
  }

  private runCommand(command: Command): void {
    this.isRunningCommand = true;
    this.editor.view.focus();
    command(this.editor.chain(), this.editor).scrollIntoView().run();
    this.isRunningCommand = false;
  }

  /** Returns the offset of a row of the table at the cursor, if that table continues in another section. */
  private findSplitTableOffset(): number | null {
    const { startsInTable, endsInTable } = this.richDocument.getContinuation(this.sectionIndex);
    const { from, to } = this.richDocument.getSection(this.sectionIndex);
    const { selection, doc } = this.editor.state;
    const blockIndex = selection.$from.index(0);
    if (startsInTable && blockIndex === 0) return from - 1;
    return endsInTable && blockIndex === doc.childCount - 1 ? to : null;
  }

  /** Puts the cursor at the end of the part of the document that differs from `oldDoc`. */
  private selectChange(oldDoc: Node): void {
    const { tr, doc } = this.editor.state;
    const start = oldDoc.content.findDiffStart(doc.content);
    const end = oldDoc.content.findDiffEnd(doc.content);
    if (start === null || end === null) return;
    const position = Math.min(end.b + Math.max(0, start - Math.min(end.a, end.b)), doc.content.size);
    this.editor.view.dispatch(tr.setSelection(Selection.near(doc.resolve(position), -1)));
    const { top, bottom } = this.editor.view.coordsAtPos(this.editor.state.selection.head);
    const viewport = this.scroller.getBoundingClientRect();
    if (top < viewport.top || bottom > viewport.bottom)
      this.scroller.scrollTop += top - viewport.top - viewport.height / 2;
  }

  private getTopPosition(): number {
    if (this.scroller.scrollTop === 0) return 0;
    const { left, top, width } = this.scroller.getBoundingClientRect();
    return this.editor.view.posAtCoords({ left: left + width / 2, top: top + 1 })?.pos ?? 0;
  }

  private scrollToOffset(offset: number): void {
    const map = this.richDocument.getMap(this.sectionIndex);
    const position = convertLocation(
      map,
      offset - this.richDocument.getBaseOffset(this.sectionIndex),
      'offset',
    );
    const { head } = Selection.near(this.editor.state.doc.resolve(position));
    this.scroller.scrollTop +=
      this.editor.view.coordsAtPos(head).top - this.scroller.getBoundingClientRect().top;
  }
}
