/* The colours are custom properties that EditorSurface sets from the app's theme. */

.editor-surface {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: var(--surface);
  color: var(--text);
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  line-height: 1.55;
  -webkit-tap-highlight-color: transparent;
}

/* iOS only, since Android's WebView has to apply the system text size. */
@supports (-webkit-touch-callout: none) {
  .editor-surface {
    -webkit-text-size-adjust: none;
  }
}
.editor-surface [hidden] {
  display: none !important;
}
.editor-surface ::selection {
  background: color-mix(in srgb, var(--accent) 28%, transparent);
}
.editor-surface .cm-editor .cm-content,
.editor-surface .tiptap {
  box-sizing: border-box;
  /* The 20 px gutter widens on a tablet to keep a readable column. */
  padding: 18px max(20px, calc(50% - 340px)) 40px;
  outline: none;
  caret-color: var(--accent);
}
.editor-surface .match {
  border-radius: 3px;
  background: color-mix(in srgb, var(--match) 28%, transparent);
  scroll-margin: 48px;
}
.editor-surface .current-match,
.editor-surface .current-match * {
  background: var(--match);
  color: #111827 !important;
}

/* Markdown mode */

.editor-surface .cm-editor {
  flex: 1;
  min-height: 0;
  outline: none !important;
}
.editor-surface .cm-editor .cm-scroller {
  font-family: ui-monospace, Menlo, 'Roboto Mono', 'Noto Sans Mono', monospace;
  font-size: 0.875em;
  line-height: 1.7;
  overscroll-behavior: contain;
}
.editor-surface .cm-editor .cm-line {
  padding: 0;
  unicode-bidi: plaintext;
}
.editor-surface .cm-editor .cm-placeholder,
.editor-surface .syntax-table,
.editor-surface .syntax-literal {
  color: var(--textMuted);
}
.editor-surface .syntax-heading,
.editor-surface .syntax-bold {
  font-weight: 700;
}
.editor-surface .syntax-italic {
  font-style: italic;
}
.editor-surface .syntax-strike {
  text-decoration: line-through;
}
.editor-surface .syntax-marker {
  color: var(--accentText);
}

/* Rich text mode */

.editor-surface .rich-scroller {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: hidden auto;
  overscroll-behavior: contain;
}
.editor-surface .tiptap {
  flex: 1 0 auto;
  overflow-wrap: break-word;
}
.editor-surface .tiptap:has(> p:only-child > br:only-child)::before {
  content: attr(data-placeholder);
  position: absolute;
  color: var(--textMuted);
  pointer-events: none;
}
.editor-surface .tiptap :where(p, ul, ol, pre, blockquote, .tableWrapper) {
  margin: 0 0 0.75em;
}
.editor-surface .tiptap :where(p, h1, h2, h3, h4, h5, h6) {
  unicode-bidi: plaintext;
}
.editor-surface .tiptap :where(h1, h2, h3, h4, h5, h6) {
  margin: 1.1em 0 0.4em;
  font-size: 1em;
  font-weight: 700;
  line-height: 1.3;
  letter-spacing: -0.015em;
}
.editor-surface .tiptap h1 {
  font-size: 1.5em;
  font-weight: 800;
}
.editor-surface .tiptap h2 {
  font-size: 1.25em;
}
.editor-surface .tiptap h3 {
  font-size: 1.0625em;
}
.editor-surface .tiptap > :first-child {
  margin-top: 0;
}
.editor-surface .tiptap :where(ul, ol) {
  padding-inline-start: 1.6em;
}
.editor-surface .tiptap li > :is(p, ul, ol) {
  margin-bottom: 0.2em;
}
.editor-surface .tiptap blockquote {
  padding-inline-start: 14px;
  border-inline-start: 3px solid var(--outline);
  color: var(--textMuted);
}
.editor-surface .tiptap hr {
  margin: 1.25em 0;
  border: 0;
  border-top: 1px solid var(--outline);
}
.editor-surface .tiptap :where(code, .image) {
  padding: 0.1em 0.3em;
  border-radius: 5px;
  background: var(--surfaceMuted);
  font-size: 0.875em;
}
.editor-surface .tiptap code {
  font-family: ui-monospace, Menlo, 'Roboto Mono', 'Noto Sans Mono', monospace;
}
.editor-surface .tiptap pre {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--surfaceMuted);
}
.editor-surface .tiptap pre code {
  padding: 0;
}
.editor-surface .tiptap .link {
  color: var(--accentText);
  text-decoration: underline;
  text-underline-offset: 0.15em;
}
.editor-surface .tiptap .ProseMirror-selectednode {
  outline: 2px solid var(--accent);
}
.editor-surface .ProseMirror-gapcursor::after {
  border-top-color: var(--accent);
}
.editor-surface .tableWrapper {
  overflow-x: auto;
}
.editor-surface .tiptap table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875em;
  font-variant-numeric: tabular-nums;
}
.editor-surface .tiptap td {
  padding: 9px 10px;
  border: 1px solid var(--outline);
  vertical-align: top;
}
.editor-surface .tiptap td > p {
  min-width: 2.5em;
  margin: 0;
}
/* From four columns on, short cells keep to one line and the table scrolls. */
.editor-surface .tiptap td:nth-last-child(n + 4) > p,
.editor-surface .tiptap td:nth-last-child(4) ~ td > p {
  width: max-content;
  min-width: 100%;
  max-width: 14em;
}
.editor-surface .tiptap tr:first-child td {
  background: var(--surfaceMuted);
  font-weight: 700;
}
.editor-surface .tiptap td.selectedCell {
  background: color-mix(in srgb, var(--accent) 18%, transparent);
}

/* Sections of a long document */

.editor-surface .section-bar {
  display: flex;
  padding: 0 6px;
  border-bottom: 1px solid var(--outline);
}
.editor-surface :where(button, select) {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--accentText);
  font: inherit;
  font-size: 0.8125em;
  font-weight: 700;
}
.editor-surface :where(button, select):active {
  opacity: 0.6;
}
.editor-surface button:disabled {
  color: var(--textMuted);
  opacity: 0.4;
}
.editor-surface .section-bar select {
  flex: 1;
  min-width: 0;
  appearance: none;
  background: var(--surface);
  text-align: center;
  text-align-last: center;
  text-overflow: ellipsis;
}
.editor-surface .section-bar button::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  border: solid currentColor;
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}
.editor-surface .section-bar .section-previous::before {
  rotate: -135deg;
}
.editor-surface .section-continue {
  flex: none;
  margin: -16px max(20px, calc(50% - 340px)) 24px;
  border-radius: 14px;
  background: var(--surfaceMuted);
  font-size: 0.9375em;
  z-index: 1;
}
