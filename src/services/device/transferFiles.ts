import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import type { SourceFile } from '@/domain/source';
import { getCacheDirectory } from '@/storage/cacheDirectories';
import { deviceFileSystem, prepareTarget, removeEntry } from './deviceFileSystem';
import { getFileName } from './fileNames';

/** Copies from pickers and other apps. Retry and the batch queue may read them until the app ends. */
const INCOMING_DIRECTORY = getCacheDirectory(deviceFileSystem, 'incoming');
/** Copies of shared exports. The receiving app may read them after the share sheet has closed. */
const OUTGOING_DIRECTORY = getCacheDirectory(deviceFileSystem, 'outgoing');

/** Safe only at launch, when nothing refers to these files. */
export function removeTransferFiles(): void {
  removeEntry(INCOMING_DIRECTORY);
  removeEntry(OUTGOING_DIRECTORY);
}

/** Moves the system's copy of a picked or shared file to where `removeTransferFiles` finds it. */
export function moveIncomingFile(uri: string, name: string): SourceFile {
  const target = prepareTarget(`${INCOMING_DIRECTORY}${randomUUID()}`);
  new File(uri).moveSync(target);
  return { uri: target.uri, name, byteCount: target.size };
}

/** Replaces the previous share's copies with copies of `uris` under the same names, and returns their URIs. */
export async function copyOutgoingFiles(uris: string[]): Promise<string[]> {
  removeEntry(OUTGOING_DIRECTORY);
  // A new directory keeps an app that could read an earlier file from reading a later one of the same name.
  const directory = `${OUTGOING_DIRECTORY}${randomUUID()}/`;
  return Promise.all(
    uris.map(async (uri) => {
      const copyUri = directory + encodeURIComponent(getFileName(uri));
      await deviceFileSystem.copy(uri, copyUri);
      return copyUri;
    }),
  );
}
