import type { SourceFile } from '@/domain/source';

export type IncomingShare =
  | { kind: 'files'; files: SourceFile[] }
  /** Shared text, which may hold a link. */
  | { kind: 'text'; text: string }
  /** A file that was refused or could not be read. The readable files of the same share arrive as `files`. */
  | { kind: 'unreadable' };

/** What other apps hand over through "Share" and "Open in". It never yields one of the app's own files. */
export interface IncomingShares {
  /** Calls `listener` for each share, including one that launched the app. Returns the function that unsubscribes. */
  subscribe(listener: (share: IncomingShare) => void): () => void;
}
