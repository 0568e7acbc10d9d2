import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import type { ImageConverter } from '@/services/imageConverter';

const JPEG_QUALITY = 92;

/** An `ImageConverter` on `file:` URIs. */
export function createNodeImageConverter(): ImageConverter {
  return {
    async convertToJpeg(sourceUri, targetUri, maxSidePixels) {
      const targetPath = fileURLToPath(targetUri);
      await mkdir(dirname(targetPath), { recursive: true });
      const { width, height } = await sharp(fileURLToPath(sourceUri), { autoOrient: true })
        .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: JPEG_QUALITY })
        .toFile(targetPath);
      return { uri: targetUri, width, height };
    },
  };
}
