import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

/** The loopback host's directory. It is the same on every run, so History survives a restart. */
export function getPreviewDirectory(port: string): string {
  return join(tmpdir(), `plainleaf-preview-${userInfo().username}-${port}`);
}
