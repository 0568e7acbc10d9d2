import { getSpansText, type Span, type TableBlock } from '@/domain/markdown/blocks';
import { getDisplayWidth } from '@/domain/markdown/displayWidth';
import { CELL_PADDING, TABLE_FONT_SIZE } from './pageStyle';
import type { Progress } from './progress';

const MIN_FONT_SIZE = 7;
/** In em. A longer word, such as an address, wraps instead of widening its column. */
const MAX_WORD_WIDTH = 12;
/** In em. Above the mean of proportional fonts, so that bold text and digits fit too. */
const ESTIMATED_CHARACTER_WIDTH = 0.6;

/** In em: the widest word, and the widest line without wrapping. */
export interface WidthRange {
  min: number;
  max: number;
}

export interface TableColumn {
  index: number;
  width: number;
}

/** The columns of a table that fit across one page. */
export interface TablePart {
  columns: TableColumn[];
  fontSize: number;
}

type CellMeasurer = (spans: Span[]) => WidthRange;
type ColumnRange = WidthRange & { index: number };

/** For formats whose fonts the system chooses. One extra character allows for short words of wide letters. */
export function estimateCellWidth(spans: Span[]): WidthRange {
  const text = getSpansText(spans);
  const measureWidest = (parts: string[]): number =>
    parts.reduce((width, part) => Math.max(width, getDisplayWidth(part) + 1), 0) * ESTIMATED_CHARACTER_WIDTH;
  return { min: measureWidest(text.split(/[ \n]/)), max: measureWidest(text.split('\n')) };
}

/** Markdown requires a header row, so a table without one has a row of empty cells, which is not drawn. */
export function splitHeader({ rows }: TableBlock): { header: Span[][] | null; body: Span[][][] } {
  const [header = []] = rows;
  const isDrawn = rows.length === 1 || header.some((cell) => cell.length > 0);
  return { header: isDrawn ? header : null, body: rows.slice(1) };
}

function sumWidths(ranges: WidthRange[], bound: keyof WidthRange): number {
  return ranges.reduce((sum, range) => sum + range[bound], 0);
}

function splitColumns(ranges: ColumnRange[], availableWidth: number): ColumnRange[][] {
  const groups: ColumnRange[][] = [];
  for (const range of ranges) {
    const group = groups[groups.length - 1];
    if (group && (sumWidths(group, 'min') + range.min) * MIN_FONT_SIZE <= availableWidth) group.push(range);
    else groups.push([range]);
  }
  return groups;
}

/** Gives each column its widest word, then widens the columns in equal steps until their text is unwrapped. */
function fitColumns(ranges: ColumnRange[], availableWidth: number, fontSize: number): TablePart {
  let spareWidth = availableWidth / fontSize - sumWidths(ranges, 'min');
  const byDeficit = [...ranges].sort((first, second) => first.max - first.min - (second.max - second.min));
  const columns = byDeficit.map(({ index, min, max }, rank) => {
    const addedWidth = Math.min(max - min, spareWidth / (ranges.length - rank));
    spareWidth -= addedWidth;
    return { index, width: min + addedWidth };
  });
  const scale = availableWidth / (availableWidth / fontSize - spareWidth);
  columns.sort((first, second) => first.index - second.index);
  return { fontSize, columns: columns.map(({ index, width }) => ({ index, width: width * scale })) };
}

/** Fits `table` to `availableWidth`: by wrapping, then by smaller text, then by splitting its columns. */
export async function layOutTable(
  table: TableBlock,
  availableWidth: number,
  measureCell: CellMeasurer,
  progress: Progress,
): Promise<TablePart[]> {
  const padding = 2 * CELL_PADDING.horizontal;
  const maxLineWidth = availableWidth / TABLE_FONT_SIZE;
  const ranges = table.alignments.map((_, index) => ({ index, min: 1 + padding, max: 1 + padding }));
  for (const row of table.rows) {
    for (const range of ranges) {
      const { min, max } = measureCell(row[range.index] ?? []);
      range.min = Math.max(range.min, Math.min(min, MAX_WORD_WIDTH) + padding);
      range.max = Math.max(range.max, Math.min(max, maxLineWidth) + padding);
    }
    await progress.advance(0);
  }
  const fittingFontSize = availableWidth / sumWidths(ranges, 'min');
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(TABLE_FONT_SIZE, fittingFontSize));
  return splitColumns(ranges, availableWidth).map((group) => fitColumns(group, availableWidth, fontSize));
}
