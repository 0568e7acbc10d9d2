import { Mark, type Attrs, type Node, type Schema } from '@tiptap/pm/model';
import type { Token } from 'markdown-it';
import { createMarkdownParser } from '@/domain/markdown/parser';
import { findRanges, type TextRange } from '../textRanges';

/** A top-level node with the range of its source, trailing whitespace excluded. */
export interface ParsedBlock extends TextRange {
  node: Node;
}

const MARK_BY_TAG: Record<string, string> = { strong: 'bold', em: 'italic', s: 'strike', a: 'link' };

const parser = createMarkdownParser();
// Addresses are written back as they were read, without percent-encoding.
parser.normalizeLink = (url) => url;
parser.normalizeLinkText = (url) => url;

function convertInline(schema: Schema, tokens: Token[]): Node[] {
  const nodes: Node[] = [];
  const markStack: (readonly Mark[])[] = [];
  let marks = Mark.none;
  for (const token of tokens) {
    const markName = MARK_BY_TAG[token.tag];
    const title = token.attrGet('title');
    if (markName && token.nesting === 1) {
      markStack.push(marks);
      marks = schema.mark(markName, { url: token.attrGet('href'), title }).addToSet(marks);
    } else if (markName) {
      marks = markStack.pop() ?? Mark.none;
    } else if (token.type === 'hardbreak') {
      nodes.push(schema.node('hardBreak', null, undefined, marks));
    } else if (token.type === 'image') {
      const description = convertInline(schema, token.children ?? []).map((node) => node.textContent);
      const attrs = { url: token.attrGet('src'), title, description: description.join('') };
      nodes.push(schema.node('image', attrs, undefined, marks));
    } else if (token.type === 'softbreak') {
      nodes.push(schema.text(' ', marks));
    } else if (token.content) {
      nodes.push(
        schema.text(
          token.content,
          token.type === 'code_inline' ? schema.mark('code').addToSet(marks) : marks,
        ),
      );
    }
  }
  return nodes;
}

export function parseInline(schema: Schema, source: string): Node[] {
  return convertInline(schema, parser.parseInline(source, {})[0]?.children ?? []);
}

/** Returns the nodes for `token`, whose content has been converted to `children`. */
function convertBlock(schema: Schema, token: Token, children: Node[], isLoose: boolean): Node[] {
  const createNode = (typeName: string, attrs: Attrs | null = null, content = children): Node[] => {
    const node = schema.nodes[typeName]?.createAndFill(attrs, content);
    if (!node) throw new Error(`Content of token ${token.type} does not fit node type ${typeName}`);
    return [node];
  };
  switch (token.type) {
    case 'inline':
      return convertInline(schema, token.children ?? []);
    case 'paragraph_open':
      return createNode('paragraph');
    case 'heading_open':
      return createNode('heading', { level: Number(token.tag.slice(1)) });
    case 'blockquote_open':
      return createNode('blockquote');
    case 'bullet_list_open':
      return createNode('bulletList', { isLoose, marker: token.markup });
    case 'ordered_list_open':
      return createNode('orderedList', {
        isLoose,
        marker: token.markup,
        start: Number(token.attrGet('start') ?? 1),
      });
    case 'list_item_open':
      return createNode('listItem');
    case 'table_open':
      return createNode('table');
    case 'tr_open':
      return createNode('tableRow');
    case 'th_open':
    case 'td_open': {
      const align = /left|center|right/.exec(String(token.attrGet('style')))?.[0] ?? null;
      return createNode('tableCell', { align }, createNode('paragraph'));
    }
    case 'fence':
    case 'code_block': {
      const text = token.content.replace(/\n$/, '');
      return createNode(
        'codeBlock',
        { language: token.info.trim() || null },
        text ? [schema.text(text)] : [],
      );
    }
    case 'hr':
      return createNode('horizontalRule');
    default:
      return children;
  }
}

export function parseMarkdown(schema: Schema, source: string): ParsedBlock[] {
  const lineOffsets = [0, ...findRanges(source, /\r\n?|\n/g).map((lineBreak) => lineBreak.to)];
  const blocks: ParsedBlock[] = [];
  const stack: { token: Token; children: Node[]; isLoose: boolean }[] = [];

  function addBlock(node: Node, from: number, end: number): void {
    const length = source.slice(from, end).replace(/(\r?\n[ \t]*)+$/, '').length;
    blocks.push({ node, from, to: from + length });
  }

  /** Link reference definitions give no tokens. They are shown as text, so that no edit drops them unseen. */
  function addSkippedText(end: number): void {
    const start = blocks.at(-1)?.to ?? 0;
    const skippedText = source.slice(start, end);
    const text = skippedText.trim();
    if (!text) return;
    const node = schema.node('paragraph', null, schema.text(text.replace(/\s+/g, ' ')));
    addBlock(node, start + skippedText.indexOf(text), end);
  }

  for (const token of parser.parse(source, {})) {
    if (token.nesting === 1) {
      // A paragraph's grandparent is its list, and markdown-it hides the paragraphs of a tight list.
      const grandparent = stack.at(-2);
      if (grandparent && token.type === 'paragraph_open' && !token.hidden) grandparent.isLoose = true;
      stack.push({ token, children: [], isLoose: false });
      continue;
    }
    const frame = (token.nesting === -1 && stack.pop()) || { token, children: [], isLoose: false };
    const nodes = convertBlock(schema, frame.token, frame.children, frame.isLoose);
    const parent = stack.at(-1);
    if (parent) {
      for (const node of nodes) parent.children.push(node);
    } else if (nodes[0] && frame.token.map) {
      const [from = 0, end = 0] = frame.token.map.map((line) => lineOffsets[line] ?? source.length);
      addSkippedText(from);
      addBlock(nodes[0], from, end);
    }
  }
  addSkippedText(source.length);
  return blocks;
}
