import { ChangeSet } from '@codemirror/state';
import { createStore, type StoreApi } from 'zustand';
import type { Extraction } from '@/domain/model';
import type { SerializedChanges } from './surface/protocol';

const AUTOSAVE_DELAY_MS = 1000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

export type Edit = Pick<Extraction, 'title' | 'markdown'>;
export type SaveStatus = 'saved' | 'pending' | 'failed';

export interface EditSessionOptions {
  saveEdit(edit: Edit): Promise<void>;
  /** Called for the first of a series of failed writes. */
  onSaveFailure(): void;
}

function applyChangeSet(text: string, changes: ChangeSet): string {
  const parts: string[] = [];
  let offset = 0;
  changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
    parts.push(text.slice(offset, from), inserted.toString());
    offset = to;
  });
  parts.push(text.slice(offset));
  return parts.join('');
}

/** The latest title and Markdown of one extraction, and their autosave. It does not need the WebView to save. */
export class EditSession {
  readonly state: StoreApi<{ title: string; status: SaveStatus }>;
  /** Counts edits. */
  revision = 0;
  private savedRevision = 0;
  private markdown: string;
  /** Changes not yet applied to `markdown`. Applying each would copy the whole document on every keystroke. */
  private pendingChanges: ChangeSet;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastSave = Promise.resolve(true);

  constructor(
    { title, markdown }: Edit,
    private readonly options: EditSessionOptions,
  ) {
    this.state = createStore(() => ({ title, status: 'saved' as SaveStatus }));
    this.markdown = markdown;
    this.pendingChanges = ChangeSet.empty(markdown.length);
  }

  getMarkdown(): string {
    if (!this.pendingChanges.empty) {
      this.markdown = applyChangeSet(this.markdown, this.pendingChanges);
      this.pendingChanges = ChangeSet.empty(this.markdown.length);
    }
    return this.markdown;
  }

  applyChanges(changes: SerializedChanges): void {
    this.pendingChanges = this.pendingChanges.compose(ChangeSet.fromJSON(changes));
    this.recordEdit();
  }

  setTitle(title: string): void {
    this.state.setState({ title });
    this.recordEdit();
  }

  /** Writes the edits made so far. Resolves to false if that fails, in which case a retry is scheduled. */
  save(): Promise<boolean> {
    clearTimeout(this.timer);
    this.lastSave = this.lastSave.then(() => this.writeLatestEdit());
    return this.lastSave;
  }

  private recordEdit(): void {
    this.revision++;
    if (this.state.getState().status === 'saved') this.state.setState({ status: 'pending' });
    this.scheduleSave(AUTOSAVE_DELAY_MS);
  }

  private scheduleSave(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.save(), delayMs);
  }

  private async writeLatestEdit(): Promise<boolean> {
    const { revision } = this;
    if (revision === this.savedRevision) return true;
    try {
      await this.options.saveEdit({
        title: this.state.getState().title.trim(),
        markdown: this.getMarkdown(),
      });
    } catch {
      this.state.setState({ status: 'failed' });
      this.scheduleSave(Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS));
      if (this.failureCount++ === 0) this.options.onSaveFailure();
      return false;
    }
    this.savedRevision = revision;
    this.failureCount = 0;
    this.state.setState({ status: revision === this.revision ? 'saved' : 'pending' });
    return true;
  }
}
