import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import type { SourceFile } from '@/domain/source';
import { DocumentFiles } from '../../../modules/document-files';
import type { IncomingShare, IncomingShares } from '../incomingShares';
import { addMissingExtension, getFileName } from './fileNames';
import { moveIncomingFile } from './transferFiles';

/** "Open in" on iOS delivers a copy in `Documents/Inbox` or in `tmp/BUNDLE_ID-Inbox`. */
const INBOX_FILE_PATTERN = /^file:\/\/.*\/(Documents\/|tmp\/[^/]+-)Inbox\/(?!.*%2f)[^/]+$/i;

const FILE_SCHEME_PATTERN = /^(file|content):/;

const UNREADABLE_SHARE: IncomingShare = { kind: 'unreadable' };

const FALLBACK_FILE_NAME = 'document';

/**
 * Only `content:` URIs of other apps are accepted, because a `file:` URI or one of the app's own providers could
 * name a private file.
 */
async function takeAndroidFile(uri: string): Promise<SourceFile | null> {
  if (!uri.startsWith('content://')) return null;
  const { name, byteCount, mimeType, isOwnContent } = await DocumentFiles.describeContent(uri);
  if (isOwnContent) return null;
  return { uri, name: addMissingExtension(name ?? FALLBACK_FILE_NAME, mimeType), byteCount };
}

/** On iOS `uri` is a copy that the system or the share extension made, and it has moved when this returns. */
async function takeFile(uri: string): Promise<SourceFile | null> {
  return Platform.OS === 'ios' ? moveIncomingFile(uri, getFileName(uri)) : takeAndroidFile(uri);
}

async function takeFiles(uris: string[]): Promise<IncomingShare[]> {
  const results = await Promise.all(uris.map((uri) => takeFile(uri).catch(() => null)));
  const files = results.filter((file) => file !== null);
  const shares: IncomingShare[] = files.length > 0 ? [{ kind: 'files', files }] : [];
  return files.length < uris.length ? [...shares, UNREADABLE_SHARE] : shares;
}

/** Android gives files with a `text/` MIME type, such as CSV and RTF, the share type `text`. */
function isFilePayload({ shareType, value }: SharePayload): boolean {
  if (shareType !== 'text' && shareType !== 'url') return true;
  return Platform.OS === 'android' && value.startsWith('content://');
}

async function takeSharedPayloads(): Promise<IncomingShare[]> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return [];
  const fileUris = payloads.filter(isFilePayload).map((payload) => payload.value);
  const fileShares = fileUris.length > 0 ? takeFiles(fileUris) : null;
  // On iOS this deletes the extension's copies, so it follows the moves that `takeFiles` makes synchronously.
  clearSharedPayloads();
  return fileShares ?? [{ kind: 'text', text: payloads.map((payload) => payload.value).join('\n') }];
}

/** A link with the app's own scheme carries nothing: it only brings the app to the foreground. */
async function takeOpenedFile(url: string | null): Promise<IncomingShare[]> {
  clearInitialURL();
  if (url === null || !FILE_SCHEME_PATTERN.test(url)) return [];
  if (Platform.OS === 'ios' && !INBOX_FILE_PATTERN.test(url)) return [UNREADABLE_SHARE];
  return takeFiles([url]);
}

export const deviceIncomingShares: IncomingShares = {
  subscribe(listener) {
    async function deliverShares(pendingShares: Promise<IncomingShare[]>): Promise<void> {
      for (const share of await pendingShares) listener(share);
    }

    function handleUrl(url: string | null): void {
      void deliverShares(takeOpenedFile(url));
      void deliverShares(takeSharedPayloads());
    }

    const subscriptions = [
      addEventListener('url', ({ url }) => handleUrl(url)),
      // iOS may refuse to let the share extension open the app. The share then waits for the user to return.
      AppState.addEventListener('change', (state) => {
        if (state === 'active') void deliverShares(takeSharedPayloads());
      }),
    ];
    handleUrl(getLinkingURL());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
