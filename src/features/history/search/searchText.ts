/** About 5 ms of work on a slow phone, so that a long document never blocks typing. */
const CHUNK_LENGTH = 24_000;

const LINK_PATTERN = /\[([^[\]\n]*)\]\([^()\s]*\)/g;
const LINE_MARKER_PATTERN = /\n(?:(?:[ \t]*(?:#{1,6}|[-+>]) )+|[ |:-]{3,}$|```.*$)/gm;
const CELL_BOUNDARY_PATTERN = /(\\\|)| ?\| ?|<br>/g;
/** Group 1 is an escaped character and group 2 is an asterisk that stands alone. Both are text. */
const INLINE_MARKER_PATTERN = /\\([!-/:-@[-`{-~\n])|( \* )|[*`]|~~|\b_+|_+\b/g;

/** Combining accents, Hebrew and Arabic vowel marks, and the soft hyphen. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u00ad]/g;

/** The characters that have no Unicode decomposition, as people type them on a plain keyboard. */
const EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};
const EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

/** Removes the markers that depend on their position in the line, or that enclose spaces. */
function stripLineMarkers(markdown: string): string {
  // A pattern that starts with a line feed is three times as fast as one that starts with "^".
  return `\n${markdown}`.replace(LINK_PATTERN, '$1').replace(LINE_MARKER_PATTERN, '\n').slice(1);
}

function stripWordMarkers(text: string): string {
  return text
    .replace(CELL_BOUNDARY_PATTERN, (_, escapedPipe?: string) => escapedPipe ?? ' ')
    .replace(INLINE_MARKER_PATTERN, '$1$2');
}

/** Removes Markdown markers without parsing, which would cost a hundred times as much. */
export function stripMarkers(markdown: string): string {
  return stripWordMarkers(stripLineMarkers(markdown));
}

/** Removes the differences that a search ignores: case, accents and ligatures. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(EQUIVALENT_PATTERN, (character) => EQUIVALENTS[character] ?? character);
}

/** Returns the folded words of `query`. A document matches when it contains all of them. */
export function parseQuery(query: string): string[] {
  return foldText(stripMarkers(query)).split(/\s+/).filter(Boolean);
}

/**
 * Returns the distinct words of `markdown`, folded and without markers.
 * Patterns are slow without a JIT compiler, so most of them run after the repeated words are dropped.
 */
export function foldDistinctWords(markdown: string): string {
  const words = new Set(stripLineMarkers(markdown).replaceAll('\n', ' ').split(' '));
  return foldText(stripWordMarkers(` ${[...words].join(' ')} `));
}

/** Splits `markdown` at line ends, or at spaces within a very long line. */
export function* splitChunks(markdown: string): Generator<string> {
  for (let start = 0; start < markdown.length;) {
    const chunk = markdown.slice(start, start + CHUNK_LENGTH);
    const isLast = start + chunk.length === markdown.length;
    const length = isLast
      ? chunk.length
      : chunk.lastIndexOf('\n') + 1 || chunk.lastIndexOf(' ') + 1 || chunk.length;
    yield chunk.slice(0, length);
    start += length;
  }
}
