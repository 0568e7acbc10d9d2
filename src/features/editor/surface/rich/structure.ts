import type { Node } from '@tiptap/pm/model';

/** Returns a string that is equal for two lists of inline nodes if their visible characters and marks are. */
export function describeInline(nodes: readonly Node[]): string {
  const characters = nodes.flatMap((node) => {
    const marks = node.marks.map((mark) => `/${mark.type.name}${mark.attrs.url ?? ''}`).join('');
    if (node.type.name === 'image') return [`image:${node.attrs.url}${marks}`];
    return Array.from(node.textContent.replace(/\s/g, ''), (character) => character + marks);
  });
  return characters.join(' ');
}

/** Like `describeInline`, for a block with all that it contains. Empty paragraphs are left out. */
export function describeStructure(node: Node): string {
  const content = node.isTextblock
    ? describeInline(node.children)
    : node.children.map(describeStructure).filter(Boolean).join('\n');
  if (node.type.name === 'paragraph' && !content) return '';
  const { level, start, align, language } = node.attrs;
  return `${node.type.name}${level ?? start ?? align ?? language ?? ''}(${content})`;
}
