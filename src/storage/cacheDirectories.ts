import type { FileSystem } from '@/services/fileSystem';

const WORKING_CACHES = ['work', 'exports', 'pages'] as const;

/** These may hold an interrupted capture or a new share at launch, so their owners clear them. */
const TRANSFER_CACHES = ['camera', 'incoming', 'outgoing'] as const;

type CacheName = (typeof WORKING_CACHES)[number] | (typeof TRANSFER_CACHES)[number];

/** Returns the URI of one of the app's directories of temporary files. */
export function getCacheDirectory(fileSystem: FileSystem, name: CacheName): string {
  return `${fileSystem.cacheDirectory}${name}/`;
}

async function removeCaches(fileSystem: FileSystem, names: readonly CacheName[]): Promise<void> {
  await Promise.all(names.map((name) => fileSystem.remove(getCacheDirectory(fileSystem, name))));
}

export function clearWorkingCaches(fileSystem: FileSystem): Promise<void> {
  return removeCaches(fileSystem, WORKING_CACHES);
}

export function clearAllCaches(fileSystem: FileSystem): Promise<void> {
  return removeCaches(fileSystem, [...WORKING_CACHES, ...TRANSFER_CACHES]);
}
