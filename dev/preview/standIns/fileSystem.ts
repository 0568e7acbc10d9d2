import type { FileSystem } from '@/services/fileSystem';
import { controls } from '../controls';
import { callHost, PROFILE_URL, requestHost, uploadFile } from '../hostClient';

async function checkWritable(): Promise<void> {
  if (controls.getState().areWritesFailing) throw new Error('Simulated write failure');
}

/** Keeps the files on the loopback host, where the engine can open them. */
export const fileSystem: FileSystem = {
  documentDirectory: `${PROFILE_URL}documents/`,
  cacheDirectory: `${PROFILE_URL}cache/`,
  readText: async (uri) => (await requestHost(uri)).text(),
  readBytes: async (uri) => new Uint8Array(await (await requestHost(uri)).arrayBuffer()),
  write: (uri, content) => checkWritable().then(() => uploadFile(uri, new Blob([content as BlobPart]))),
  copy: (sourceUri, targetUri) => checkWritable().then(() => callHost('copy', sourceUri, targetUri)),
  move: (sourceUri, targetUri) => callHost('move', sourceUri, targetUri),
  remove: (uri) => callHost('remove', uri),
  makeDirectory: (uri) => callHost('makeDirectory', uri),
  list: (directoryUri) => callHost('list', directoryUri),
  getByteCount: (uri) => callHost('getByteCount', uri),
};
