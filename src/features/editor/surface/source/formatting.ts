import { isolateHistory } from '@codemirror/commands';
import { type EditorState, type Line, type StateCommand, type TransactionSpec } from '@codemirror/state';
import type { Format } from '../protocol';
import { findRangeIndex, type TextChange, type TextRange } from '../textRanges';
import { findWindowStart, parseWindow, type SyntaxWindow } from './syntaxWindow';

type CommandTarget = Parameters<StateCommand>[0];
type InlineFormat = 'bold' | 'italic';
type LineFormat = Exclude<Format, InlineFormat>;

const INLINE_SYNTAX = {
  bold: { delimiter: '**', nodeName: 'StrongEmphasis' },
  italic: { delimiter: '*', nodeName: 'Emphasis' },
};
const LINE_PREFIX = /^([ \t>]*)(?:(#{1,6}(?: +|$))|([-+*] +)|(\d{1,9}[.)] +))?/;

interface LinePrefix {
  /** Indentation and block quote markers. */
  indent: string;
  marker: string;
  format: LineFormat | null;
}

function parseLinePrefix(line: Line): LinePrefix {
  const [, indent = '', heading, bullet, number] = LINE_PREFIX.exec(line.text) ?? [];
  if (heading) return { indent, marker: heading, format: 'heading' };
  if (bullet) return { indent, marker: bullet, format: 'bulletList' };
  if (number) return { indent, marker: number, format: 'orderedList' };
  return { indent, marker: '', format: null };
}

/** Returns the ranges of `format` in and around the selection, delimiters included. */
function listEmphasis({ tree, baseOffset }: SyntaxWindow, format: InlineFormat): TextRange[] {
  const ranges: TextRange[] = [];
  tree.iterate({
    enter({ name, from, to }) {
      if (name === INLINE_SYNTAX[format].nodeName)
        ranges.push({ from: baseOffset + from, to: baseOffset + to });
    },
  });
  return ranges;
}

/** Returns those of the sorted `ranges` that share text with `span`, or that have an empty `span` inside. */
function findOverlaps(ranges: TextRange[], span: TextRange): TextRange[] {
  return ranges
    .slice(findRangeIndex(ranges, span.from), findRangeIndex(ranges, span.to) + 1)
    .filter((range) => range.from < span.to);
}

function isEnclosed(ranges: TextRange[], span: TextRange): boolean {
  return findOverlaps(ranges, span).some((range) => range.from <= span.from && span.to <= range.to);
}

function parseSelection({ doc, selection }: EditorState, endOffset: number): SyntaxWindow {
  return parseWindow(doc, findWindowStart(doc, selection.main.from), endOffset, null);
}

function getSelectedLines({ doc, selection }: EditorState): Line[] {
  const { from, to } = selection.main;
  const firstNumber = doc.lineAt(from).number;
  const lastNumber = doc.lineAt(Math.max(from, to - 1)).number;
  return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) => doc.line(firstNumber + index));
}

/** Returns the selected text of each line, without its prefix and outer whitespace, where emphasis is invalid. */
function getSelectedSpans(state: EditorState): TextRange[] {
  const { main } = state.selection;
  const selected = main.empty ? (state.wordAt(main.head) ?? main) : main;
  return getSelectedLines(state).flatMap((line) => {
    const { indent, marker } = parseLinePrefix(line);
    const from = Math.max(selected.from, line.from + indent.length + marker.length);
    const text = state.sliceDoc(from, Math.max(from, Math.min(selected.to, line.to)));
    const to = from + text.replace(/\\$/, '').trimEnd().length;
    const trimmedFrom = from + text.length - text.trimStart().length;
    return trimmedFrom < to ? [{ from: trimmedFrom, to }] : [];
  });
}

/** Where no text is selected, inserts a pair of delimiters around the cursor or removes an empty pair. */
function toggleEmptyPair(state: EditorState, delimiter: string): TransactionSpec {
  const { head } = state.selection.main;
  const pair = { from: Math.max(0, head - delimiter.length), to: head + delimiter.length };
  if (state.sliceDoc(pair.from, pair.to) === delimiter.repeat(2)) return { changes: pair };
  return { changes: { from: head, insert: delimiter.repeat(2) }, selection: { anchor: pair.to } };
}

