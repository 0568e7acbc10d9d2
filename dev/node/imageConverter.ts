import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import type { ImageConverter } from '@/services/imageConverter';

const JPEG_QUALITY = 92;

/** Prebuilt sharp reads a HEIC file's header but has no HEVC decoder. */
async function openImage(path: string): Promise<Sharp> {
  const image = sharp(path, { autoOrient: true });
  if ((await image.metadata()).compression !== 'hevc') return image;
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: await readFile(path) });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** An `ImageConverter` on `file:` URIs. */
export function createNodeImageConverter(): ImageConverter {
  // The cache is keyed by path, and would serve a stale image for a reused one.
  sharp.cache(false);
  return {
    async convertToJpeg(sourceUri, targetUri, maxSidePixels) {
      const targetPath = fileURLToPath(targetUri);
      await mkdir(dirname(targetPath), { recursive: true });
      const { width, height } = await (
        await openImage(fileURLToPath(sourceUri))
      )
        .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: JPEG_QUALITY })
        .toFile(targetPath);
      return { uri: targetUri, width, height };
    },
  };
}
