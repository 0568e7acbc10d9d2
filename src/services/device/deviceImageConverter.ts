import { DocumentFiles } from '../../../modules/document-files';
import type { ImageConverter } from '../imageConverter';
import { prepareTarget } from './deviceFileSystem';

/** High enough that compression leaves no marks around small print. */
const JPEG_QUALITY = 0.92;

export const deviceImageConverter: ImageConverter = {
  async convertToJpeg(sourceUri, targetUri, maxSidePixels) {
    prepareTarget(targetUri);
    const size = await DocumentFiles.convertToJpeg(sourceUri, targetUri, maxSidePixels, JPEG_QUALITY);
    return { uri: targetUri, ...size };
  },
};
