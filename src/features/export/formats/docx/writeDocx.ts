import { Document, Paragraph } from 'docx';
import { createPlainSpan, type Block } from '@/domain/markdown/blocks';
import { countSteps, flattenBlocks, type FlowItem } from '../flow';
import { BLOCK_GAP, LIST_INDENT, PAGE_MARGIN } from '../pageStyle';
import { PAPER_DIMENSIONS } from '../paper';
import { replaceXmlForbiddenCharacters } from '../textProperties';
import type { ExportedFile, ExportOptions } from '../types';
import { DocumentWriter } from './documentWriter';
import { createRuns } from './runs';
import { RULE_BORDER, STYLES, toTwips } from './styles';
import { writeTable } from './tables';

function getStyleId({ block, quoteIndents, listDepth }: FlowItem): string | undefined {
  if (block.kind === 'heading') return `Heading${block.level}`;
  if (block.kind === 'code') return 'SourceCode';
  if (quoteIndents.length > 0) return 'Quote';
  return listDepth > 0 ? 'ListParagraph' : undefined;
}

function createParagraph(item: FlowItem, nextItem: FlowItem | undefined, writer: DocumentWriter): Paragraph {
  const { block, marker, indent, listDepth } = item;
  const spans = 'spans' in block ? block.spans : block.kind === 'code' ? [createPlainSpan(block.text)] : [];
  const isIndentedByNumbering = marker !== null && indent === listDepth * LIST_INDENT;
  const hanging = marker ? toTwips(LIST_INDENT + (indent % LIST_INDENT)) : undefined;
  const endsList = listDepth > 0 && nextItem?.listDepth === 0;
  writer.addCost(spans);
  return new Paragraph({
    style: getStyleId(item),
    numbering: marker ? writer.numbering.getNumbering(marker.list, listDepth) : undefined,
    indent: indent === 0 || isIndentedByNumbering ? undefined : { left: toTwips(indent), hanging },
    spacing: endsList ? { after: toTwips(BLOCK_GAP) } : undefined,
    border: block.kind === 'rule' ? { bottom: RULE_BORDER } : undefined,
    bidirectional: item.isRightToLeft || undefined,
    children: createRuns(spans),
  });
}

function createEmptyDocument({ title, paperSize }: ExportOptions): Document {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const margin = toTwips(PAGE_MARGIN);
  const page = {
    size: { width: toTwips(width), height: toTwips(height) },
    margin: { top: margin, right: margin, bottom: margin, left: margin },
  };
  return new Document({
    title: replaceXmlForbiddenCharacters(title),
    // Word would show the library's default, "Un-named", as the author.
    creator: '',
    lastModifiedBy: '',
    styles: STYLES,
    sections: [{ properties: { page }, children: [] }],
  });
}

export async function writeDocx(blocks: Block[], options: ExportOptions): Promise<ExportedFile> {
  const { progress } = options;
  const contentWidth = PAPER_DIMENSIONS[options.paperSize].width - 2 * PAGE_MARGIN;
  const writer = await DocumentWriter.create(createEmptyDocument(options), progress);
  const items = await flattenBlocks(blocks, progress);
  progress.startPhase(1, countSteps(items));
  for (const [index, item] of items.entries()) {
    const { block, indent } = item;
    if (block.kind === 'table') await writeTable(writer, block, indent, contentWidth - indent, progress);
    else await writer.addChild(createParagraph(item, items[index + 1], writer));
    await progress.advance();
  }
  return { content: await writer.finish(), missingCharacters: [] };
}
