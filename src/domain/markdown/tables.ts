import type { Env } from 'markdown-it';
import { getCellTexts, getLeafBlocks } from './blocks';
import { convertTokens } from './parseBlocks';
import { normalizeSource, tokenizeMatchingSections } from './sections';

/** Matches the end of every delimiter row, such as "|---|--:|". */
const DELIMITER_ROW_END = /-:?[ \t|]*$/;

/** Returns the cell texts of each table, header row first. It parses only the sections that may hold one. */
export function findTables(markdown: string): string[][][] {
  const env: Env = {};
  return tokenizeMatchingSections(normalizeSource(markdown), env, DELIMITER_ROW_END)
    .filter((tokens) => tokens.some((token) => token.type === 'table_open'))
    .flatMap((tokens) => getLeafBlocks(convertTokens(tokens, env)))
    .filter((block) => block.kind === 'table')
    .map(getCellTexts);
}
