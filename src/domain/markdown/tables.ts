import type { Env } from 'markdown-it';
import { getCellTexts, getLeafBlocks, getSpansText } from './blocks';
import { convertTokens } from './parseBlocks';
import { normalizeSource, tokenizeMatchingSections, type Section } from './sections';
import { hasInlineSyntax, parseSpans } from './spans';
import { splitTableRow } from './tableRows';

/** Matches the end of every delimiter row, such as "|---|--:|". */
const DELIMITER_ROW_END = /-:?[ \t|]*$/;

function parseRowTexts(line: string, columnCount: number, env: Env): string[] {
  const cells = splitTableRow(line, columnCount);
  return hasInlineSyntax(line) ? cells.map((cell) => getSpansText(parseSpans(cell, env))) : cells;
}

function parseTables({ tokens, tableBodyLines }: Section, env: Env): string[][][] {
  return getLeafBlocks(convertTokens(tokens, env))
    .filter((block) => block.kind === 'table')
    .map((table) =>
      getCellTexts(table).concat(
        tableBodyLines.map((line) => parseRowTexts(line, table.alignments.length, env)),
      ),
    );
}

/** Returns the cell texts of each table, header row first. It parses only the sections that may hold one. */
export function findTables(markdown: string): string[][][] {
  const env: Env = {};
  return tokenizeMatchingSections(normalizeSource(markdown), env, DELIMITER_ROW_END)
    .filter(({ tokens }) => tokens.some((token) => token.type === 'table_open'))
    .flatMap((section) => parseTables(section, env));
}
