/** A run of text in one style. A hard line break is a "\n" in `text`. */
export interface Span {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  isStruck: boolean;
  isCode: boolean;
  href: string | null;
}

export type ColumnAlignment = 'left' | 'center' | 'right';

/** The first row is the header, and every row has one cell per entry of `alignments`. */
export interface TableBlock {
  kind: 'table';
  /** Null where the Markdown sets no alignment. */
  alignments: (ColumnAlignment | null)[];
  rows: Span[][][];
}

export interface ListBlock {
  kind: 'list';
  /** Null for a bullet list. */
  startNumber: number | null;
  items: Block[][];
}

/** The parsed form of the stored Markdown, which every exporter reads. */
export type Block =
  | { kind: 'heading'; level: number; spans: Span[] }
  | { kind: 'paragraph'; spans: Span[] }
  | { kind: 'quote'; blocks: Block[] }
  | { kind: 'code'; text: string }
  | { kind: 'rule' }
  | ListBlock
  | TableBlock;

export function createPlainSpan(text: string): Span {
  return { text, isBold: false, isItalic: false, isStruck: false, isCode: false, href: null };
}

export function getSpansText(spans: Span[]): string {
  let text = '';
  for (const span of spans) text += span.text;
  return text;
}

/** Returns the blocks that hold no other block, in reading order. */
export function getLeafBlocks(blocks: Block[]): Block[] {
  return blocks.flatMap((block) => {
    if (block.kind === 'quote') return getLeafBlocks(block.blocks);
    return block.kind === 'list' ? getLeafBlocks(block.items.flat()) : block;
  });
}

export function getCellTexts(table: TableBlock): string[][] {
  return table.rows.map((row) => row.map(getSpansText));
}
