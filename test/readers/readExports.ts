import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { convertToHtml } from 'mammoth';
import readExcelFile from 'read-excel-file/node';

/* Readers that share no code with the libraries that write the exports. */

interface PdfPage {
  width: number;
  height: number;
  text: string;
  /** `y` is the baseline, measured up from the bottom edge. */
  items: { text: string; x: number; y: number; width: number; height: number }[];
  links: string[];
}

export function readPdf(input: Uint8Array): PdfPage[] {
  return JSON.parse(
    execFileSync(process.execPath, [join(__dirname, 'printPdf.mjs')], { input, encoding: 'utf8' }),
  );
}

export async function readDocxAsHtml(bytes: Uint8Array) {
  return (await convertToHtml({ buffer: Buffer.from(bytes) })).value;
}

export function readXlsx(bytes: Uint8Array) {
  return readExcelFile(Buffer.from(bytes), { trim: false });
}

export function readZipEntry(bytes: Uint8Array, path: string) {
  return strFromU8(unzipSync(bytes)[path]!);
}
