import type { Bbox } from 'tesseract.js';
import type { GrayImage } from './grayImage';

const MAX_INK_LEVEL = 128;
/** As fractions of the image's shorter side. */
const MAX_DOT_SIZE = 0.006;
const MAX_DOT_GAP = 0.012;
/** A disc covers 0.79 of its box, and a letter less. */
const MIN_DOT_DENSITY = 0.65;
const MAX_DOT_OFFSET_PIXELS = 2;
/** An ellipsis has three dots. */
const MIN_DOT_COUNT = 6;

export interface Leader {
  bbox: Bbox;
  dotCount: number;
}

/** Returns the boxes of the small, solid, connected areas of ink. */
function findDots({ pixels, width, height }: GrayImage): Bbox[] {
  const maxSize = MAX_DOT_SIZE * Math.min(width, height);
  const isUnvisitedInk = pixels.map((level) => Number(level <= MAX_INK_LEVEL));
  const dots: Bbox[] = [];
  for (let seed = isUnvisitedInk.indexOf(1); seed >= 0; seed = isUnvisitedInk.indexOf(1, seed)) {
    const box = { x0: width, y0: height, x1: 0, y1: 0 };
    const indexes = [seed];
    isUnvisitedInk[seed] = 0;
    for (const index of indexes) {
      const x = index % width;
      const y = (index - x) / width;
      box.x0 = Math.min(box.x0, x);
      box.y0 = Math.min(box.y0, y);
      box.x1 = Math.max(box.x1, x + 1);
      box.y1 = Math.max(box.y1, y + 1);
      for (const neighbor of [index - 1, index + 1, index - width, index + width]) {
        if (isUnvisitedInk[neighbor]) indexes.push(neighbor);
        isUnvisitedInk[neighbor] = 0;
      }
    }
    const size = Math.max(box.x1 - box.x0, box.y1 - box.y0);
    if (size <= maxSize && indexes.length >= MIN_DOT_DENSITY * size * (size - 1)) dots.push(box);
  }
  return dots;
}

/** Finds the rows of dots in a table of contents or a form. Tesseract reads them as letters. */
export function findLeaders(image: GrayImage): Leader[] {
  const maxGap = MAX_DOT_GAP * Math.min(image.width, image.height);
  const leaders: Leader[] = [];
  let openLeaders: Leader[] = [];
  for (const dot of findDots(image).sort((first, second) => first.x0 - second.x0)) {
    openLeaders = openLeaders.filter(({ bbox }) => dot.x0 - bbox.x1 <= maxGap);
    const leader = openLeaders.find(({ bbox }) => Math.abs(bbox.y1 - dot.y1) <= MAX_DOT_OFFSET_PIXELS);
    if (leader) {
      leader.bbox.x1 = dot.x1;
      if (++leader.dotCount === MIN_DOT_COUNT) leaders.push(leader);
    } else {
      openLeaders.push({ bbox: dot, dotCount: 1 });
    }
  }
  return leaders;
}
