import sharp, { type Sharp } from 'sharp';

/** One byte a pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function openGrayImage({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

export async function readGrayImage(source: Sharp): Promise<GrayImage> {
  const { data, info } = await source.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
