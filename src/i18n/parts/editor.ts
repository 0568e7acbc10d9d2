import { createCountMessage } from '../plural';

export const editor = {
  title: 'Title',
  mode: 'Editing mode',
  modes: { markdown: 'Markdown', rich: 'Rich text' },
  original: 'Original',
  wordCount: createCountMessage('word', 'words'),
  saveStatus: { saved: 'Saved', pending: 'Saving', failed: 'Not saved yet' },
  saveFailed: 'Could not save. Your edit is kept while Plainleaf is open, and saving is tried again.',
  copyAll: 'Copy all',
  copied: { markdown: 'Copied as Markdown', rich: 'Copied as text' },
  copyFailed: 'Could not copy. Try exporting instead.',
  export: 'Export',
  exportNeedsSave: 'Could not save your edit for export. Free up some space, or use Copy all.',
  goBack: 'Go back',
  // react-native-webview embeds these in a script, so they must hold no straight double quote, backtick or backslash.
  surface: {
    document: 'Document text',
    placeholder: 'Start typing',
    section: 'Section',
    previousSection: 'Previous section',
    nextSection: 'Next section',
  },
  toolbar: {
    label: 'Formatting',
    bold: 'Bold',
    italic: 'Italic',
    heading: 'Heading',
    bulletList: 'Bullet list',
    orderedList: 'Numbered list',
    undo: 'Undo',
    redo: 'Redo',
    hideKeyboard: 'Hide keyboard',
  },
  table: {
    label: 'Table',
    row: 'Row',
    column: 'Column',
    addRow: 'Add row',
    deleteRow: 'Remove row',
    addColumn: 'Add column',
    deleteColumn: 'Remove column',
    deleteTable: 'Remove table',
  },
  find: {
    open: 'Find and replace',
    close: 'Close find and replace',
    query: 'Find',
    replacement: 'Replace with',
    previous: 'Previous match',
    next: 'Next match',
    replace: 'Replace',
    all: 'All',
    replaceAll: 'Replace all',
    noMatches: 'No matches',
    position: (matchNumber: number, matchCount: number) =>
      `${matchNumber.toLocaleString()} of ${matchCount.toLocaleString()}`,
    replaced: createCountMessage('match replaced', 'matches replaced'),
  },
  notices: {
    noText: 'No text was found. Type it here, or try a sharper, well-lit picture.',
    lowConfidence: (pageNumbers: number[], otherPageCount: number) => {
      const items = [...pageNumbers, ...(otherPageCount > 0 ? [`${otherPageCount} more`] : [])];
      if (items.length === 1) return `Page ${items[0]} was hard to read.`;
      return `Pages ${items.slice(0, -1).join(', ')} and ${items.at(-1)} were hard to read.`;
    },
    check: 'Check',
    dismiss: 'Dismiss',
  },
  unavailable: {
    missing: { title: 'This extraction is gone', message: 'It was deleted from History.' },
    damaged: {
      title: 'This extraction is damaged',
      message: 'Its saved file cannot be read. Your other extractions are safe. Extract the document again.',
    },
    failed: { title: 'Could not open this extraction', message: 'It is still saved. Try again.' },
  },
};
