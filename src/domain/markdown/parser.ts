import createMarkdownIt, { type MarkdownIt, type StateInline } from 'markdown-it';

const LINE_BREAK_TAG = /<br ?\/?>/iy;

function tokenizeLineBreakTag(state: StateInline, isSilent: boolean): boolean {
  LINE_BREAK_TAG.lastIndex = state.pos;
  if (!LINE_BREAK_TAG.test(state.src) || LINE_BREAK_TAG.lastIndex > state.posMax) return false;
  if (!isSilent) state.push('hardbreak', 'br', 0);
  state.pos = LINE_BREAK_TAG.lastIndex;
  return true;
}

/**
 * Creates a parser for the stored dialect: CommonMark with GFM tables and strikethrough.
 * `<br>` gives a `hardbreak` token, and all other HTML is literal text.
 */
export function createMarkdownParser(): MarkdownIt {
  const parser = createMarkdownIt({ html: false, linkify: false, typographer: false });
  parser.inline.ruler.before('autolink', 'line_break_tag', tokenizeLineBreakTag);
  return parser;
}

export const markdownParser = createMarkdownParser();
