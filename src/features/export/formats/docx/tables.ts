import { Paragraph, Table, TableCell, TableLayoutType, TableRow, WidthType } from 'docx';
import { getSpansText, type Span, type TableBlock } from '@/domain/markdown/blocks';
import { CELL_PADDING } from '../pageStyle';
import type { Progress } from '../progress';
import { estimateCellWidth, layOutTable, splitHeader, type TablePart } from '../tableLayout';
import { isRightToLeft } from '../textProperties';
import { createRuns } from './runs';
import { RULE_BORDER, SHADING, toHalfPoints, toTwips } from './styles';

const BORDERS = Object.fromEntries(
  ['top', 'bottom', 'left', 'right', 'insideHorizontal', 'insideVertical'].map((side) => [side, RULE_BORDER]),
);

function createRow(
  table: TableBlock,
  { columns, fontSize }: TablePart,
  cells: Span[][],
  isHeader: boolean,
): TableRow {
  const runOptions = { size: toHalfPoints(fontSize), ...(isHeader && { bold: true }) };
  return new TableRow({
    tableHeader: isHeader || undefined,
    children: columns.map(({ index }) => {
      const spans = cells[index] ?? [];
      const paragraph = new Paragraph({
        style: 'TableText',
        alignment: table.alignments[index] ?? undefined,
        bidirectional: isRightToLeft(getSpansText(spans)) || undefined,
        children: createRuns(spans, runOptions),
      });
      return new TableCell({ children: [paragraph], shading: isHeader ? SHADING : undefined });
    }),
  });
}

/** Returns one Word table per group of columns that fits the page, each followed by a small gap. */
export async function createTables(
  table: TableBlock,
  indent: number,
  width: number,
  progress: Progress,
): Promise<(Table | Paragraph)[]> {
  const { header, body } = splitHeader(table);
  const parts = await layOutTable(table, width, estimateCellWidth, progress);
  const children: (Table | Paragraph)[] = [];
  for (const part of parts) {
    const rows = header ? [createRow(table, part, header, true)] : [];
    for (const cells of body) {
      rows.push(createRow(table, part, cells, false));
      await progress.advance(1 / parts.length);
    }
    const horizontal = toTwips(part.fontSize * CELL_PADDING.horizontal);
    const vertical = toTwips(part.fontSize * CELL_PADDING.vertical);
    children.push(
      new Table({
        rows,
        layout: TableLayoutType.FIXED,
        width: { size: toTwips(width), type: WidthType.DXA },
        indent: { size: toTwips(indent), type: WidthType.DXA },
        columnWidths: part.columns.map((column) => toTwips(column.width)),
        margins: { left: horizontal, right: horizontal, top: vertical, bottom: vertical },
        borders: BORDERS,
      }),
      // Word merges two tables that no paragraph separates.
      new Paragraph({ style: 'TableText' }),
    );
  }
  return children;
}
