import type { Text } from '@codemirror/state';
import type { Tree } from '@lezer/common';
import { Strikethrough, parser } from '@lezer/markdown';

const MAX_CONTEXT_LINE_COUNT = 20;
const MAX_CONTEXT_LENGTH = 4000;

const syntaxParser = parser.configure([Strikethrough, { remove: ['HTMLBlock', 'HTMLTag'] }]);

/**
 * The syntax tree of a part of the document. A whole-document tree costs time in proportion to the
 * document on each keystroke, and a long table or list is a single block that is parsed again in full.
 */
export interface SyntaxWindow {
  tree: Tree;
  /** Added to a position in `tree`, this gives the offset in the document. */
  baseOffset: number;
}

/** Returns the start of the line that begins the block at `offset`, looking back a bounded distance. */
export function findWindowStart(doc: Text, offset: number): number {
  let line = doc.lineAt(offset);
  for (let lineCount = 0; lineCount < MAX_CONTEXT_LINE_COUNT && line.number > 1; lineCount++) {
    const previousLine = doc.line(line.number - 1);
    if (!previousLine.text.trim() && /^\S/.test(line.text)) break;
    line = previousLine;
  }
  return Math.max(line.from, offset - MAX_CONTEXT_LENGTH);
}

/** Parses from `from` to the end of the line at `to`. `openFence` is the code fence that is open at `from`. */
export function parseWindow(doc: Text, from: number, to: number, openFence: string | null): SyntaxWindow {
  const prefix = openFence ? `${openFence}\n` : '';
  const end = Math.min(doc.lineAt(to).to, to + MAX_CONTEXT_LENGTH);
  return { tree: syntaxParser.parse(prefix + doc.sliceString(from, end)), baseOffset: from - prefix.length };
}
