import type { Block, ColumnAlignment, ListBlock, Span, TableBlock } from './blocks';
import { getDisplayWidth } from './displayWidth';
import { parseBlocks } from './parseBlocks';

const COLUMN_GAP = '  ';
/** A longer cell does not widen its column, or one long note would pad every row of the table. */
const MAX_COLUMN_WIDTH = 80;
const WEB_ADDRESS = /^https?:/i;

/** Returns the text of `spans`, with the web address after each link whose text does not show it. */
function formatSpans(spans: Span[]): string {
  let text = '';
  let linkText = '';
  spans.forEach((span, index) => {
    text += span.text;
    if (span.href === null) return;
    linkText += span.text;
    if (spans[index + 1]?.href === span.href) return;
    if (WEB_ADDRESS.test(span.href) && !linkText.includes('://')) text += ` (${span.href})`;
    linkText = '';
  });
  return text;
}

function padCell(text: string, width: number, alignment: ColumnAlignment | null | undefined): string {
  const padding = Math.max(0, width - getDisplayWidth(text));
  const leftPadding = alignment === 'right' ? padding : alignment === 'center' ? padding >> 1 : 0;
  return ' '.repeat(leftPadding) + text + ' '.repeat(padding - leftPadding);
}

function formatTable({ alignments, rows }: TableBlock): string {
  const cellLines = rows.map((row) => row.map((cell) => formatSpans(cell).split('\n')));
  const widths = alignments.map((_, columnIndex) =>
    cellLines
      .flatMap((row) => row[columnIndex] ?? [])
      .map(getDisplayWidth)
      .reduce((maxWidth, width) => (width > MAX_COLUMN_WIDTH ? maxWidth : Math.max(maxWidth, width)), 1),
  );
  const formatRow = (row: string[][]): string =>
    Array.from({ length: Math.max(...row.map((lines) => lines.length)) }, (_, lineIndex) =>
      widths
        .map((width, index) => padCell(row[index]?.[lineIndex] ?? '', width, alignments[index]))
        .join(COLUMN_GAP)
        .trimEnd(),
    ).join('\n');
  const [header = '', ...body] = cellLines.map(formatRow);
  if (header.trim() === '') return body.join('\n');
  return [header, widths.map((width) => '─'.repeat(width)).join(COLUMN_GAP)].concat(body).join('\n');
}

function indentFollowingLines(text: string, width: number): string {
  return text.replace(/\n(?=.)/g, `\n${' '.repeat(width)}`);
}

function formatList({ startNumber, items }: ListBlock): string {
  return items
    .map((blocks, index) => {
      const marker = startNumber === null ? '• ' : `${startNumber + index}. `;
      return marker + indentFollowingLines(blocks.map(formatBlockAsText).join('\n'), marker.length);
    })
    .join('\n');
}

export function formatBlockAsText(block: Block): string {
  switch (block.kind) {
    case 'heading':
    case 'paragraph':
      return formatSpans(block.spans);
    case 'quote':
      return `    ${indentFollowingLines(block.blocks.map(formatBlockAsText).join('\n\n'), 4)}`;
    case 'code':
      return block.text;
    case 'rule':
      return '─'.repeat(24);
    case 'list':
      return formatList(block);
    case 'table':
      return formatTable(block);
  }
}

/** Returns readable text without Markdown markers, with table columns aligned for a monospaced font. */
export function toPlainText(markdown: string): string {
  return parseBlocks(markdown).map(formatBlockAsText).join('\n\n');
}
