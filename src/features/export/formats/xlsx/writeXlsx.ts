import { Workbook, type Cell, type Row, type Style, type Worksheet } from 'exceljs/dist/exceljs.bare.min.js';
import {
  getCellTexts,
  getLeafBlocks,
  getSpansText,
  type Block,
  type TableBlock,
} from '@/domain/markdown/blocks';
import { getDisplayWidth } from '@/domain/markdown/displayWidth';
import { formatBlockAsText } from '@/domain/markdown/plainText';
import { flattenBlocks } from '../flow';
import { PAGE_COLORS } from '../pageStyle';
import type { Progress } from '../progress';
import { splitHeader } from '../tableLayout';
import { replaceXmlForbiddenCharacters } from '../textProperties';
import type { ExportedFile, ExportOptions } from '../types';
import { parseAmounts, type Amount } from './amounts';

const MAX_CELL_LENGTH = 32_767;
/** Excel's rules: 1 to 31 characters, none of `*?:\/[]`, no apostrophe at either end, and not "History". */
const VALID_SHEET_NAME = /^(?!'|history$)[^*?:\\/[\]\0-\x1F]{1,31}(?<!')$/i;
/* In points. */
const LINE_HEIGHT = 15;
const MAX_ROW_HEIGHT = 409;
/* In characters. */
const MIN_COLUMN_WIDTH = 8;
const MAX_COLUMN_WIDTH = 60;
const COLUMN_PADDING = 3;
const PARAGRAPH_COLUMN_WIDTH = 100;

const TEXT_STYLE: Partial<Style> = { alignment: { vertical: 'top', wrapText: true } };
/** The "@" format keeps a text that looks like a formula or a number a text when the user edits the cell. */
const LITERAL_STYLE: Partial<Style> = { ...TEXT_STYLE, numFmt: '@' };
const HEADING_STYLE: Partial<Style> = { ...TEXT_STYLE, font: { name: 'Calibri', size: 11, bold: true } };
const HEADER_STYLE: Partial<Style> = {
  ...HEADING_STYLE,
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: PAGE_COLORS.shading.replace('#', 'FF') } },
};

const AMOUNT_HEADER_STYLE: Partial<Style> = {
  ...HEADER_STYLE,
  alignment: { ...TEXT_STYLE.alignment, horizontal: 'right' },
};
const SHEET_OPTIONS = { pageSetup: { fitToPage: true, fitToHeight: 0, showGridLines: true } };

/** exceljs serializes a style once per object, so cells share them. */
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

/** Sets the height of a row with wrapped text, which only some spreadsheet apps fit by themselves. */
function fitRowHeight(row: Row, text: string, columnWidth: number): void {
  const lineWidth = columnWidth - COLUMN_PADDING;
  const lineCount = text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(getDisplayWidth(line) / lineWidth)), 0);
  if (lineCount > 1)
    row.height = Math.min(MAX_ROW_HEIGHT, Math.max(row.height ?? 0, lineCount * LINE_HEIGHT));
}

/** Writes `text` from `rowNumber` down, and returns the number of rows that it takes. */
function writeText(
  sheet: Worksheet,
  rowNumber: number,
  columnNumber: number,
  text: string,
  style?: Partial<Style>,
): number {
  const parts = splitCellText(replaceXmlForbiddenCharacters(text));
  parts.forEach((part, index) => {
    const row = sheet.getRow(rowNumber + index);
    fitRowHeight(row, part, sheet.getColumn(columnNumber).width ?? MAX_COLUMN_WIDTH);
    const cell = row.getCell(columnNumber);
    // SpreadsheetML reads "_x0041_" as an escape for "A", unless its underscore is itself escaped.
    cell.value = part.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
    cell.style = style ?? (/^[\d=+@-].{0,254}$/.test(part) ? LITERAL_STYLE : TEXT_STYLE);
  });
  return Math.max(1, parts.length);
}

function writeAmount(cell: Cell, { value, numberFormat }: Amount): void {
  const style = amountStyles.get(numberFormat) ?? { alignment: { vertical: 'top' }, numFmt: numberFormat };
  amountStyles.set(numberFormat, style);
  cell.value = value;
  cell.style = style;
}

