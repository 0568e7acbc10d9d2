import { readFile } from 'node:fs/promises';
import { exportFile } from '@/features/export/formats/exportFile';
import type { FontName } from '@/features/export/formats/pdf/fontCatalog';
import { Progress } from '@/features/export/formats/progress';
import type { ExportedFile, ExportOptions, FileFormat } from '@/features/export/formats/types';

export const FILE_FORMATS: readonly FileFormat[] = ['pdf', 'docx', 'xlsx', 'txt', 'md'];

/** "NotoSansSC_400Regular" is the file `noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf`. */
export function loadNodeFont(name: FontName): Promise<Uint8Array> {
  const [family = '', ...variant] = name.split('_');
  const packageName = family.replace(/([a-z])([A-Z\d])/g, '$1-$2').toLowerCase();
  return readFile(require.resolve(`@expo-google-fonts/${packageName}/${variant.join('_')}/${name}.ttf`));
}

/** Runs the app's exporter in Node. The defaults are those of a Pro user with A4 paper. */
export function exportMarkdown(
  format: FileFormat,
  markdown: string,
  options: Partial<ExportOptions> = {},
): Promise<ExportedFile> {
  return exportFile(format, markdown, {
    title: '',
    paperSize: 'a4',
    watermark: null,
    formatSheetName: (tableNumber) => `Table ${tableNumber}`,
    loadFont: loadNodeFont,
    progress: new Progress(),
    ...options,
  });
}
