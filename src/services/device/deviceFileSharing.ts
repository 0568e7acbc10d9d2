import { Asset } from 'expo-media-library';
import { DocumentFiles } from '../../../modules/document-files';
import type { FileSharing } from '../fileSharing';
import { copyOutgoingFiles } from './transferFiles';

export const deviceFileSharing: FileSharing = {
  shareFiles: async (uris, mimeType) => DocumentFiles.shareFiles(await copyOutgoingFiles(uris), mimeType),
  saveFiles: async (uris, mimeType) => DocumentFiles.saveFiles(uris, mimeType),
  async saveToPhotoLibrary(uris) {
    // One at a time, so that the library lists the pages in order.
    for (const uri of uris) await Asset.create(uri);
  },
};
