import type { Node } from '@tiptap/pm/model';
import { writeInline } from './writeInline';

const DELIMITER_BY_ALIGNMENT: Record<string, string> = { left: ':---', center: ':---:', right: '---:' };

/** Nodes are immutable and an edit keeps the untouched ones, so a keystroke writes only its own path again. */
const sourceByNode = new WeakMap<Node, string>();

const writeRow = (cells: string[]): string => `| ${cells.join(' | ')} |`;

function indentLines(source: string, firstPrefix: string, prefix: string): string {
  const lines = source.split('\n').map((line, index) => {
    const linePrefix = index === 0 ? firstPrefix : prefix;
    return line ? linePrefix + line : linePrefix.trimEnd();
  });
  return lines.join('\n');
}

/** Tells whether `node` is a list that may follow a paragraph without a blank line. */
function canInterruptParagraph(node: Node): boolean {
  const isList =
    node.type.name === 'bulletList' || (node.type.name === 'orderedList' && node.attrs.start === 1);
  return isList && writeBlock(node.child(0)) !== '';
}

function writeChildren(parent: Node): string {
  let source = '';
  for (const child of parent.children) {
    const childSource = writeBlock(child);
    if (source && childSource)
      source += parent.type.name === 'listItem' && canInterruptParagraph(child) ? '\n' : '\n\n';
    source += childSource;
  }
  return source;
}

function writeList(list: Node): string {
  // A list that changed its type still has the marker of the old one.
  const bullet = /[*+]/.exec(list.attrs.marker)?.[0] ?? '-';
  const numberSuffix = list.attrs.marker === ')' ? ')' : '.';
  const items = list.children.map((item, index) => {
    const marker =
      list.type.name === 'orderedList' ? `${list.attrs.start + index}${numberSuffix} ` : `${bullet} `;
    return indentLines(writeBlock(item), marker, ' '.repeat(marker.length));
  });
  // Three empty bullets nested on one line would read as a thematic break.
  return items.join(list.attrs.isLoose ? '\n\n' : '\n').replace(/^([-*]) \1 \1$/gm, '$1 + $1');
}

function writeTable(table: Node): string {
  const delimiters = table.child(0).children.map((_, columnIndex) => {
    // A newly added row has no alignment yet, so the column takes the first one it has.
    const alignedRow = table.children.find((row) => row.maybeChild(columnIndex)?.attrs.align);
    return DELIMITER_BY_ALIGNMENT[alignedRow?.child(columnIndex).attrs.align] ?? '---';
  });
  const [header, ...body] = table.children.map(writeBlock);
  return [header, writeRow(delimiters), ...body].join('\n');
}

function writeCodeBlock({ textContent, attrs }: Node): string {
  const language: string = attrs.language ?? '';
  const character = language.includes('`') ? '~' : '`';
  let fence = character.repeat(3);
  while (textContent.includes(fence)) fence += character;
  return `${fence}${language}\n${textContent && `${textContent}\n`}${fence}`;
}

function writeUncachedBlock(node: Node): string {
  switch (node.type.name) {
    case 'paragraph':
      return writeInline(node, 'paragraph');
    case 'heading': {
      // A trailing run of number signs would be read as the heading's closing marker.
      const text = writeInline(node, 'singleLine').replace(/(?<=^|\s)#+$/, '\\$&');
      return `${'#'.repeat(node.attrs.level)} ${text}`.trimEnd();
    }
    case 'blockquote':
      return indentLines(writeChildren(node), '> ', '> ');
    case 'bulletList':
    case 'orderedList':
      return writeList(node);
    case 'codeBlock':
      return writeCodeBlock(node);
    case 'horizontalRule':
      // Unlike hyphens and asterisks, underscores cannot combine with a bullet.
      return '___';
    case 'table':
      return writeTable(node);
    case 'tableRow':
      return writeRow(
        node.children.map((cell) => writeInline(cell.child(0), 'singleLine').replace(/\|/g, '\\|')),
      );
    default:
      return writeChildren(node);
  }
}

/** Returns the Markdown of `node` in the stored dialect. An empty paragraph gives an empty string. */
export function writeBlock(node: Node): string {
  const source = sourceByNode.get(node) ?? writeUncachedBlock(node);
  sourceByNode.set(node, source);
  return source;
}
