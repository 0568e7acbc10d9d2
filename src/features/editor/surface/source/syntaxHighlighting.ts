import type { Range, Text } from '@codemirror/state';
import {
  Decoration,
  ViewPlugin,
  type DecorationSet,
  type EditorView,
  type ViewUpdate,
} from '@codemirror/view';
import { trackFence } from '../codeFence';
import { findRanges } from '../textRanges';
import { findWindowStart, parseWindow } from './syntaxWindow';

const CLASS_BY_NODE_NAME: [pattern: RegExp, className: string][] = [
  [/Heading\d$/, 'syntax-heading'],
  [/^StrongEmphasis$/, 'syntax-bold'],
  [/^Emphasis$/, 'syntax-italic'],
  [/^Strikethrough$/, 'syntax-strike'],
  [/^(URL|CodeText|InlineCode)$/, 'syntax-literal'],
  [/Mark$|^(HorizontalRule|HardBreak)$/, 'syntax-marker'],
];
const TABLE_SYNTAX = /^\|[-:| ]+$|(?<!\\)\||<br>/gm;

function findOpenFence(doc: Text, offset: number): string | null {
  let openFence: string | null = null;
  for (const line of doc.iterLines(1, doc.lineAt(offset).number)) openFence = trackFence(openFence, line);
  return openFence;
}

class SyntaxHighlighter {
  decorations: DecorationSet;
  /** The last result of `findOpenFence`, which stays valid until the text before `offset` changes. */
  private fenceCache: { offset: number; openFence: string | null } | null = null;

  constructor(view: EditorView) {
    this.decorations = this.decorateViewport(view);
  }

  update(update: ViewUpdate): void {
    if (this.fenceCache && update.changes.touchesRange(0, this.fenceCache.offset)) this.fenceCache = null;
    if (update.docChanged || update.viewportChanged) this.decorations = this.decorateViewport(update.view);
  }

  private decorateViewport({ state: { doc }, visibleRanges }: EditorView): DecorationSet {
    const marks: Range<Decoration>[] = [];
    const addMark = (className: string, from: number, to: number): void => {
      if (from < to) marks.push(Decoration.mark({ class: className }).range(from, to));
    };
    for (const { from, to } of visibleRanges) {
      const offset = findWindowStart(doc, from);
      if (this.fenceCache?.offset !== offset)
        this.fenceCache = { offset, openFence: findOpenFence(doc, offset) };
      const { tree, baseOffset } = parseWindow(doc, offset, to, this.fenceCache.openFence);
      tree.iterate({
        enter(node) {
          const className = CLASS_BY_NODE_NAME.find(([pattern]) => pattern.test(node.name))?.[1];
          if (className)
            addMark(className, Math.max(from, baseOffset + node.from), Math.min(to, baseOffset + node.to));
        },
      });
      for (const range of findRanges(doc.sliceString(from, to), TABLE_SYNTAX, from)) {
        addMark('syntax-table', range.from, range.to);
      }
    }
    return Decoration.set(marks, true);
  }
}

export const syntaxHighlighting = ViewPlugin.fromClass(SyntaxHighlighter, {
  decorations: (highlighter) => highlighter.decorations,
});
