import { copyFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileSystem } from '@/services/fileSystem';

async function prepareTarget(uri: string): Promise<string> {
  const path = fileURLToPath(uri);
  await mkdir(dirname(path), { recursive: true });
  return path;
}

/** Resolves with `fallback` when `operation` fails because its path is missing. */
async function catchMissing<T>(operation: Promise<T>, fallback: T): Promise<T> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return fallback;
    throw error;
  }
}

async function measurePath(path: string): Promise<number> {
  const stats = await stat(path);
  if (!stats.isDirectory()) return stats.size;
  const sizes = await Promise.all((await readdir(path)).map((name) => measurePath(join(path, name))));
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** A `FileSystem` on `file:` URIs, with its document and cache directories inside `rootDirectory`. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  return {
    documentDirectory: `${pathToFileURL(join(rootDirectory, 'documents')).href}/`,
    cacheDirectory: `${pathToFileURL(join(rootDirectory, 'cache')).href}/`,
    readText: (uri) => readFile(fileURLToPath(uri), 'utf8'),
    readBytes: async (uri) => new Uint8Array(await readFile(fileURLToPath(uri))),
    write: async (uri, content) => writeFile(await prepareTarget(uri), content),
    copy: async (sourceUri, targetUri) => copyFile(fileURLToPath(sourceUri), await prepareTarget(targetUri)),
    move: async (sourceUri, targetUri) => rename(fileURLToPath(sourceUri), await prepareTarget(targetUri)),
    remove: (uri) => rm(fileURLToPath(uri), { recursive: true, force: true }),
    makeDirectory: async (uri) => {
      await mkdir(fileURLToPath(uri), { recursive: true });
    },
    list: (directoryUri) => catchMissing(readdir(fileURLToPath(directoryUri)), []),
    getByteCount: (uri) => catchMissing<number | null>(measurePath(fileURLToPath(uri)), null),
  };
}
