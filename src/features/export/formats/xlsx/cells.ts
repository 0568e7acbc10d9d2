import type { Style } from 'exceljs';
import { getDisplayWidth } from '@/domain/markdown/displayWidth';
import { PAGE_COLORS } from '../pageStyle';
import { replaceXmlForbiddenCharacters } from '../textProperties';
import type { Amount } from './amounts';
import type { CellData, RowData } from './workbookWriter';

const MAX_CELL_LENGTH = 32_767;
/* In points. */
const LINE_HEIGHT = 15;
const MAX_ROW_HEIGHT = 409;
/** In characters. */
export const COLUMN_PADDING = 3;

const TEXT_STYLE: Partial<Style> = { alignment: { vertical: 'top', wrapText: true } };
/** The "@" format keeps a text that looks like a formula or a number a text when the user edits the cell. */
const LITERAL_STYLE: Partial<Style> = { ...TEXT_STYLE, numFmt: '@' };
export const HEADING_STYLE: Partial<Style> = {
  ...TEXT_STYLE,
  font: { name: 'Calibri', size: 11, bold: true },
};
export const HEADER_STYLE: Partial<Style> = {
  ...HEADING_STYLE,
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: PAGE_COLORS.shading.replace('#', 'FF') } },
};
export const AMOUNT_HEADER_STYLE: Partial<Style> = {
  ...HEADER_STYLE,
  alignment: { ...TEXT_STYLE.alignment, horizontal: 'right' },
};

const amountStyles = new Map<string, Partial<Style>>();

/** Splits `text` at Excel's cell limit, and never inside a surrogate pair. */
function splitCellText(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CELL_LENGTH;
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** Returns the cells that `text` takes from top to bottom: none if it is empty, and several if it is too long. */
export function createTextCells(text: string, style?: Partial<Style>): CellData[] {
  return splitCellText(replaceXmlForbiddenCharacters(text)).map((part) => ({
    // SpreadsheetML reads "_x0041_" as an escape for "A", unless its underscore is itself escaped.
    value: part.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'),
    style: style ?? (/^[\d=+@-].{0,254}$/.test(part) ? LITERAL_STYLE : TEXT_STYLE),
  }));
}

export function createAmountCell({ value, numberFormat }: Amount): CellData {
  const style = amountStyles.get(numberFormat) ?? { alignment: { vertical: 'top' }, numFmt: numberFormat };
  amountStyles.set(numberFormat, style);
  return { value, style };
}

function countLines(cell: CellData | null, columnWidth: number): number {
  if (typeof cell?.value !== 'string') return 1;
  const lineWidth = columnWidth - COLUMN_PADDING;
  return cell.value
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(getDisplayWidth(line) / lineWidth)), 0);
}

/** Arranges the cells of each column in at least one row. Only some apps fit a row to wrapped text by themselves. */
export function createRows(cellsByColumn: CellData[][], columnWidths: number[]): RowData[] {
  const rowCount = Math.max(1, ...cellsByColumn.map((cells) => cells.length));
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const cells = cellsByColumn.map((columnCells) => columnCells[rowIndex] ?? null);
    const lineCount = Math.max(
      ...columnWidths.map((width, index) => countLines(cells[index] ?? null, width)),
    );
    return { cells, height: lineCount > 1 ? Math.min(MAX_ROW_HEIGHT, lineCount * LINE_HEIGHT) : null };
  });
}
