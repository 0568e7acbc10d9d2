import type { Block } from '@/domain/markdown/blocks';
import { parseSections } from '@/domain/markdown/parseBlocks';
import type { Progress } from './progress';
import type { ExportedFile, ExportOptions, FileFormat } from './types';
import { writeText } from './writeText';

/** Parses `markdown` as the first phase of an export. */
export async function parseWithProgress(markdown: string, progress: Progress): Promise<Block[]> {
  const sections: Block[][] = [];
  let parsedFraction = 0;
  progress.startPhase(0.15, 1);
  for (const { blocks, fraction } of parseSections(markdown)) {
    sections.push(blocks);
    await progress.advance(fraction - parsedFraction);
    parsedFraction = fraction;
  }
  return sections.flat();
}

/** Builds the file for `format`. A format's library is loaded on its first use. */
export async function exportFile(
  format: FileFormat,
  markdown: string,
  options: ExportOptions,
): Promise<ExportedFile> {
  if (format === 'md') return { content: markdown, missingCharacters: [] };
  const blocks = await parseWithProgress(markdown, options.progress);
  switch (format) {
    case 'txt':
      return { content: await writeText(blocks, options.progress), missingCharacters: [] };
    case 'pdf':
      return (await import('./pdf/writePdf')).writePdf(blocks, options);
    case 'docx':
      return (await import('./docx/writeDocx')).writeDocx(blocks, options);
    case 'xlsx':
      return (await import('./xlsx/writeXlsx')).writeXlsx(blocks, options);
  }
}
