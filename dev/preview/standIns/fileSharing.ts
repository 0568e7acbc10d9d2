import type { FileSharing } from '@/services/fileSharing';
import { controls } from '../controls';
import { requestHost } from '../hostClient';

async function downloadFiles(uris: string[]): Promise<void> {
  for (const uri of uris) {
    const href = URL.createObjectURL(await (await requestHost(uri)).blob());
    const download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    Object.assign(document.createElement('a'), { href, download }).click();
  }
}

async function downloadUnlessCancelled(uris: string[]): Promise<boolean> {
  if (controls.getState().isSaveCancelled) return false;
  await downloadFiles(uris);
  return true;
}

/** Browser downloads stand in for the share sheet, the save dialog and the photo library. */
export const fileSharing: FileSharing = {
  shareFiles: downloadUnlessCancelled,
  saveFiles: downloadUnlessCancelled,
  saveToPhotoLibrary: downloadFiles,
};
