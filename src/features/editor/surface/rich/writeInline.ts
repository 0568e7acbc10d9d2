import { Fragment, type Mark, type Node } from '@tiptap/pm/model';
import { parseInline } from './parseMarkdown';
import { describeInline } from './structure';

/** `paragraph` content may span lines. Headings and table cells stay on one line and break with `<br>`. */
export type InlineContext = 'paragraph' | 'singleLine';

interface Piece {
  kind: 'text' | 'syntax' | 'opener' | 'closer';
  source: string;
}

interface WriteOptions {
  lineBreak: string;
  italicDelimiter: '*' | '_';
  escapePattern: RegExp;
}

/** Characters that could start inline syntax where they stand. */
const INLINE_SYNTAX = /[\\`*~]|(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])|<(?!\s)|&(?=#?\w+;)/gu;
const INLINE_SYNTAX_AND_BRACKETS = new RegExp(`${INLINE_SYNTAX.source}|[[\\]]`, 'gu');
/** The position in a line where a backslash stops it from starting a block. */
const BLOCK_SYNTAX =
  /^(?=#{1,6}(?:\s|$)|>|[-+](?:\s|$)|=+\s*$|[-:|][-:|\s]*$)|(?<=^\d{1,9})(?=[.)](?:\s|$))/gm;
const WORD_CHARACTER = /[^\s\p{P}\p{S}]/u;

const encodeCharacter = (character: string): string => `&#${character.codePointAt(0)};`;
const escapeText = (text: string, pattern: RegExp): string => text.replace(pattern, '\\$&');

function writeCode(text: string): string {
  const longestRun = Math.max(0, ...(text.match(/`+/g) ?? []).map((run) => run.length));
  const fence = '`'.repeat(longestRun + 1);
  const padding = /^`|`$|^ .*\S.* $/.test(text) ? ' ' : '';
  return fence + padding + text + padding + fence;
}

function writeDestination({ url, title }: Mark['attrs']): string {
  const escapedUrl = escapeText(url, /[\\()<>]|&(?=#?\w+;)/g).replace(/\s/g, encodeURIComponent);
  if (!title) return `(${escapedUrl})`;
  return `(${escapedUrl || '<>'} "${escapeText(title, /[\\"]|&(?=#?\w+;)/g).replace(/\s/g, ' ')}")`;
}

function writeLeaf(node: Node, options: WriteOptions): Piece {
  if (node.type.name === 'hardBreak') return { kind: 'text', source: options.lineBreak };
  if (node.type.name === 'image') {
    const description = escapeText(node.attrs.description, INLINE_SYNTAX_AND_BRACKETS);
    return { kind: 'syntax', source: `![${description}]${writeDestination(node.attrs)}` };
  }
  const text = node.textContent.replace(/[\r\n]/g, ' ');
  // `code` is the only mark that reaches a leaf.
  if (node.marks.length > 0) return { kind: 'syntax', source: writeCode(text) };
  return { kind: 'text', source: escapeText(text, options.escapePattern) };
}

/** Splits `nodes` into leading whitespace, content and trailing whitespace. Hard breaks count as whitespace. */
function splitOuterWhitespace(nodes: readonly Node[]): [leading: Node[], content: Node[], trailing: Node[]] {
  const fragment = Fragment.from(nodes);
  const text = nodes
    .map((node) => {
      if (node.type.name === 'hardBreak') return ' ';
      const isCode = node.marks.some((mark) => mark.type.name === 'code');
      return node.text === undefined || isCode ? 'x'.repeat(node.nodeSize) : node.text;
    })
    .join('');
  const from = text.length - text.trimStart().length;
  const to = Math.max(from, text.trimEnd().length);
  const cutNodes = (start: number, end: number): Node[] => [...fragment.cut(start, end).content];
  return [cutNodes(0, from), cutNodes(from, to), cutNodes(to, text.length)];
}

function writeLink(link: Mark, content: Node[], options: WriteOptions): Piece[] {
  const [first] = content;
  const { url, title } = link.attrs;
  const isAutolink = content.length === 1 && first?.text === url && first?.marks.length === 0 && !title;
  if (isAutolink && /^(https?|ftp|mailto):[^\s<>|]+$/.test(url))
    return [{ kind: 'syntax', source: `<${url}>` }];
  return [
    { kind: 'syntax', source: '[' },
    ...writePieces(content, options),
    { kind: 'syntax', source: `]${writeDestination(link.attrs)}` },
  ];
}

function writeMarked(mark: Mark, markedNodes: Node[], options: WriteOptions): Piece[] {
  const nodes = markedNodes.map((node) => node.mark(mark.removeFromSet(node.marks)));
  if (mark.type.name === 'link') return writeLink(mark, nodes, options);
  // A delimiter cannot touch whitespace on its inner side.
  const [leading, content, trailing] = splitOuterWhitespace(nodes);
  if (content.length === 0) return writePieces(nodes, options);
  const delimiter = { bold: '**', strike: '~~' }[mark.type.name] ?? options.italicDelimiter;
  return [
    ...writePieces(leading, options),
    { kind: 'opener', source: delimiter },
    ...writePieces(content, options),
    { kind: 'closer', source: delimiter },
    ...writePieces(trailing, options),
  ];
}

/** Nests overlapping marks so that the one that extends furthest is outermost. */
function writePieces(nodes: readonly Node[], options: WriteOptions): Piece[] {
  const pieces: Piece[] = [];
  for (let index = 0, node = nodes[0]; node; node = nodes[index]) {
    let outerMark: Mark | null = null;
    let endIndex = index + 1;
    for (const mark of node.marks.filter(({ type }) => type.name !== 'code')) {
      let markEndIndex = index + 1;
      while (mark.isInSet(nodes[markEndIndex]?.marks ?? [])) markEndIndex++;
      if (!outerMark || markEndIndex > endIndex) [outerMark, endIndex] = [mark, markEndIndex];
    }
    if (outerMark) pieces.push(...writeMarked(outerMark, nodes.slice(index, endIndex), options));
    else pieces.push(writeLeaf(node, options));
    index = endIndex;
  }
  return pieces;
}

/**
 * CommonMark ignores a delimiter that has a letter outside and punctuation inside, as in `a**(b)**`.
 * Writing that letter as a character reference makes the delimiter valid and leaves the text unchanged.
 * Returns whether it encoded a character, which can in turn invalidate the next delimiter.
 */
function encodeBlockingCharacters(pieces: Piece[]): boolean {
  let hasEncoded = false;
  pieces.forEach(({ kind, source }, index) => {
    if (kind !== 'opener' && kind !== 'closer') return;
    const [first, last] = [/^./u, /.$(?!\n)/u];
    const [direction, innerEdge, outerEdge] = kind === 'opener' ? [1, first, last] : [-1, last, first];
    const outerPiece = pieces[index - direction];
    if (outerPiece?.kind !== 'text' || !WORD_CHARACTER.test(outerEdge.exec(outerPiece.source)?.[0] ?? ''))
      return;
    // Adjacent asterisks form one delimiter run.
    let innerIndex = index + direction;
    if (source[0] === '*' && pieces[innerIndex]?.kind === kind && pieces[innerIndex]?.source[0] === '*') {
      innerIndex += direction;
    }
    if (source !== '_' && WORD_CHARACTER.test(innerEdge.exec(pieces[innerIndex]?.source ?? '')?.[0] ?? ''))
      return;
    outerPiece.source = outerPiece.source.replace(outerEdge, encodeCharacter);
    hasEncoded = true;
  });
  return hasEncoded;
}

function writeNodes(nodes: Node[], options: WriteOptions): string {
  const pieces: Piece[] = [];
  for (const piece of writePieces(nodes, options)) {
    const previous = pieces.at(-1);
    // An exclamation mark before a link would turn it into an image.
    if (previous && piece.kind === 'syntax' && piece.source === '[')
      previous.source = escapeText(previous.source, /!$/);
    pieces.push(piece);
  }
  while (encodeBlockingCharacters(pieces));
  return pieces.map((piece) => piece.source).join('');
}

/** Writes the inline content of `textblock`, without the outer whitespace that Markdown cannot hold. */
export function writeInline(textblock: Node, context: InlineContext): string {
  const [, nodes] = splitOuterWhitespace(textblock.children);
  const markNames = new Set(nodes.flatMap((node) => node.marks.map((mark) => mark.type.name)));
  const hasLinkSyntax = markNames.has('link') || /\][(:]/.test(textblock.textContent);
  const options: WriteOptions = {
    lineBreak: context === 'paragraph' ? '\\\n' : '<br>',
    italicDelimiter: '*',
    escapePattern: hasLinkSyntax ? INLINE_SYNTAX_AND_BRACKETS : INLINE_SYNTAX,
  };
  let source = writeNodes(nodes, options);
  // Where bold and italic overlap, a run of asterisks can be ambiguous. Underscores never are.
  const mayBeAmbiguous = markNames.has('bold') && markNames.has('italic');
  if (
    mayBeAmbiguous &&
    describeInline(parseInline(textblock.type.schema, source)) !== describeInline(nodes)
  ) {
    source = writeNodes(nodes, { ...options, italicDelimiter: '_' });
  }
  return context === 'paragraph' ? source.replace(/^[ \t]+/gm, '').replace(BLOCK_SYNTAX, '\\') : source;
}
