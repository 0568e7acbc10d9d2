// Evaluated at launch, so it must import no editor library.

import type { EditSession } from './editSession';

/** By extraction ID: the sessions that a screen shows, and those with an edit that is not written yet. */
export const sessionEntries = new Map<string, { session: EditSession; screenCount: number }>();

/** Writes every pending edit. Resolves to false if one could not be written; that edit stays in memory. */
export async function savePendingEdits(): Promise<boolean> {
  const results = await Promise.all(Array.from(sessionEntries.values(), ({ session }) => session.save()));
  return results.every(Boolean);
}
