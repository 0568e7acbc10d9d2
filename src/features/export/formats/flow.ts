import {
  createPlainSpan,
  getSpansText,
  type Block,
  type ListBlock,
  type Span,
} from '@/domain/markdown/blocks';
import {
  BLOCK_GAP,
  BODY_FONT_SIZE,
  CODE_FONT_SIZE,
  CODE_PADDING,
  HEADING_LINE_HEIGHT_RATIO,
  LINE_HEIGHT_RATIO,
  PAGE_COLORS,
  getBullet,
  getHeadingFontSize,
  LIST_INDENT,
  LIST_ITEM_GAP,
  QUOTE_INDENT,
} from './pageStyle';
import type { Progress } from './progress';
import { isRightToLeft } from './textProperties';

/** Deeper nesting is not indented further, so that the text keeps a readable width. */
const MAX_INDENT = 220;
const MARKER_DIGIT_WIDTH = 6;
const TAB_SPACES = '    ';

export type LeafBlock = Exclude<Block, { kind: 'list' | 'quote' }>;

interface Nesting {
  indent: number;
  listDepth: number;
  /** The indent of the bar of each enclosing quote. */
  quoteIndents: number[];
}

/** A block with its position in the enclosing lists and quotes, for the formats that set pages. */
export interface FlowItem extends Nesting {
  block: LeafBlock;
  /** Set on the first block of a list item, which is always a paragraph or a heading. */
  marker: { text: string; list: ListBlock; index: number } | null;
  gapBefore: number;
  /** The quote bars that run through the gap above the block. */
  continuedQuoteIndents: number[];
  isRightToLeft: boolean;
}

function getGapBefore(block: LeafBlock, continuesList: boolean, previous: FlowItem | undefined): number {
  if (!previous) return 0;
  if (block.kind === 'heading') return getHeadingFontSize(block.level);
  if (previous.block.kind === 'heading') return BLOCK_GAP * 0.75;
  if (block.kind !== 'paragraph' || previous.block.kind !== 'paragraph') return BLOCK_GAP * 1.5;
  return continuesList ? LIST_ITEM_GAP : BLOCK_GAP;
}

/** The default indent holds a marker of two digits. */
function getListIndent({ startNumber, items }: ListBlock): number {
  const digitCount = startNumber === null ? 0 : String(startNumber + items.length - 1).length;
  return LIST_INDENT + Math.max(0, digitCount - 2) * MARKER_DIGIT_WIDTH;
}

export async function flattenBlocks(blocks: Block[], progress: Progress): Promise<FlowItem[]> {
  const items: FlowItem[] = [];

  function addLeaf(block: LeafBlock, nesting: Nesting, marker: FlowItem['marker']): void {
    const previous = items[items.length - 1];
    const startsOuterList = nesting.listDepth === 1 && marker?.index === 0;
    items.push({
      ...nesting,
      block,
      marker,
      gapBefore: getGapBefore(block, nesting.listDepth > 0 && !startsOuterList, previous),
      continuedQuoteIndents: nesting.quoteIndents.slice(0, previous?.quoteIndents.length ?? 0),
      isRightToLeft: 'spans' in block && isRightToLeft(getSpansText(block.spans)),
    });
  }

  function addList(list: ListBlock, parent: Nesting): void {
    const indent = Math.min(MAX_INDENT, parent.indent + getListIndent(list));
    const nesting = { ...parent, indent, listDepth: parent.listDepth + 1 };
    list.items.forEach((itemBlocks, index) => {
      const text = list.startNumber === null ? getBullet(nesting.listDepth) : `${list.startNumber + index}.`;
      const [first] = itemBlocks;
      const startsWithText = first?.kind === 'paragraph' || first?.kind === 'heading';
      addLeaf(startsWithText ? first : { kind: 'paragraph', spans: [] }, nesting, { text, list, index });
      for (const block of itemBlocks.slice(startsWithText ? 1 : 0)) addBlock(block, nesting);
    });
  }

  function addBlock(block: Block, nesting: Nesting): void {
    if (block.kind === 'list') return addList(block, nesting);
    if (block.kind !== 'quote') return addLeaf(block, nesting, null);
    const indent = Math.min(MAX_INDENT, nesting.indent + QUOTE_INDENT);
    const quoteIndents = [...nesting.quoteIndents, nesting.indent];
    for (const child of block.blocks) addBlock(child, { ...nesting, indent, quoteIndents });
  }

  for (const block of blocks) {
    addBlock(block, { indent: 0, listDepth: 0, quoteIndents: [] });
    await progress.advance(0);
  }
  return items;
}

/** Counts one progress step per item, and one per row of a table. */
export function countSteps(items: FlowItem[]): number {
  return items.reduce((count, { block }) => count + (block.kind === 'table' ? block.rows.length : 1), 0);
}

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  padding: number;
  color: string;
}

export function getTextStyle({ block, quoteIndents }: FlowItem): TextStyle {
  const color = quoteIndents.length > 0 ? PAGE_COLORS.mutedText : PAGE_COLORS.text;
  if (block.kind === 'heading') {
    const fontSize = getHeadingFontSize(block.level);
    return { fontSize, lineHeight: fontSize * HEADING_LINE_HEIGHT_RATIO, padding: 0, color };
  }
  const [fontSize, padding] = block.kind === 'code' ? [CODE_FONT_SIZE, CODE_PADDING] : [BODY_FONT_SIZE, 0];
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, padding, color };
}

export function getTextSpans(block: Exclude<LeafBlock, { kind: 'table' | 'rule' }>): Span[] {
  if (block.kind !== 'code') return block.spans;
  return [{ ...createPlainSpan(block.text.replace(/\t/g, TAB_SPACES)), isCode: true }];
}
