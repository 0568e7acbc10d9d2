import type { Extraction } from '@/domain/model';
import type { ExtractionStore } from '@/storage/extractionStore';
import { EditSession } from './editSession';

type SessionStore = Pick<ExtractionStore, 'list' | 'saveEdit'>;

interface Entry {
  session: EditSession;
  screenCount: number;
}

/** By extraction ID: the sessions that a screen shows, and those with an edit that is not written yet. */
const entries = new Map<string, Entry>();

function removeIfUnused(id: string): void {
  const entry = entries.get(id);
  if (entry?.screenCount === 0 && entry.session.state.getState().status === 'saved') entries.delete(id);
}

/** Returns the session of `extraction`, which may hold an unsaved edit. Each call needs a `releaseSession`. */
export function acquireSession(
  store: SessionStore,
  extraction: Extraction,
  onSaveFailure: () => void,
): EditSession {
  const { id } = extraction;
  let entry = entries.get(id);
  if (!entry) {
    const session = new EditSession(extraction, {
      async saveEdit(edit) {
        const isDeleted = !store.list.getState().summaries.some((summary) => summary.id === id);
        if (!isDeleted) await store.saveEdit(id, edit);
      },
      onSaveFailure,
    });
    session.state.subscribe(() => removeIfUnused(id));
    entry = { session, screenCount: 0 };
    entries.set(id, entry);
  }
  entry.screenCount++;
  return entry.session;
}

/** Saves at once. If that fails, the session stays in memory and keeps retrying. */
export function releaseSession(id: string): void {
  const entry = entries.get(id);
  if (!entry) return;
  entry.screenCount--;
  void entry.session.save().then(() => removeIfUnused(id));
}

/** Writes every pending edit. Resolves to false if one could not be written; that edit stays in memory. */
export async function savePendingEdits(): Promise<boolean> {
  const results = await Promise.all(Array.from(entries.values(), ({ session }) => session.save()));
  return results.every(Boolean);
}
