import type { Node } from '@tiptap/pm/model';
import { Transform } from '@tiptap/pm/transform';
import { findRanges, type TextRange } from '../textRanges';

const textByDoc = new WeakMap<Node, string>();

/** Returns the visible text of `doc`, with line feeds as filler so that each index is a document position. */
function getSearchText(doc: Node): string {
  let text = textByDoc.get(doc);
  if (text !== undefined) return text;
  const parts: string[] = [];
  let length = 0;
  doc.descendants((node, position) => {
    if (!node.text) return;
    parts.push('\n'.repeat(position - length), node.text);
    length = position + node.nodeSize;
  });
  text = parts.join('');
  textByDoc.set(doc, text);
  return text;
}

/** Finds `pattern` in the visible text, across formatting. `skipsHeader` leaves out a repeated table header. */
export function findInDoc(doc: Node, pattern: RegExp, skipsHeader: boolean): TextRange[] {
  const startPosition = skipsHeader ? doc.child(0).child(0).nodeSize : 0;
  return findRanges(getSearchText(doc).slice(startPosition), pattern, startPosition);
}

/** Each replacement takes the formatting of the first character of its match. */
export function replaceInDoc(doc: Node, matches: TextRange[], replacement: string): Node {
  const transform = new Transform(doc);
  for (const { from, to } of [...matches].reverse()) {
    transform.replaceWith(
      from,
      to,
      replacement ? doc.type.schema.text(replacement, doc.nodeAt(from)?.marks) : [],
    );
  }
  return transform.doc;
}
