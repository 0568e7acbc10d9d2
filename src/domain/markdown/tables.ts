import type { Env } from 'markdown-it';
import { getCellTexts, getLeafBlocks, getSpansText } from './blocks';
import { convertTokens } from './parseBlocks';
import { normalizeSource, tokenizeMatchingSections, type Section } from './sections';
import { hasInlineSyntax, parseSpans } from './spans';
import { splitTableRow } from './tableRows';

/** Matches the end of every delimiter row, such as "|---|--:|". */
const DELIMITER_ROW_END = /-:?[ \t|]*$/;

/** The cell texts of each row with inline markup, by its line. */
type RowCache = Map<string, string[]>;

/** The rows of the last call. An edit changes few of them, and inline markup is slow to parse. */
let previousRows: RowCache = new Map();

function parseRowTexts(line: string, columnCount: number, env: Env, parsedRows: RowCache): string[] {
  if (!hasInlineSyntax(line)) return splitTableRow(line, columnCount);
  const cachedTexts = previousRows.get(line);
  // The text of "[a]" depends on the link reference definitions, which an edit may add or remove.
  const isCacheable = env.references === undefined || !line.includes('[');
  const texts =
    isCacheable && cachedTexts?.length === columnCount
      ? cachedTexts
      : splitTableRow(line, columnCount).map((cell) => getSpansText(parseSpans(cell, env)));
  if (isCacheable) parsedRows.set(line, texts);
  return [...texts];
}

function parseTables({ tokens, tableBodyLines }: Section, env: Env, parsedRows: RowCache): string[][][] {
  return getLeafBlocks(convertTokens(tokens, env))
    .filter((block) => block.kind === 'table')
    .map((table) =>
      getCellTexts(table).concat(
        tableBodyLines.map((line) => parseRowTexts(line, table.alignments.length, env, parsedRows)),
      ),
    );
}

/** Returns the cell texts of each table, header row first. It parses only the sections that may hold one. */
export function findTables(markdown: string): string[][][] {
  const env: Env = {};
  const parsedRows: RowCache = new Map();
  const tables = tokenizeMatchingSections(normalizeSource(markdown), env, DELIMITER_ROW_END)
    .filter(({ tokens }) => tokens.some((token) => token.type === 'table_open'))
    .flatMap((section) => parseTables(section, env, parsedRows));
  previousRows = parsedRows;
  return tables;
}
