import type { FileSystem } from '@/services/fileSystem';

const CACHE_NAMES = ['work', 'exports', 'camera', 'pages'] as const;

/** Returns the URI of one of the app's directories of temporary files. */
export function getCacheDirectory(fileSystem: FileSystem, name: (typeof CACHE_NAMES)[number]): string {
  return `${fileSystem.cacheDirectory}${name}/`;
}

export async function clearCacheDirectories(fileSystem: FileSystem): Promise<void> {
  await Promise.all(CACHE_NAMES.map((name) => fileSystem.remove(getCacheDirectory(fileSystem, name))));
}
