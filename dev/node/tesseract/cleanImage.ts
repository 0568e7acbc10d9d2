import type { Bbox } from 'tesseract.js';
import { openGrayImage, readGrayImage, type GrayImage } from './grayImage';

const WHITE = 255;
/** The background is the median of a window of about four text lines, taken on a reduced copy. */
const BACKGROUND_WIDTH_PIXELS = 420;
const BACKGROUND_WINDOW_PIXELS = 15;
/** On a background darker than this, lighter pixels are text too. */
const MAX_DARK_BACKGROUND_LEVEL = 190;
const MIN_CONTRAST_RANGE = 110;
/** Darkens gray type enough to pass the same threshold as black type. */
const CONTRAST_GAIN = 1.3;
const MAX_RULE_LEVEL = 200;
/** Covers the blurred edge of a word. */
const BOX_MARGIN_PIXELS = 3;
/** As fractions of the shorter side: longer than the bars and the stems of a large title's letters. */
const MIN_HORIZONTAL_RULE_LENGTH = 0.04;
const MIN_VERTICAL_RULE_LENGTH = 0.055;
/** Lighter pixels are compression noise and the blur around letters. */
const MAX_MARK_LEVEL = 190;

/**
 * Returns dark text on white. Tesseract applies one threshold to the whole image, so it loses text in shadows,
 * in shaded cells and on dark panels.
 */
export async function flattenBackground(image: GrayImage): Promise<GrayImage> {
  const { width, height } = image;
  const reduced = await readGrayImage(
    openGrayImage(image).resize(BACKGROUND_WIDTH_PIXELS, BACKGROUND_WIDTH_PIXELS, {
      fit: 'outside',
      kernel: 'nearest',
    }),
  );
  const median = await readGrayImage(openGrayImage(reduced).median(BACKGROUND_WINDOW_PIXELS));
  const background = await readGrayImage(openGrayImage(median).resize(width, height, { fit: 'fill' }));
  const pixels = image.pixels.map((level, index) => {
    const backgroundLevel = background.pixels[index]!;
    const isLighter = level > backgroundLevel;
    if (isLighter && backgroundLevel > MAX_DARK_BACKGROUND_LEVEL) return WHITE;
    const range = Math.max(isLighter ? WHITE - backgroundLevel : backgroundLevel, MIN_CONTRAST_RANGE);
    return WHITE * Math.max(0, 1 - (CONTRAST_GAIN * Math.abs(level - backgroundLevel)) / range);
  });
  return { pixels, width, height };
}

/** Whitens long horizontal and vertical lines. Tesseract takes a ruled table for a picture and skips it. */
export function eraseRules({ pixels: source, width, height }: GrayImage): GrayImage {
  const pixels = Uint8Array.from(source);

  function eraseRuns(firstIndex: number, length: number, step: number, sideStep: number): void {
    const minLength =
      (step === 1 ? MIN_HORIZONTAL_RULE_LENGTH : MIN_VERTICAL_RULE_LENGTH) * Math.min(width, height);
    let runStart = 0;
    for (let offset = 0; offset <= length; offset++) {
      if (offset < length && source[firstIndex + offset * step]! <= MAX_RULE_LEVEL) continue;
      for (let runOffset = runStart; offset - runStart >= minLength && runOffset < offset; runOffset++) {
        const index = firstIndex + runOffset * step;
        pixels[index - sideStep] = pixels[index] = pixels[index + sideStep] = WHITE;
      }
      runStart = offset + 1;
    }
  }

  for (let y = 0; y < height; y++) eraseRuns(y * width, width, 1, width);
  for (let x = 0; x < width; x++) eraseRuns(x, height, width, 1);
  return { pixels, width, height };
}

/** On an almost blank image, Tesseract's automatic threshold would turn faint noise into letters. */
export function eraseFaintPixels(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((level) => (level > MAX_MARK_LEVEL ? WHITE : level)) };
}

export function eraseBoxes({ pixels: source, width, height }: GrayImage, boxes: Bbox[]): GrayImage {
  const pixels = Uint8Array.from(source);
  for (const { x0, y0, x1, y1 } of boxes) {
    const left = Math.max(0, x0 - BOX_MARGIN_PIXELS);
    const right = Math.min(width, x1 + BOX_MARGIN_PIXELS);
    for (let y = Math.max(0, y0 - BOX_MARGIN_PIXELS); y < y1 + BOX_MARGIN_PIXELS; y++) {
      pixels.fill(WHITE, y * width + left, y * width + right);
    }
  }
  return { pixels, width, height };
}
