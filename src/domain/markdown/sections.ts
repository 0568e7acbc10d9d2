import type { Env, Token } from 'markdown-it';
import { markdownParser } from './parser';

/*
 * A section is a part of the source that parses alone as it does in the whole document. One starts after
 * an empty line, at an unindented line that is not a list item, outside fenced code: no block is open there.
 */
const SECTION_BOUNDARY = /\n\n(?=[^\s\d*+-])/g;
const SECTION_FIRST_CHARACTER = /[^\s\d*+-]/;

export interface Section {
  /** Block tokens. Their inline content is not parsed. */
  tokens: Token[];
  /** Where the section is one table, its body rows. `tokens` then hold only the header row. */
  tableBodyLines: string[];
  endIndex: number;
}

/** Applies CommonMark's input rules, which the functions of this module require of `source`. */
export function normalizeSource(markdown: string): string {
  // Searching for a string is much faster than for a pattern where there is no JIT compiler.
  return markdown.replaceAll('\r\n', '\n').replaceAll('\r', '\n').replaceAll('\0', '\uFFFD');
}

function findNextBoundary(source: string, fromIndex: number): number {
  SECTION_BOUNDARY.lastIndex = fromIndex;
  return SECTION_BOUNDARY.test(source) ? SECTION_BOUNDARY.lastIndex : source.length;
}

function findPreviousBoundary(source: string, fromIndex: number, minIndex: number): number {
  let index = source.lastIndexOf('\n\n', fromIndex - 2);
  while (index >= minIndex && index > 0) {
    if (SECTION_FIRST_CHARACTER.test(source.charAt(index + 2))) return index + 2;
    index = source.lastIndexOf('\n\n', index - 1);
  }
  return minIndex;
}

/** `text` ends with an empty line, which a closed fence does not include. */
function endsInsideFence(text: string, tokens: Token[]): boolean {
  const lastToken = tokens[tokens.length - 1];
  return lastToken?.type === 'fence' && lastToken.map?.[1] === text.split('\n').length - 1;
}

function tokenizeBlocks(text: string, env: Env): Token[] {
  const tokens: Token[] = [];
  markdownParser.block.parse(text, markdownParser, env, tokens);
  return tokens;
}

/**
 * Returns the table at `startIndex` if each line up to the next empty one starts with "|", else null.
 * Such a line cannot start another block, so the body rows need no tokens, which cost most in a long table.
 */
function tokenizeTableHeader(source: string, startIndex: number): Section | null {
  if (source[startIndex] !== '|') return null;
  const emptyLineIndex = source.indexOf('\n\n', startIndex);
  let endIndex = emptyLineIndex < 0 ? source.length : emptyLineIndex;
  while (source[endIndex] === '\n') endIndex++;
  const text = source.slice(startIndex, endIndex);
  const lines = text.split('\n').filter((line) => line !== '');
  if (!lines.every((line) => line[0] === '|')) return null;
  const tokens = tokenizeBlocks(lines.slice(0, 2).join('\n'), {});
  const columnCount = tokens.filter((token) => token.type === 'th_open').length;
  // More cells than characters means that most are left out. markdown-it limits how many it fills in.
  if (columnCount === 0 || columnCount * lines.length > text.length) return null;
  return { tokens, tableBodyLines: lines.slice(2), endIndex };
}

/**
 * Tokenizes the table at the section boundary `startIndex`, or else the text from there to the first
 * boundary after `minEndIndex`.
 */
export function tokenizeSection(source: string, startIndex: number, minEndIndex: number, env: Env): Section {
  const tableSection = tokenizeTableHeader(source, startIndex);
  if (tableSection) return tableSection;
  const endIndex = findNextBoundary(source, minEndIndex);
  const text = source.slice(startIndex, endIndex);
  const tokens = tokenizeBlocks(text, env);
  if (endIndex === source.length || !endsInsideFence(text, tokens))
    return { tokens, tableBodyLines: [], endIndex };
  // Doubling the length keeps the total time linear in the length of the fenced code.
  return tokenizeSection(source, startIndex, endIndex + text.length, env);
}

/**
 * Tokenizes only the sections that contain a match of `pattern`, a link reference definition or a code
 * fence. Afterwards `env` holds all link reference definitions of `source`.
 */
export function tokenizeMatchingSections(source: string, env: Env, pattern?: RegExp): Section[] {
  const search = new RegExp(`\`\`\`|~~~|\\]:${pattern ? `|${pattern.source}` : ''}`, 'gm');
  const sections: Section[] = [];
  let endIndex = 0;
  for (let match = search.exec(source); match; match = search.exec(source)) {
    const startIndex = findPreviousBoundary(source, match.index, endIndex);
    const section = tokenizeSection(source, startIndex, match.index, env);
    sections.push(section);
    endIndex = section.endIndex;
    search.lastIndex = endIndex;
  }
  return sections;
}
