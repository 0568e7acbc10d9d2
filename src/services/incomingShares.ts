import type { SourceFile } from '@/domain/source';

export type IncomingShare =
  | { kind: 'files'; files: SourceFile[] }
  /** Shared text, which may hold a link. */
  | { kind: 'text'; text: string };

/** What other apps hand over through "Share" and "Open in". It never yields one of the app's own files. */
export interface IncomingShares {
  /** Calls `listener` once per share, including one that launched the app. Returns the function that unsubscribes. */
  subscribe(listener: (share: IncomingShare) => void): () => void;
}
