import type { GrayImage } from './grayImage';

const MAX_SKEW_DEGREES = 12;
const COARSE_STEP_DEGREES = 0.5;
const FINE_STEP_DEGREES = 0.1;
const MAX_INK_LEVEL = 128;
/** A fixed step would line up in columns when it divides the width, and those would outscore the text lines. */
const MAX_SAMPLE_STEP_PIXELS = 13;

/** Returns how sharply the ink separates into rows, or into columns, when the page is turned by `degrees`. */
function scoreAlignment({ width, height }: GrayImage, inkIndexes: number[], degrees: number): number {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const margin = width + height;
  const rowCounts = new Uint32Array(margin * 2);
  const columnCounts = new Uint32Array(margin * 2);
  for (const index of inkIndexes) {
    const x = index % width;
    const y = (index - x) / width;
    rowCounts[(margin + y * cosine - x * sine) >> 1]!++;
    columnCounts[(margin + x * cosine + y * sine) >> 1]!++;
  }
  const sumSquares = (counts: Uint32Array): number => counts.reduce((sum, count) => sum + count * count, 0);
  return sumSquares(rowCounts) + sumSquares(columnCounts);
}

/** Returns the clockwise angle of the text lines in degrees, apart from whole quarter turns. */
export function measureSkew(image: GrayImage): number {
  const inkIndexes: number[] = [];
  let randomState = 1;
  for (let index = 0; index < image.pixels.length; index += 1 + (randomState % MAX_SAMPLE_STEP_PIXELS)) {
    randomState = (randomState * 48_271) % 2_147_483_647;
    if (image.pixels[index]! <= MAX_INK_LEVEL) inkIndexes.push(index);
  }

  function findBestAngle(center: number, range: number, step: number): number {
    let best = { degrees: center, score: scoreAlignment(image, inkIndexes, center) };
    for (let degrees = center - range; degrees <= center + range; degrees += step) {
      const score = scoreAlignment(image, inkIndexes, degrees);
      if (score > best.score) best = { degrees, score };
    }
    return best.degrees;
  }

  const coarseAngle = findBestAngle(0, MAX_SKEW_DEGREES, COARSE_STEP_DEGREES);
  const angle = findBestAngle(coarseAngle, COARSE_STEP_DEGREES, FINE_STEP_DEGREES);
  return Math.abs(angle) < 2 * FINE_STEP_DEGREES ? 0 : angle;
}
