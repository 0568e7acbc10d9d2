import { Editor, Extension } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet, type EditorView } from '@tiptap/pm/view';
import type { PaneHost } from '../pane';
import type { TextRange } from '../textRanges';
import { schemaExtensions } from './schema';

const CURSOR_SCROLL_MARGIN = 32;

const matchesKey = new PluginKey<DecorationSet>('matches');

export function showMatches(
  view: EditorView,
  matches: TextRange[],
  currentMatch: TextRange | undefined,
): void {
  const decorations = matches.map((match) =>
    Decoration.inline(match.from, match.to, {
      class: match === currentMatch ? 'match current-match' : 'match',
    }),
  );
  view.dispatch(view.state.tr.setMeta(matchesKey, DecorationSet.create(view.state.doc, decorations)));
}

function createMatchPlugin(): Plugin<DecorationSet> {
  return new Plugin({
    key: matchesKey,
    state: {
      init: () => DecorationSet.empty,
      apply: (transaction, decorations) =>
        transaction.getMeta(matchesKey) ?? (transaction.docChanged ? DecorationSet.empty : decorations),
    },
    props: { decorations: (state) => matchesKey.getState(state) },
  });
}

/** Creates a Tiptap editor whose undo is the host's. It drops each edit for which `isEditAllowed` is false. */
export function createEditor(
  host: PaneHost,
  element: HTMLElement,
  isEditAllowed: (oldDoc: Node, newDoc: Node) => boolean,
): Editor {
  const runHistoryCommand = (name: 'undo' | 'redo'): boolean => {
    host[name]();
    return true;
  };
  const behavior = Extension.create({
    name: 'behavior',
    addKeyboardShortcuts: () => ({
      'Mod-z': () => runHistoryCommand('undo'),
      'Mod-y': () => runHistoryCommand('redo'),
      'Shift-Mod-z': () => runHistoryCommand('redo'),
    }),
    addProseMirrorPlugins: () => [
      createMatchPlugin(),
      new Plugin({
        filterTransaction: ({ docChanged, before, doc }) => !docChanged || isEditAllowed(before, doc),
      }),
    ],
  });
  return new Editor({
    element,
    extensions: [...schemaExtensions, behavior],
    // Pasted text stays text, also where it looks like Markdown.
    enablePasteRules: false,
    editorProps: {
      scrollMargin: CURSOR_SCROLL_MARGIN,
      scrollThreshold: CURSOR_SCROLL_MARGIN,
      attributes: {
        role: 'textbox',
        'aria-multiline': 'true',
        'aria-label': host.labels.document,
        'data-placeholder': host.labels.placeholder,
        spellcheck: 'false',
      },
      handleDOMEvents: {
        // Shake to undo and the keyboard's own undo key arrive as input events.
        beforeinput(_view, event) {
          if (event.inputType !== 'historyUndo' && event.inputType !== 'historyRedo') return false;
          event.preventDefault();
          return runHistoryCommand(event.inputType === 'historyUndo' ? 'undo' : 'redo');
        },
      },
    },
  });
}
