import { join, sep } from 'node:path';
import { pathToFileURL } from 'node:url';

export const FILES_ROUTE = '/files/';

/** Maps one of the host's file URLs to a `file:` URI. Throws for anything outside `rootDirectory`. */
export function resolveFileUrl(rootDirectory: string, url: string): string {
  const { pathname } = new URL(url, 'http://127.0.0.1');
  const path = join(rootDirectory, decodeURIComponent(pathname.slice(FILES_ROUTE.length)));
  if (!pathname.startsWith(FILES_ROUTE) || !path.startsWith(rootDirectory + sep)) {
    throw new Error('The URL is outside rootDirectory');
  }
  return pathToFileURL(path).href;
}