function toggleInlineFormat(state: EditorState, format: InlineFormat): TransactionSpec {
  const { delimiter } = INLINE_SYNTAX[format];
  const { main } = state.selection;
  const emphasis = listEmphasis(parseSelection(state, main.to), format);
  const spans = main.empty && isEnclosed(emphasis, main) ? [main] : getSelectedSpans(state);
  if (spans.length === 0) return toggleEmptyPair(state, delimiter);

  const plainSpans = spans.filter((span) => !isEnclosed(emphasis, span));
  // With plain text selected, the emphasis that it overlaps merges into the new one.
  const removedRanges = new Set(
    (plainSpans.length > 0 ? plainSpans : spans).flatMap((span) => findOverlaps(emphasis, span)),
  );
  const removals = [...removedRanges].flatMap(({ from, to }) => [
    { from, to: from + delimiter.length },
    { from: to - delimiter.length, to },
  ]);
  const insertions = plainSpans.flatMap((span) => {
    const edges = [span, ...findOverlaps(emphasis, span)].flatMap(({ from, to }) => [from, to]);
    return [Math.min(...edges), Math.max(...edges)].map((from) => ({ from, insert: delimiter }));
  });
  const changes = state.changes([...removals, ...insertions]);
  // A cursor at either end of the word stays inside the delimiters.
  return { changes, selection: state.selection.map(changes, main.head === spans[0]?.from ? 1 : -1) };
}

function toggleLineFormat(state: EditorState, format: LineFormat): TransactionSpec {
  const selectedLines = getSelectedLines(state);
  const lines = selectedLines.length > 1 ? selectedLines.filter((line) => line.text.trim()) : selectedLines;
  const isActive = lines.every((line) => parseLinePrefix(line).format === format);
  const changes = state.changes(
    lines.map((line, index): TextChange => {
      const { indent, marker } = parseLinePrefix(line);
      const newMarker = { heading: '## ', bulletList: '- ', orderedList: `${index + 1}. ` }[format];
      const from = line.from + indent.length;
      return { from, to: from + marker.length, insert: isActive ? '' : newMarker };
    }),
  );
  return { changes, selection: state.selection.map(changes, 1) };
}

export function getActiveFormats(state: EditorState): Format[] {
  const { main } = state.selection;
  const syntax = parseSelection(state, main.from);
  const lineFormat = parseLinePrefix(state.doc.lineAt(main.from)).format;
  const inlineFormats = (['bold', 'italic'] as const).filter((format) =>
    isEnclosed(listEmphasis(syntax, format), main),
  );
  return lineFormat ? [...inlineFormats, lineFormat] : inlineFormats;
}

export function toggleFormat({ state, dispatch }: CommandTarget, format: Format): boolean {
  const isInline = format === 'bold' || format === 'italic';
  const spec = isInline ? toggleInlineFormat(state, format) : toggleLineFormat(state, format);
  dispatch(state.update(spec, { annotations: isolateHistory.of('full'), scrollIntoView: true }));
  return true;
}

/** Starts the next list item on Enter, or ends the list if the current item is empty. */
export function continueList({ state, dispatch }: CommandTarget): boolean {
  const { main } = state.selection;
  const line = state.doc.lineAt(main.from);
  const { indent, marker, format } = parseLinePrefix(line);
  const contentOffset = line.from + indent.length + marker.length;
  if (format === null || format === 'heading' || main.from < contentOffset) return false;
  const nextMarker = marker.replace(/\d+/, (number) => String(Number(number) + 1));
  const spec =
    contentOffset === line.to
      ? { changes: { from: line.from, to: line.to, insert: '\n' }, selection: { anchor: line.from + 1 } }
      : state.replaceSelection(`\n${indent}${nextMarker}`);
  dispatch(state.update(spec, { userEvent: 'input', scrollIntoView: true }));
  return true;
}