function getColumnWidth(texts: string[]): number {
  const lines = texts.flatMap((text) => text.split('\n'));
  const textWidth = lines.reduce((width, line) => Math.max(width, getDisplayWidth(line)), 0);
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, textWidth + COLUMN_PADDING));
}

async function writeTable(sheet: Worksheet, table: TableBlock, progress: Progress): Promise<void> {
  const hasHeader = splitHeader(table).header !== null;
  const rows = getCellTexts(table).slice(hasHeader ? 0 : 1);
  const amountsByColumn: (Amount | null)[][] = [];
  for (const columnIndex of table.alignments.keys()) {
    const texts = rows.map((row) => row[columnIndex] ?? '');
    sheet.getColumn(columnIndex + 1).width = getColumnWidth(texts);
    amountsByColumn.push(parseAmounts(hasHeader ? ['', ...texts.slice(1)] : texts));
    await progress.advance(0);
  }
  const headerStyles = amountsByColumn.map((amounts) =>
    amounts.some(Boolean) ? AMOUNT_HEADER_STYLE : HEADER_STYLE,
  );
  if (hasHeader) sheet.views = [{ state: 'frozen', ySplit: 1 }];

  let rowNumber = 1;
  for (const [rowIndex, row] of rows.entries()) {
    let rowCount = 1;
    row.forEach((text, columnIndex) => {
      const amount = amountsByColumn[columnIndex]?.[rowIndex];
      const style = hasHeader && rowIndex === 0 ? headerStyles[columnIndex] : undefined;
      if (amount) writeAmount(sheet.getCell(rowNumber, columnIndex + 1), amount);
      else rowCount = Math.max(rowCount, writeText(sheet, rowNumber, columnIndex + 1, text, style));
    });
    rowNumber += rowCount;
    await progress.advance();
  }
}

async function writeParagraphs(sheet: Worksheet, blocks: Block[], progress: Progress): Promise<void> {
  const items = flattenBlocks(blocks).filter(({ block }) => block.kind !== 'rule');
  sheet.getColumn(1).width = PARAGRAPH_COLUMN_WIDTH;
  progress.startPhase(0.6, items.length);
  let rowNumber = 1;
  for (const { block, marker } of items) {
    const text = (marker ? `${marker.text} ` : '') + formatBlockAsText(block);
    rowNumber += writeText(sheet, rowNumber, 1, text, block.kind === 'heading' ? HEADING_STYLE : undefined);
    await progress.advance();
  }
}

/** Returns each table with the text of the last heading between it and the previous table, if any. */
function listTables(blocks: Block[]): { table: TableBlock; heading: string }[] {
  const tables = [];
  let heading = '';
  for (const block of getLeafBlocks(blocks)) {
    if (block.kind === 'heading') heading = replaceXmlForbiddenCharacters(getSpansText(block.spans)).trim();
    if (block.kind !== 'table') continue;
    tables.push({ table: block, heading });
    heading = '';
  }
  return tables;
}

export async function writeXlsx(blocks: Block[], options: ExportOptions): Promise<ExportedFile> {
  const { progress, formatSheetName } = options;
  const workbook = new Workbook();
  workbook.title = replaceXmlForbiddenCharacters(options.title);
  const tables = listTables(blocks);
  // Excel compares names without case. Numbered names are reserved, so that no heading can take one.
  const usedNames = new Set(tables.map((_, index) => formatSheetName(index + 1).toLowerCase()));

  if (tables.length === 0)
    await writeParagraphs(workbook.addWorksheet(undefined, SHEET_OPTIONS), blocks, progress);
  else
    progress.startPhase(
      0.6,
      tables.reduce((count, { table }) => count + table.rows.length, 0),
    );
  for (const [index, { table, heading }] of tables.entries()) {
    const isHeadingUsable = VALID_SHEET_NAME.test(heading) && !usedNames.has(heading.toLowerCase());
    usedNames.add(heading.toLowerCase());
    await writeTable(
      workbook.addWorksheet(isHeadingUsable ? heading : formatSheetName(index + 1), SHEET_OPTIONS),
      table,
      progress,
    );
  }

  await progress.yieldToEventLoop();
  const buffer = await workbook.xlsx.writeBuffer({
    zip: { compression: 'DEFLATE', compressionOptions: { level: 1 } },
  });
  return { content: new Uint8Array(buffer), missingCharacters: [] };
}
