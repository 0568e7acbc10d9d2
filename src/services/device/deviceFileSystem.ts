import { Directory, File, Paths } from 'expo-file-system';
import { DocumentFiles } from '../../../modules/document-files';
import type { FileSystem } from '../fileSystem';

function findEntry(uri: string): File | Directory | null {
  const file = new File(uri);
  if (file.exists) return file;
  const directory = new Directory(uri);
  return directory.exists ? directory : null;
}

function createDirectory(directory: Directory): void {
  directory.create({ intermediates: true, idempotent: true });
}

/** Returns the file at `uri`, after creating its parent directories. */
export function prepareTarget(uri: string): File {
  const file = new File(uri);
  createDirectory(file.parentDirectory);
  return file;
}

export function removeEntry(uri: string): void {
  findEntry(uri)?.delete();
}

async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
  const target = prepareTarget(targetUri);
  if (sourceUri.startsWith('content:')) await DocumentFiles.copyContent(sourceUri, target.uri);
  else await new File(sourceUri).copy(target, { overwrite: true });
}

export const deviceFileSystem: FileSystem = {
  documentDirectory: Paths.document.uri,
  cacheDirectory: Paths.cache.uri,
  readText: async (uri) => new File(uri).text(),
  readBytes: async (uri) => new File(uri).bytes(),
  write: async (uri, content) => prepareTarget(uri).write(content),
  copy: copyFile,
  move: async (sourceUri, targetUri) =>
    new File(sourceUri).move(prepareTarget(targetUri), { overwrite: true }),
  remove: async (uri) => removeEntry(uri),
  makeDirectory: async (uri) => createDirectory(new Directory(uri)),
  list: async (directoryUri) => {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  getByteCount: async (uri) => findEntry(uri)?.size ?? null,
};
