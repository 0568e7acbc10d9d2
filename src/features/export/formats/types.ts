import type { ExportFormat } from '@/domain/model';
import type { PaperSize } from './paper';
import type { FontName } from './pdf/fontCatalog';
import type { Progress } from './progress';

/** The formats that are one file, built without React Native. */
export type FileFormat = Exclude<ExportFormat, 'jpg'>;

export type FontLoader = (name: FontName) => Promise<Uint8Array>;

export interface ExportOptions {
  /** Goes into the file's metadata. */
  title: string;
  paperSize: PaperSize;
  /** The footer of every PDF page, or null for none. */
  watermark: string | null;
  /** Names the worksheet of a table without a usable heading. `tableNumber` starts at 1. */
  formatSheetName(tableNumber: number): string;
  loadFont: FontLoader;
  progress: Progress;
}

export interface ExportedFile {
  content: Uint8Array | string;
  /** The distinct characters that no font has a glyph for. Each is drawn as U+FFFD. */
  missingCharacters: string[];
}
