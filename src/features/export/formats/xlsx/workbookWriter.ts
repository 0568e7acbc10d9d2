import { Workbook, type Row, type Style, type Worksheet } from 'exceljs/dist/exceljs.bare.min.js';
import type { Progress } from '../progress';
import { readXmlFiles, splitXmlFile, type XmlFiles } from '../xmlFiles';
import { ZipWriter } from '../zipWriter';
import { getSheetPath, readSheetElements, replaceSheetLists } from './sheetLists';

const STRINGS_PATH = 'xl/sharedStrings.xml';
/** Optional, and true of only one chunk. */
const STRING_COUNT_ATTRIBUTES = / (count|uniqueCount)="\d+"/g;
const PAGE_SETUP = { fitToPage: true, fitToHeight: 0, showGridLines: true };
/** Differs from every sheet name of the export, since those start with no space. */
const STYLE_SHEET_NAME = ' styles';

/* A cost is the time that `exceljs` takes to write something, in units of one character of text. */
const CELL_COST = 60;
const SHEET_COST = 1500;
/** About 50 ms without a JIT compiler. */
const MAX_CHUNK_COST = 60_000;

interface SheetLayout {
  name: string;
  /** In characters. */
  columnWidths: number[];
  hasHeader: boolean;
}

export interface CellData {
  value: string | number;
  /** Cells that look the same must share one object. */
  style: Partial<Style>;
}

export interface RowData {
  cells: (CellData | null)[];
  /** In points, or null for the default. */
  height: number | null;
}

/** The rows of one sheet that are in the current chunk. They are numbered from 1 there. */
interface SheetSlice {
  worksheet: Worksheet;
  rowOffset: number;
}

