import type { EditorMode } from '@/domain/model';

// Every value in this file crosses the WebView bridge as JSON.

export type Format = 'bold' | 'italic' | 'heading' | 'bulletList' | 'orderedList';
export type TableAction = 'addRow' | 'deleteRow' | 'addColumn' | 'deleteColumn' | 'deleteTable';

/** A CodeMirror `ChangeSet` in its JSON form. Its size follows the edit, not the document. */
export type SerializedChanges = (number | (number | string)[])[];

export type SurfaceCommand =
  | { type: 'toggleFormat'; format: Format }
  | { type: 'editTable'; action: TableAction }
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'stepMatch'; step: 1 | -1 }
  | { type: 'replaceMatch'; replacement: string }
  | { type: 'replaceAllMatches'; replacement: string };

export interface SurfaceState {
  /** True while the text has the input focus. */
  hasFocus: boolean;
  activeFormats: Format[];
  isInTable: boolean;
  canUndo: boolean;
  canRedo: boolean;
  matchCount: number;
  /** Zero-based index of the current match. Meaningless while `matchCount` is 0. */
  matchIndex: number;
  /** Null until the first count, which is deferred so that it does not delay opening. */
  wordCount: number | null;
}

export interface SurfaceLabels {
  document: string;
  placeholder: string;
  section: string;
  previousSection: string;
  nextSection: string;
}

/** Each key becomes the CSS custom property of the same name. */
export type SurfaceColors = Record<
  'surface' | 'surfaceMuted' | 'outline' | 'text' | 'textMuted' | 'accent' | 'accentText' | 'match',
  string
>;

/**
 * Expo sends all of these again on each render, so none of them holds the document. On iOS, the values of the
 * first render are embedded unescaped in a template literal, so they must hold no user text.
 */
export interface SurfaceProps {
  /** A new value makes the surface load the Markdown again, with an empty undo history. */
  loadCount: number;
  mode: EditorMode;
  /** The text to find. Empty while the find bar is closed. */
  query: string;
  colors: SurfaceColors;
  fontScale: number;
  labels: SurfaceLabels;
  /** Called when the page loads, which happens again after the system kills the WebView's process. */
  loadMarkdown: () => Promise<string>;
  onChanges: (changes: SerializedChanges) => Promise<void>;
  onStateChange: (state: SurfaceState) => Promise<void>;
}

export interface SurfaceControl {
  /** Undefined until the page has loaded. */
  executeCommand?: (command: SurfaceCommand) => void;
}
