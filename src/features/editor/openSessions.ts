import type { Extraction } from '@/domain/model';
import type { ExtractionStore } from '@/storage/extractionStore';
import { EditSession } from './editSession';
import { sessionEntries } from './sessionRegistry';

type SessionStore = Pick<ExtractionStore, 'list' | 'saveEdit'>;

function removeIfUnused(id: string): void {
  const entry = sessionEntries.get(id);
  if (entry?.screenCount === 0 && entry.session.state.getState().status === 'saved')
    sessionEntries.delete(id);
}

/** Returns the session of `extraction`, which may hold an unsaved edit. Each call needs a `releaseSession`. */
export function acquireSession(
  store: SessionStore,
  extraction: Extraction,
  onSaveFailure: () => void,
): EditSession {
  const { id } = extraction;
  let entry = sessionEntries.get(id);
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
    sessionEntries.set(id, entry);
  }
  entry.screenCount++;
  return entry.session;
}

/** Saves at once. If that fails, the session stays in memory and keeps retrying. */
export function releaseSession(id: string): void {
  const entry = sessionEntries.get(id);
  if (!entry) return;
  entry.screenCount--;
  void entry.session.save().then(() => removeIfUnused(id));
}
