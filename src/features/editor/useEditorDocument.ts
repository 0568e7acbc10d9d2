import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { showToast } from '@/design/toast';
import type { PageResult } from '@/domain/model';
import { useMessages } from '@/i18n';
import { useStorage } from '@/storage/storage';
import type { EditSession } from './editSession';
import { acquireSession, releaseSession } from './openSessions';
import { savePendingEdits } from './sessionRegistry';

export interface EditorDocument {
  id: string;
  session: EditSession;
  pageCount: number;
  pages: PageResult[];
  hasOriginal: boolean;
  /** The extraction found no text, and none has been typed since. */
  hasNoText: boolean;
}

type DocumentState =
  | { status: 'loading' | 'missing' | 'damaged' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; document: EditorDocument };

/** Opens the extraction `id` for editing, and saves it when the screen closes or the app leaves the foreground. */
export function useEditorDocument(id: string): DocumentState {
  const { extractions, originals } = useStorage();
  const messages = useMessages();
  const [state, setState] = useState<DocumentState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);
  const getFailureMessage = useEffectEvent(() => messages.editor.saveFailed);

  useEffect(() => {
    const failureMessage = getFailureMessage();
    let isMounted = true;
    let hasSession = false;

    async function openDocument(): Promise<DocumentState> {
      const [file, hasOriginal] = await Promise.all([
        extractions.read(id),
        originals.has(id).catch(() => false),
      ]);
      if (!isMounted) return { status: 'loading' };
      if (!file) {
        const { summaries, damagedIds } = extractions.list.getState();
        const isListed = damagedIds.includes(id) || summaries.some((summary) => summary.id === id);
        return { status: isListed ? 'damaged' : 'missing' };
      }
      const { extraction, pages } = file;
      const session = acquireSession(extractions, extraction, () => showToast('error', failureMessage));
      hasSession = true;
      const hasNoText = !/\S/.test(session.getMarkdown()) && pages.every((page) => page.charCount === 0);
      return {
        status: 'ready',
        document: { id, session, pageCount: extraction.pageCount, pages, hasOriginal, hasNoText },
      };
    }

    openDocument().then(setState, () =>
      setState({ status: 'failed', retry: () => setAttemptCount(attemptCount + 1) }),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void savePendingEdits();
    });
    return () => {
      isMounted = false;
      subscription.remove();
      if (hasSession) releaseSession(id);
    };
  }, [extractions, originals, id, attemptCount]);

  return state;
}
