import type { Span, TableBlock } from '@/domain/markdown/blocks';
import {
  BLOCK_GAP,
  CELL_PADDING,
  LINE_HEIGHT_RATIO,
  MAX_UNBROKEN_PAGE_FRACTION,
  PAGE_COLORS,
  PAGE_MARGIN,
  RULE_THICKNESS,
} from '../pageStyle';
import type { Progress } from '../progress';
import { layOutTable, splitHeader, type TablePart } from '../tableLayout';
import { drawLine } from './drawLine';
import { breakLines, measureSpans, type Line } from './lines';
import type { PageWriter } from './pageWriter';
import type { WordShaper } from './wordShaper';

export interface DrawingContext {
  page: PageWriter;
  shaper: WordShaper;
  progress: Progress;
}

interface Row {
  cells: Line[][];
  lineCount: number;
  isHeader: boolean;
}

async function drawPart(
  table: TableBlock,
  part: TablePart,
  tableLeft: number,
  gap: number,
  context: DrawingContext,
): Promise<void> {
  const { page, shaper, progress } = context;
  const { columns, fontSize } = part;
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const paddingX = fontSize * CELL_PADDING.horizontal;
  const paddingY = fontSize * CELL_PADDING.vertical;
  const tableWidth = columns.reduce((sum, column) => sum + column.width, 0);
  const maxUnbrokenHeight = page.contentHeight * MAX_UNBROKEN_PAGE_FRACTION;
  const getHeight = (lineCount: number): number => lineCount * lineHeight + 2 * paddingY;
  const getUnbrokenHeight = (row: Row): number => Math.min(getHeight(row.lineCount), maxUnbrokenHeight);

  function layOutRow(spans: Span[][], isHeader: boolean): Row {
    const cells = columns.map(({ index, width }) =>
      breakLines(spans[index] ?? [], (width - 2 * paddingX) / fontSize, shaper),
    );
    return { cells, isHeader, lineCount: Math.max(...cells.map((lines) => lines.length)) };
  }

  function drawHorizontalRule(): void {
    const width = tableWidth + RULE_THICKNESS;
    page.fillBox({ left: tableLeft, top: page.cursorTop, width, height: RULE_THICKNESS }, PAGE_COLORS.rule);
  }

  function drawRowLines(row: Row, startIndex: number, endIndex: number): void {
    const top = page.cursorTop;
    const height = getHeight(endIndex - startIndex);
    if (row.isHeader) page.fillBox({ left: tableLeft, top, width: tableWidth, height }, PAGE_COLORS.shading);
    drawHorizontalRule();
    let left = tableLeft;
    columns.forEach(({ index, width }, cellIndex) => {
      const style = { fontSize, color: PAGE_COLORS.text, alignment: table.alignments[index] ?? null };
      row.cells[cellIndex]?.slice(startIndex, endIndex).forEach((line, lineIndex) => {
        const lineTop = top + paddingY + lineIndex * lineHeight;
        drawLine(
          page,
          line,
          { left: left + paddingX, top: lineTop, width: width - 2 * paddingX, height: lineHeight },
          style,
        );
      });
      left += width;
    });
    page.cursorTop += height;
  }

  /** Draws the vertical rules and the bottom rule of the rows from `top` to the cursor. */
  function closeGrid(top: number): void {
    let left = tableLeft;
    for (const { width } of [{ width: 0 }, ...columns]) {
      left += width;
      page.fillBox({ left, top, width: RULE_THICKNESS, height: page.cursorTop - top }, PAGE_COLORS.rule);
    }
    drawHorizontalRule();
  }

  const { header, body } = splitHeader(table);
  const headerRow = header && layOutRow(header, true);
  const leadingRows = [headerRow, body[0] && layOutRow(body[0], false)];
  page.reserveHeight(
    leadingRows.reduce((sum, row) => sum + (row ? getUnbrokenHeight(row) : 0), 0),
    gap,
  );
  let gridTop = page.cursorTop;

  function breakPage(): void {
    closeGrid(gridTop);
    page.finishPage();
    gridTop = PAGE_MARGIN;
    if (headerRow && getHeight(headerRow.lineCount) <= maxUnbrokenHeight)
      drawRowLines(headerRow, 0, headerRow.lineCount);
  }

  function drawRow(row: Row): void {
    if (getUnbrokenHeight(row) > page.remainingHeight) breakPage();
    for (let startIndex = 0; startIndex < row.lineCount;) {
      if (startIndex > 0) breakPage();
      const fittingCount = Math.max(1, Math.floor((page.remainingHeight - 2 * paddingY) / lineHeight));
      const endIndex = Math.min(row.lineCount, startIndex + fittingCount);
      drawRowLines(row, startIndex, endIndex);
      startIndex = endIndex;
    }
  }

  if (headerRow) drawRow(headerRow);
  for (const spans of body) {
    drawRow(layOutRow(spans, false));
    await progress.advance(columns.length / table.alignments.length);
  }
  closeGrid(gridTop);
}

/** Draws `table` from `indent` to the right margin, and repeats its header on each page. */
export async function drawTable(
  table: TableBlock,
  indent: number,
  gapBefore: number,
  context: DrawingContext,
): Promise<void> {
  const { page, shaper, progress } = context;
  const parts = await layOutTable(
    table,
    page.contentWidth - indent,
    (spans) => measureSpans(spans, shaper),
    progress,
  );
  for (const [index, part] of parts.entries()) {
    await drawPart(table, part, PAGE_MARGIN + indent, index === 0 ? gapBefore : 2 * BLOCK_GAP, context);
  }
}
