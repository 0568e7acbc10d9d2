import type { Env, Token } from 'markdown-it';
import { createPlainSpan, getSpansText, type Span } from './blocks';
import { markdownParser } from './parser';

/** An underscore after a letter or digit cannot open emphasis, and an entity ends with a semicolon. */
const INLINE_SYNTAX = /[\n\\`*[<]|~~|(?:^|[^A-Za-z\d])_|&[#\w]+;/;
/** Much faster to search for than `INLINE_SYNTAX`, of which it is a superset. */
const INLINE_SYNTAX_CHARACTER = /[\n\\`*[<~_&]/;

/** Returns false only where `content` is literal text. */
export function hasInlineSyntax(content: string): boolean {
  return INLINE_SYNTAX_CHARACTER.test(content) && INLINE_SYNTAX.test(content);
}

function hasSameStyle(first: Span, second: Span): boolean {
  return (
    first.isBold === second.isBold &&
    first.isItalic === second.isItalic &&
    first.isStruck === second.isStruck &&
    first.isCode === second.isCode &&
    first.href === second.href
  );
}

function convertInlineTokens(tokens: Token[]): Span[] {
  const spans: Span[] = [];
  let boldDepth = 0;
  let italicDepth = 0;
  let struckDepth = 0;
  let href: string | null = null;

  function appendText(text: string, isCode = false): void {
    if (text === '') return;
    const isBold = boldDepth > 0;
    const span = { text, isBold, isItalic: italicDepth > 0, isStruck: struckDepth > 0, isCode, href };
    const previous = spans[spans.length - 1];
    if (previous && hasSameStyle(previous, span)) previous.text += text;
    else spans.push(span);
  }

  for (const token of tokens) {
    if (token.tag === 'strong') boldDepth += token.nesting;
    else if (token.tag === 'em') italicDepth += token.nesting;
    else if (token.tag === 's') struckDepth += token.nesting;
    else if (token.type === 'link_open') href = String(token.attrGet('href') ?? '') || null;
    else if (token.type === 'link_close') href = null;
    else if (token.type === 'hardbreak') appendText('\n');
    else if (token.type === 'softbreak') appendText(' ');
    // Images are never loaded, so their description stands in.
    else if (token.type === 'image') appendText(getSpansText(convertInlineTokens(token.children ?? [])));
    else appendText(token.content, token.type === 'code_inline');
  }
  return spans;
}

/** Parses the `content` of an inline token. `env` holds the link reference definitions. */
export function parseSpans(content: string, env: Env): Span[] {
  if (content === '') return [];
  if (!hasInlineSyntax(content)) return [createPlainSpan(content)];
  return convertInlineTokens(markdownParser.parseInline(content, env)[0]?.children ?? []);
}
