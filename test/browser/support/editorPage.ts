import { DEFAULT_SETTINGS, type EditorMode } from '@/domain/model';
import { expect, test as previewTest, type PreviewApp } from './previewApp';

export { expect };

/** Drives the Editor screen and its real surface. */
export class EditorPage {
  id = '';

  constructor(readonly app: PreviewApp) {}

  get text() {
    return this.app.page.getByRole('textbox', { name: 'Document text' });
  }

  get keyboard() {
    return this.app.page.keyboard;
  }

  async open(markdown: string, editorMode: EditorMode = 'markdown') {
    this.id = await this.app.seedExtraction({ markdown });
    await this.app.seedRecord('settings', { ...DEFAULT_SETTINGS, editorMode });
    await this.app.open(`/editor/${this.id}`);
    await this.text.waitFor();
  }

  async setMode(name: 'Markdown' | 'Rich text') {
    await this.app.page.getByRole('radio', { name }).click();
    await expect(this.text).toHaveClass(name === 'Markdown' ? /cm-content/ : /tiptap/);
  }

  getToggle(name: string) {
    return this.app.page.getByRole('switch', { name, exact: true });
  }

  /** Selects the first occurrence of `word` in the surface. */
  async select(word: string) {
    await this.text.focus();
    await this.text.evaluate(async (root, word) => {
      const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
      while (walker.nextNode() && !walker.currentNode.textContent!.includes(word));
      const node = walker.currentNode;
      const offset = node.textContent!.indexOf(word);
      // ProseMirror restores its own selection shortly after it gains focus.
      await new Promise((resolve) => setTimeout(resolve, 250));
      const selectionChange = new Promise((resolve) => document.addEventListener('selectionchange', resolve));
      getSelection()!.setBaseAndExtent(node, offset, node, offset + word.length);
      await selectionChange;
    }, word);
  }

  async typeOver(word: string, text: string) {
    await this.select(word);
    await this.keyboard.type(text);
  }

  async find(query: string, replacement = '') {
    await this.app.getButton('Find and replace').click();
    await this.app.page.getByRole('textbox', { name: 'Find', exact: true }).fill(query);
    await this.app.page.getByRole('textbox', { name: 'Replace with' }).fill(replacement);
  }

  async readStoredMarkdown(): Promise<string | null> {
    // The file is absent for a moment while a save replaces it.
    const file = await this.app.readExtractionFile(this.id).catch(() => null);
    return file?.extraction.markdown ?? null;
  }

  async expectStored(markdown: string) {
    await expect.poll(() => this.readStoredMarkdown()).toBe(markdown);
  }

  async copyAll() {
    await this.app.getButton('Copy all').click();
    await expect(this.app.getText(/^Copied as/)).toBeVisible();
    return this.app.page.evaluate(() => navigator.clipboard.readText());
  }
}

export const test = previewTest.extend<{ editor: EditorPage }>({
  editor: ({ app }, provide) => provide(new EditorPage(app)),
});
