import type { Env, Token } from 'markdown-it';
import type { Block, ColumnAlignment, ListBlock, Span, TableBlock } from './blocks';
import { normalizeSource, tokenizeMatchingSections, tokenizeSection } from './sections';
import { parseSpans } from './spans';
import { splitTableRow } from './tableRows';

/** Short enough that a phone parses one section within a few frames. */
const MIN_SECTION_LENGTH = 8192;
const TABLE_START = '\n\n|';

const ALIGNMENT_BY_STYLE: Record<string, ColumnAlignment> = {
  'text-align:left': 'left',
  'text-align:center': 'center',
  'text-align:right': 'right',
};

/** Builds blocks from markdown-it's flat list of block tokens. */
export function convertTokens(tokens: Token[], env: Env): Block[] {
  let index = 0;

  /** Returns the next token, or null after consuming the closing token at `level`. */
  function readToken(level: number): Token | null {
    const token = tokens[index++];
    return token && token.level > level ? token : null;
  }

  function readSpans(): Span[] {
    const spans = parseSpans(tokens[index]?.content ?? '', env);
    index += 2;
    return spans;
  }

  function readTable(level: number): TableBlock {
    const table: TableBlock = { kind: 'table', alignments: [], rows: [] };
    let row: Span[][] = [];
    for (let token = readToken(level); token; token = readToken(level)) {
      if (token.type === 'tr_open') table.rows.push((row = []));
      else if (token.type === 'td_open') row.push(readSpans());
      else if (token.type === 'th_open') {
        table.alignments.push(ALIGNMENT_BY_STYLE[String(token.attrGet('style'))] ?? null);
        row.push(readSpans());
      }
    }
    return table;
  }

  function readList(level: number, startNumber: number | null): ListBlock {
    const items: Block[][] = [];
    for (let item = readToken(level); item; item = readToken(level)) items.push(readBlocks(item.level));
    return { kind: 'list', startNumber, items };
  }

  function readBlock(token: Token): Block | null {
    switch (token.type) {
      case 'heading_open':
        return { kind: 'heading', level: Number(token.tag.slice(1)), spans: readSpans() };
      case 'paragraph_open':
        return { kind: 'paragraph', spans: readSpans() };
      case 'blockquote_open':
        return { kind: 'quote', blocks: readBlocks(token.level) };
      case 'bullet_list_open':
        return readList(token.level, null);
      case 'ordered_list_open':
        return readList(token.level, Number(token.attrGet('start') ?? 1));
      case 'table_open':
        return readTable(token.level);
      case 'fence':
      case 'code_block':
        return { kind: 'code', text: token.content.replace(/\n$/, '') };
      case 'hr':
        return { kind: 'rule' };
      default:
        return null;
    }
  }

  function readBlocks(level: number): Block[] {
    const blocks: Block[] = [];
    for (let token = readToken(level); token; token = readToken(level)) {
      const block = readBlock(token);
      if (block) blocks.push(block);
    }
    return blocks;
  }

  return readBlocks(-1);
}

/** Ends a section before a table, so that the table is a section of its own. */
function getMinEndIndex(source: string, startIndex: number): number {
  const text = source.slice(startIndex, startIndex + MIN_SECTION_LENGTH + TABLE_START.length);
  const tableIndex = text.indexOf(TABLE_START);
  return startIndex + (tableIndex < 0 ? MIN_SECTION_LENGTH : tableIndex);
}

/** Parses `markdown` section by section, so that a caller can pause. `fraction` is the part parsed so far. */
export function* parseSections(markdown: string): Generator<{ blocks: Block[]; fraction: number }> {
  const source = normalizeSource(markdown);
  const env: Env = {};
  // A link may precede its reference definition.
  tokenizeMatchingSections(source, env);
  for (let startIndex = 0; startIndex < source.length;) {
    const section = tokenizeSection(source, startIndex, getMinEndIndex(source, startIndex), env);
    const blocks = convertTokens(section.tokens, env);
    const [table] = blocks;
    if (table?.kind === 'table') {
      let parsedLength = 0;
      for (const line of section.tableBodyLines) {
        table.rows.push(splitTableRow(line, table.alignments.length).map((cell) => parseSpans(cell, env)));
        parsedLength += line.length;
        if (parsedLength < MIN_SECTION_LENGTH) continue;
        startIndex += parsedLength;
        parsedLength = 0;
        yield { blocks: [], fraction: startIndex / source.length };
      }
    }
    startIndex = section.endIndex;
    yield { blocks, fraction: startIndex / source.length };
  }
}

export function parseBlocks(markdown: string): Block[] {
  return Array.from(parseSections(markdown)).flatMap((section) => section.blocks);
}
