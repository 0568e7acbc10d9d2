import { Document, Packer, Paragraph, type IParagraphOptions, type Table } from 'docx';
import { createPlainSpan, type Block, type ListBlock } from '@/domain/markdown/blocks';
import { countSteps, flattenBlocks, type FlowItem } from '../flow';
import { BLOCK_GAP, LIST_INDENT, PAGE_MARGIN } from '../pageStyle';
import { PAPER_DIMENSIONS } from '../paper';
import { replaceXmlForbiddenCharacters } from '../textProperties';
import type { ExportedFile, ExportOptions } from '../types';
import { createRuns } from './runs';
import { createListLevels, LIST_LEVEL_COUNT, RULE_BORDER, STYLES, toTwips } from './styles';
import { createTables } from './tables';

/** Gives each numbered list an instance of its own, since Word continues the numbers within one instance. */
class ListNumbering {
  private readonly instances = new Map<ListBlock, number>();
  private readonly startNumbers = new Set<number | null>();

  getNumbering(list: ListBlock, listDepth: number): IParagraphOptions['numbering'] {
    const instance = list.startNumber === null ? 0 : (this.instances.get(list) ?? this.instances.size);
    this.instances.set(list, instance);
    this.startNumbers.add(list.startNumber);
    return {
      reference: `list${list.startNumber}`,
      instance,
      level: Math.min(listDepth, LIST_LEVEL_COUNT) - 1,
    };
  }

  getConfig(): { reference: string; levels: ReturnType<typeof createListLevels> }[] {
    return Array.from(this.startNumbers, (start) => ({
      reference: `list${start}`,
      levels: createListLevels(start),
    }));
  }
}

function getStyleId({ block, quoteIndents, listDepth }: FlowItem): string | undefined {
  if (block.kind === 'heading') return `Heading${block.level}`;
  if (block.kind === 'code') return 'SourceCode';
  if (quoteIndents.length > 0) return 'Quote';
  return listDepth > 0 ? 'ListParagraph' : undefined;
}

function createParagraph(item: FlowItem, nextItem: FlowItem | undefined, lists: ListNumbering): Paragraph {
  const { block, marker, indent, listDepth } = item;
  const spans = 'spans' in block ? block.spans : block.kind === 'code' ? [createPlainSpan(block.text)] : [];
  const isIndentedByNumbering = marker !== null && indent === listDepth * LIST_INDENT;
  const hanging = marker ? toTwips(LIST_INDENT + (indent % LIST_INDENT)) : undefined;
  const endsList = listDepth > 0 && nextItem?.listDepth === 0;
  return new Paragraph({
    style: getStyleId(item),
    numbering: marker ? lists.getNumbering(marker.list, listDepth) : undefined,
    indent: indent === 0 || isIndentedByNumbering ? undefined : { left: toTwips(indent), hanging },
    spacing: endsList ? { after: toTwips(BLOCK_GAP) } : undefined,
    border: block.kind === 'rule' ? { bottom: RULE_BORDER } : undefined,
    bidirectional: item.isRightToLeft || undefined,
    children: createRuns(spans),
  });
}

export async function writeDocx(blocks: Block[], options: ExportOptions): Promise<ExportedFile> {
  const { progress } = options;
  const { width, height } = PAPER_DIMENSIONS[options.paperSize];
  const items = flattenBlocks(blocks);
  const lists = new ListNumbering();
  const children: (Paragraph | Table)[] = [];
  progress.startPhase(0.6, countSteps(items));
  for (const [index, item] of items.entries()) {
    if (item.block.kind === 'table') {
      children.push(
        ...(await createTables(item.block, item.indent, width - 2 * PAGE_MARGIN - item.indent, progress)),
      );
    } else {
      children.push(createParagraph(item, items[index + 1], lists));
    }
    await progress.advance();
  }

  await progress.yieldToEventLoop();
  const margin = toTwips(PAGE_MARGIN);
  const page = {
    size: { width: toTwips(width), height: toTwips(height) },
    margin: { top: margin, right: margin, bottom: margin, left: margin },
  };
  const document = new Document({
    title: replaceXmlForbiddenCharacters(options.title),
    styles: STYLES,
    numbering: { config: lists.getConfig() },
    sections: [{ properties: { page }, children }],
  });
  return { content: await Packer.pack(document, 'uint8array'), missingCharacters: [] };
}
