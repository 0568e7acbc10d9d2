import type { z } from 'zod';
import type { FileSystem } from '@/services/fileSystem';

export const TEMPORARY_SUFFIX = '.tmp';

function isCompleteJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/**
 * Finishes or discards an interrupted write of `uri`. A move deletes its target first, so a complete
 * temporary file without a target is the only copy.
 */
export async function recoverJsonFile(fileSystem: FileSystem, uri: string): Promise<void> {
  const temporaryUri = uri + TEMPORARY_SUFFIX;
  if ((await fileSystem.getByteCount(temporaryUri)) === null) return;
  const isTargetMissing = (await fileSystem.getByteCount(uri)) === null;
  if (isTargetMissing && isCompleteJson(await fileSystem.readText(temporaryUri))) {
    await fileSystem.move(temporaryUri, uri);
  } else {
    await fileSystem.remove(temporaryUri);
  }
}

/** Replaces `uri` so that an interruption at any step leaves the old or the new `value` whole. */
export async function writeJsonFile(fileSystem: FileSystem, uri: string, value: object): Promise<void> {
  await recoverJsonFile(fileSystem, uri);
  const temporaryUri = uri + TEMPORARY_SUFFIX;
  try {
    await fileSystem.write(temporaryUri, JSON.stringify(value));
  } catch (error) {
    // On a full disk, the partial file holds the last free space.
    await fileSystem.remove(temporaryUri);
    throw error;
  }
  await fileSystem.move(temporaryUri, uri);
}

/** Rejects when `uri` is missing, unreadable, or does not match `schema`. It changes no file. */
export async function parseJsonFile<T>(
  fileSystem: FileSystem,
  uri: string,
  schema: z.ZodType<T>,
): Promise<T> {
  return schema.parse(JSON.parse(await fileSystem.readText(uri)));
}

/** Returns null when `uri` is missing, unreadable, or does not match `schema`. */
export async function readJsonFile<T>(
  fileSystem: FileSystem,
  uri: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  try {
    await recoverJsonFile(fileSystem, uri);
    return await parseJsonFile(fileSystem, uri, schema);
  } catch {
    return null;
  }
}

export async function removeJsonFile(fileSystem: FileSystem, uri: string): Promise<void> {
  // The temporary file goes first, because recovery would restore the target from it.
  await fileSystem.remove(uri + TEMPORARY_SUFFIX);
  await fileSystem.remove(uri);
}
