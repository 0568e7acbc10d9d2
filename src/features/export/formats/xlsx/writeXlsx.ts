import { getLeafBlocks, getSpansText, type Block, type TableBlock } from '@/domain/markdown/blocks';
import { getDisplayWidth } from '@/domain/markdown/displayWidth';
import { formatBlockAsText } from '@/domain/markdown/plainText';
import { flattenBlocks } from '../flow';
import type { Progress } from '../progress';
import { splitHeader } from '../tableLayout';
import { replaceXmlForbiddenCharacters } from '../textProperties';
import type { ExportedFile, ExportOptions } from '../types';
import { AmountColumn } from './amounts';
import {
  AMOUNT_HEADER_STYLE,
  COLUMN_PADDING,
  createAmountCell,
  createRows,
  createTextCells,
  HEADER_STYLE,
  HEADING_STYLE,
} from './cells';
import { WorkbookWriter } from './workbookWriter';

/** Excel's rules: 1 to 31 characters, none of `*?:\/[]`, no apostrophe at either end, and not "History". */
const VALID_SHEET_NAME = /^(?!'|history$)[^*?:\\/[\]\0-\x1F]{1,31}(?<!')$/i;
const PARAGRAPH_SHEET_NAME = 'Sheet1';
/* In characters. */
const MIN_COLUMN_WIDTH = 8;
const MAX_COLUMN_WIDTH = 60;
const PARAGRAPH_COLUMN_WIDTH = 100;
/** The part of a row's progress step that measuring it takes. */
const MEASURING_STEP_FRACTION = 0.2;

interface Column {
  width: number;
  amounts: AmountColumn;
}

async function measureColumns({ alignments, rows }: TableBlock, progress: Progress): Promise<Column[]> {
  const columns = alignments.map(() => ({ width: MIN_COLUMN_WIDTH, amounts: new AmountColumn() }));
  for (const row of rows) {
    columns.forEach((column, index) => {
      const text = getSpansText(row[index] ?? []);
      if (row !== rows[0]) column.amounts.addText(text);
      for (const line of text.split('\n')) {
        column.width = Math.min(
          MAX_COLUMN_WIDTH,
          Math.max(column.width, getDisplayWidth(line) + COLUMN_PADDING),
        );
      }
    });
    await progress.advance(MEASURING_STEP_FRACTION);
  }
  return columns;
}

async function writeTable(
  writer: WorkbookWriter,
  name: string,
  table: TableBlock,
  progress: Progress,
): Promise<void> {
  const { header, body } = splitHeader(table);
  const columns = await measureColumns(table, progress);
  const columnWidths = columns.map((column) => column.width);
  await writer.startSheet({ name, columnWidths, hasHeader: header !== null });
  for (const row of header ? [header, ...body] : body) {
    const cellsByColumn = columns.map(({ amounts }, index) => {
      const text = getSpansText(row[index] ?? []);
      if (row === header)
        return createTextCells(text, amounts.hasAmounts ? AMOUNT_HEADER_STYLE : HEADER_STYLE);
      const amount = amounts.parseAmount(text);
      return amount ? [createAmountCell(amount)] : createTextCells(text);
    });
    await writer.addRows(createRows(cellsByColumn, columnWidths));
    await progress.advance(1 - MEASURING_STEP_FRACTION);
  }
}

async function writeParagraphs(writer: WorkbookWriter, blocks: Block[], progress: Progress): Promise<void> {
  const items = (await flattenBlocks(blocks, progress)).filter(({ block }) => block.kind !== 'rule');
  const columnWidths = [PARAGRAPH_COLUMN_WIDTH];
  progress.startPhase(1, items.length);
  await writer.startSheet({ name: PARAGRAPH_SHEET_NAME, columnWidths, hasHeader: false });
  for (const { block, marker } of items) {
    const text = (marker ? `${marker.text} ` : '') + formatBlockAsText(block);
    const cells = createTextCells(text, block.kind === 'heading' ? HEADING_STYLE : undefined);
    await writer.addRows(createRows([cells], columnWidths));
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
  const writer = new WorkbookWriter(replaceXmlForbiddenCharacters(options.title), progress);
  const tables = listTables(blocks);
  // Excel compares names without case. Numbered names are reserved, so that no heading can take one.
  const usedNames = new Set(tables.map((_, index) => formatSheetName(index + 1).toLowerCase()));
  const rowCount = tables.reduce((count, { table }) => count + table.rows.length, 0);

  if (tables.length === 0) await writeParagraphs(writer, blocks, progress);
  else progress.startPhase(1, rowCount);
  for (const [index, { table, heading }] of tables.entries()) {
    const isHeadingUsable = VALID_SHEET_NAME.test(heading) && !usedNames.has(heading.toLowerCase());
    usedNames.add(heading.toLowerCase());
    await writeTable(writer, isHeadingUsable ? heading : formatSheetName(index + 1), table, progress);
  }
  return { content: await writer.finish(), missingCharacters: [] };
}
