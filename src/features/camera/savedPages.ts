import { z } from 'zod';
import type { FileSystem } from '@/services/fileSystem';
import { readJsonFile, writeJsonFile } from '@/storage/atomicFile';
import { getCacheDirectory } from '@/storage/cacheDirectories';

const cornerSchema = z.object({ x: z.number(), y: z.number() });

const capturedPageSchema = z.object({
  photo: z.object({ uri: z.string(), width: z.number(), height: z.number() }),
  corners: z.tuple([cornerSchema, cornerSchema, cornerSchema, cornerSchema]),
  /** Clockwise, from 0 to 3. */
  quarterTurns: z.int(),
});

export type CapturedPage = z.infer<typeof capturedPageSchema>;

function getListUri(fileSystem: FileSystem): string {
  return `${getCacheDirectory(fileSystem, 'camera')}pages.json`;
}

export function writeSavedPages(fileSystem: FileSystem, pages: CapturedPage[]): Promise<void> {
  return writeJsonFile(fileSystem, getListUri(fileSystem), pages);
}

/** Leaves out a page whose photo the system has removed from the cache. */
export async function readSavedPages(fileSystem: FileSystem): Promise<CapturedPage[]> {
  const pages = (await readJsonFile(fileSystem, getListUri(fileSystem), z.array(capturedPageSchema))) ?? [];
  const byteCounts = await Promise.all(
    pages.map(({ photo }) => fileSystem.getByteCount(photo.uri).catch(() => null)),
  );
  return pages.filter((_, index) => byteCounts[index] !== null);
}
