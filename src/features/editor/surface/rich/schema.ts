import { Extension, Mark, Node, type Extensions } from '@tiptap/core';
import { Table, TableCell, TableRow } from '@tiptap/extension-table';
import { StarterKit } from '@tiptap/starter-kit';

/** Rendered without `href`, so that a tap places the cursor and can never navigate. */
const Link = Mark.create({
  name: 'link',
  priority: 1000,
  inclusive: false,
  addAttributes: () => ({
    url: {
      default: '',
      rendered: false,
      parseHTML: (element) => element.getAttribute('data-url') ?? element.getAttribute('href'),
    },
    title: { default: null, rendered: false },
  }),
  parseHTML: () => [{ tag: 'span[data-url]' }, { tag: 'a[href]' }],
  renderHTML: ({ mark }) => ['span', { class: 'link', 'data-url': mark.attrs.url }, 0],
});

/** Unlike Tiptap's code mark, this one combines with emphasis and links, as it does in Markdown. */
const Code = Mark.create({
  name: 'code',
  code: true,
  parseHTML: () => [{ tag: 'code' }],
  renderHTML: () => ['code', 0],
});

/** Shown as its description. The image itself is never loaded. */
const Image = Node.create({
  name: 'image',
  group: 'inline',
  inline: true,
  atom: true,
  addAttributes: () => ({
    url: { default: '', rendered: false, parseHTML: (element) => element.getAttribute('data-image-url') },
    title: { default: null, rendered: false },
    description: { default: '', rendered: false, parseHTML: (element) => element.textContent },
  }),
  parseHTML: () => [{ tag: 'span[data-image-url]' }],
  renderHTML: ({ node }) => [
    'span',
    { class: 'image', 'data-image-url': node.attrs.url },
    node.attrs.description,
  ],
});

/** A pipe table's cell holds one line and spans nothing. Its header is its first row, not a kind of cell. */
const Cell = TableCell.extend({
  content: 'paragraph',
  addAttributes() {
    const span = { default: 1, parseHTML: (): number => 1 };
    return { ...this.parent?.(), colspan: span, rowspan: span };
  },
  parseHTML: () => [{ tag: 'td' }, { tag: 'th' }],
  addKeyboardShortcuts() {
    return { Enter: () => this.editor.isActive(this.name) && this.editor.commands.setHardBreak() };
  },
});

/** Two lists in a row stay separate only while their markers differ, so the marker is kept. */
const ListSyntax = Extension.create({
  name: 'listSyntax',
  addGlobalAttributes: () => [
    {
      types: ['bulletList', 'orderedList'],
      attributes: {
        isLoose: { default: false, rendered: false },
        marker: { default: null, rendered: false },
      },
    },
  ],
});

/** Only what the stored dialect can express. Undo belongs to the history that both modes share. */
export const schemaExtensions: Extensions = [
  StarterKit.configure({ code: false, link: false, underline: false, undoRedo: false, trailingNode: false }),
  Link,
  Code,
  Image,
  ListSyntax,
  Table.configure({ renderWrapper: true }),
  TableRow.extend({ content: 'tableCell*' }),
  Cell,
];