/** Rows hold no text, only indexes of shared strings, so these patterns match nothing but markup. */
function offsetRows(xml: string, rowOffset: number, stringOffset: number): string {
  return xml
    .replace(/( r="[A-Z]*)(\d+)/g, (_, prefix: string, row: string) => prefix + (Number(row) + rowOffset))
    .replace(
      /(t="s"><v>)(\d+)/g,
      (_, prefix: string, index: string) => prefix + (Number(index) + stringOffset),
    );
}

/** Drops the optional `dimension`, which would cover only the first slice. A sheet without rows has `<sheetData/>`. */
function splitSheet(files: XmlFiles, sheetNumber: number): ReturnType<typeof splitXmlFile> {
  const path = getSheetPath(sheetNumber);
  const xml = (files[path] ?? '')
    .replace(/<dimension [^>]*>/, '')
    .replace('<sheetData/>', '<sheetData></sheetData>');
  return splitXmlFile({ [path]: xml }, path, /<sheetData>/, '</sheetData>');
}

/**
 * `exceljs` writes a workbook in one synchronous call. This class has it write the rows in chunks of bounded
 * cost, each a small workbook, and merges their XML into one package.
 */
export class WorkbookWriter {
  private readonly zip: ZipWriter;
  /** Starts with the default style, so that each chunk has a shared string. */
  private readonly styles = new Set<Partial<Style>>([{}]);
  /** The `sheet` element of each sheet so far. */
  private readonly sheetElements: string[] = [];
  private readonly headerSheetIndexes: number[] = [];
  private startedSheetCount = 0;
  private stringCount = 0;
  /** The XML after the rows of the last sheet, whose file is still open. */
  private sheetSuffix = '';
  private chunk = this.createChunk();

  constructor(
    private readonly title: string,
    private readonly progress: Progress,
  ) {
    this.zip = new ZipWriter(progress);
  }

  async startSheet({ name, columnWidths, hasHeader }: SheetLayout): Promise<void> {
    if (this.chunk.cost >= MAX_CHUNK_COST) await this.writeChunk();
    const worksheet = this.addSlice(name, 0);
    worksheet.columns = columnWidths.map((width) => ({ width }));
    if (hasHeader) {
      worksheet.views = [{ state: 'frozen', ySplit: 1 }];
      this.headerSheetIndexes.push(this.startedSheetCount);
    }
    this.startedSheetCount++;
  }

  /** Appends `rows` to the sheet that was started last. */
  async addRows(rows: RowData[]): Promise<void> {
    const slice = this.chunk.slices[this.chunk.slices.length - 1];
    if (!slice) throw new Error('No sheet is started: call startSheet first');
    let { worksheet } = slice;
    if (this.chunk.cost >= MAX_CHUNK_COST && worksheet.rowCount > 0) {
      await this.writeChunk();
      worksheet = this.addSlice(worksheet.name, slice.rowOffset + worksheet.rowCount);
    }
    for (const row of rows) this.fillRow(worksheet.addRow([]), row);
  }

  async finish(): Promise<Uint8Array> {
    const files = await this.writeChunk();
    await this.closeSheet();
    await this.zip.closeFile(STRINGS_PATH, '</sst>');
    const mergedFiles = replaceSheetLists(files, this.sheetElements, this.headerSheetIndexes);
    for (const [path, xml] of Object.entries(mergedFiles)) {
      if (path !== STRINGS_PATH && !path.startsWith('xl/worksheets/')) await this.zip.closeFile(path, xml);
    }
    return this.zip.finish();
  }

  private createChunk(): { workbook: Workbook; styleSheet: Worksheet; slices: SheetSlice[]; cost: number } {
    const workbook = new Workbook();
    return { workbook, styleSheet: workbook.addWorksheet(STYLE_SHEET_NAME), slices: [], cost: 0 };
  }

  private addSlice(name: string, rowOffset: number): Worksheet {
    const worksheet = this.chunk.workbook.addWorksheet(name, { pageSetup: PAGE_SETUP });
    this.chunk.slices.push({ worksheet, rowOffset });
    this.chunk.cost += SHEET_COST;
    return worksheet;
  }

  private fillRow(row: Row, { cells, height }: RowData): void {
    if (height !== null) row.height = height;
    cells.forEach((data, index) => {
      this.chunk.cost += CELL_COST + (typeof data?.value === 'string' ? data.value.length : 0);
      if (!data) return;
      const cell = row.getCell(index + 1);
      cell.value = data.value;
      cell.style = data.style;
      this.styles.add(data.style);
    });
  }

  private async closeSheet(): Promise<void> {
    const sheetCount = this.sheetElements.length;
    if (sheetCount > 0) await this.zip.closeFile(getSheetPath(sheetCount), this.sheetSuffix);
  }

  private async writeChunk(): Promise<XmlFiles> {
    const { workbook, styleSheet, slices } = this.chunk;
    this.chunk = this.createChunk();
    workbook.title = this.title;
    // Styles are numbered in the order of first use. The first sheet of each chunk uses all styles so far in
    // the same order, so the style table of the last chunk is valid for every chunk.
    for (const style of this.styles) styleSheet.addRow(['']).getCell(1).style = style;
    await this.progress.yieldToEventLoop();
    const archive = await workbook.xlsx.writeBuffer({ zip: { compression: 'STORE' } });
    const files = readXmlFiles(new Uint8Array(archive));
    const elements = readSheetElements(files);

    for (const [index, { worksheet, rowOffset }] of slices.entries()) {
      const sheet = splitSheet(files, worksheet.id);
      if (rowOffset === 0) {
        await this.closeSheet();
        this.sheetElements.push(elements[index + 1] ?? '');
        this.sheetSuffix = sheet.suffix;
        await this.zip.appendText(getSheetPath(this.sheetElements.length), sheet.prefix);
      }
      const rowsXml = offsetRows(sheet.content, rowOffset, this.stringCount);
      await this.zip.appendText(getSheetPath(this.sheetElements.length), rowsXml);
    }

    const { prefix, content } = splitXmlFile(files, STRINGS_PATH, /<sst[^>]*>/, '</sst>');
    if (this.stringCount === 0)
      await this.zip.appendText(STRINGS_PATH, prefix.replace(STRING_COUNT_ATTRIBUTES, ''));
    await this.zip.appendText(STRINGS_PATH, content);
    this.stringCount += content.match(/<si>/g)?.length ?? 0;
    return files;
  }
}
