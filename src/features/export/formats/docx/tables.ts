import { Paragraph, Table, TableCell, TableLayoutType, TableRow, WidthType } from 'docx';
import { getSpansText, type Span, type TableBlock } from '@/domain/markdown/blocks';
import { CELL_PADDING, TABLE_FONT_SIZE } from '../pageStyle';
import type { Progress } from '../progress';
import { estimateCellWidth, layOutTable, splitHeader, type TablePart } from '../tableLayout';
import { isRightToLeft } from '../textProperties';
import type { DocumentWriter } from './documentWriter';
import { createRuns } from './runs';
import { RULE_BORDER, SHADING, toHalfPoints, toTwips } from './styles';

/** A table of up to this many rows stays on one page. */
const MAX_UNBROKEN_ROW_COUNT = 8;

const BORDERS = Object.fromEntries(
  ['top', 'bottom', 'left', 'right', 'insideHorizontal', 'insideVertical'].map((side) => [side, RULE_BORDER]),
);

function createRow(
  table: TableBlock,
  { columns, fontSize }: TablePart,
  cells: Span[][],
  { isHeader, keepsWithNext }: { isHeader: boolean; keepsWithNext: boolean },
): TableRow {
  const runOptions = {
    size: fontSize === TABLE_FONT_SIZE ? undefined : toHalfPoints(fontSize),
    ...(isHeader && { bold: true }),
  };
  return new TableRow({
    tableHeader: isHeader || undefined,
    children: columns.map(({ index }, cellIndex) => {
      const spans = cells[cellIndex] ?? [];
      const paragraph = new Paragraph({
        style: 'TableText',
        keepNext: keepsWithNext || undefined,
        alignment: table.alignments[index] ?? undefined,
        bidirectional: isRightToLeft(getSpansText(spans)) || undefined,
        children: createRuns(spans, runOptions),
      });
      return new TableCell({ children: [paragraph], shading: isHeader ? SHADING : undefined });
    }),
  });
}

function createTable(
  rows: TableRow[],
  { columns, fontSize }: TablePart,
  indent: number,
  width: number,
): Table {
  const horizontal = toTwips(fontSize * CELL_PADDING.horizontal);
  const vertical = toTwips(fontSize * CELL_PADDING.vertical);
  return new Table({
    rows,
    layout: TableLayoutType.FIXED,
    width: { size: toTwips(width), type: WidthType.DXA },
    indent: { size: toTwips(indent), type: WidthType.DXA },
    columnWidths: columns.map((column) => toTwips(column.width)),
    margins: { left: horizontal, right: horizontal, top: vertical, bottom: vertical },
    borders: BORDERS,
  });
}

/** Writes one Word table per group of columns that fits the page, each followed by a small gap. */
export async function writeTable(
  writer: DocumentWriter,
  table: TableBlock,
  indent: number,
  width: number,
  progress: Progress,
): Promise<void> {
  const { header, body } = splitHeader(table);
  const parts = await layOutTable(table, width, estimateCellWidth, progress);
  for (const part of parts) {
    let rows: TableRow[] = [];
    writer.startTable();
    for (const row of header ? [header, ...body] : body) {
      if (writer.isChunkFull && rows.length > 0) {
        await writer.addChild(createTable(rows, part, indent, width));
        rows = [];
      }
      const isHeader = row === header;
      const cells = part.columns.map(({ index }) => row[index] ?? []);
      const keepsWithNext = isHeader || (body.length < MAX_UNBROKEN_ROW_COUNT && row !== body.at(-1));
      if (writer.registerRow(cells, keepsWithNext))
        rows.push(createRow(table, part, cells, { isHeader, keepsWithNext }));
      await progress.advance(isHeader ? 0 : 1 / parts.length);
    }
    await writer.addChild(createTable(rows, part, indent, width));
    // Word merges two tables that no paragraph separates.
    await writer.addChild(new Paragraph({ style: 'TableText' }));
  }
}
