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

/** Aligns the columns of a table. It works row by row, so that a caller can pause. */
export class TableFormatter {
  private readonly widths: number[];
  private readonly rows: string[][] = [];

  constructor(private readonly alignments: TableBlock['alignments']) {
    this.widths = alignments.map(() => 1);
  }

  addRow(row: Span[][]): void {
    const texts = row.map(formatSpans);
    this.rows.push(texts);
    texts.forEach((text, index) => {
      for (const width of text.split('\n').map(getDisplayWidth)) {
        if (width <= MAX_COLUMN_WIDTH) this.widths[index] = Math.max(this.widths[index] ?? 1, width);
      }
    });
  }

  /** Yields the text of each added row. An empty header row is left out. */
  *formatRows(): Generator<string> {
    const header = this.formatRow(this.rows[0] ?? []);
    const rule = this.widths.map((width) => '─'.repeat(width)).join(COLUMN_GAP);
    if (header.trim() !== '') yield `${header}\n${rule}`;
    for (const texts of this.rows.slice(1)) yield this.formatRow(texts);
  }

  private formatRow(texts: string[]): string {
    const cellLines = texts.map((text) => text.split('\n'));
    return Array.from({ length: Math.max(...cellLines.map((lines) => lines.length)) }, (_, lineIndex) =>
      this.widths
        .map((width, index) => padCell(cellLines[index]?.[lineIndex] ?? '', width, this.alignments[index]))
        .join(COLUMN_GAP)
        .trimEnd(),
    ).join('\n');
  }
}

function formatTable({ alignments, rows }: TableBlock): string {
  const formatter = new TableFormatter(alignments);
  for (const row of rows) formatter.addRow(row);
  return Array.from(formatter.formatRows()).join('\n');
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
