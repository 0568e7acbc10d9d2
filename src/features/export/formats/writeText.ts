import type { Block, TableBlock } from '@/domain/markdown/blocks';
import { formatBlockAsText, TableFormatter } from '@/domain/markdown/plainText';
import type { Progress } from './progress';

/** Advances `progress` by one step in total. */
async function formatTable({ alignments, rows }: TableBlock, progress: Progress): Promise<string> {
  const formatter = new TableFormatter(alignments);
  const stepCount = 0.5 / rows.length;
  for (const row of rows) {
    formatter.addRow(row);
    await progress.advance(stepCount);
  }
  const texts: string[] = [];
  for (const text of formatter.formatRows()) {
    texts.push(text);
    await progress.advance(stepCount);
  }
  return texts.join('\n');
}

export async function writeText(blocks: Block[], progress: Progress): Promise<string> {
  const texts: string[] = [];
  progress.startPhase(1, blocks.length);
  for (const block of blocks) {
    if (block.kind === 'table') {
      texts.push(await formatTable(block, progress));
    } else {
      texts.push(formatBlockAsText(block));
      await progress.advance();
    }
  }
  return `${texts.join('\n\n')}\n`;
}
