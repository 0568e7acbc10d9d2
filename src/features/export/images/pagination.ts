import { MAX_UNBROKEN_PAGE_FRACTION } from '../formats/pageStyle';
import type { Strip } from './strips';

export type MeasuredStrip = Pick<
  Strip,
  'gapBefore' | 'lineHeight' | 'padding' | 'keepsWithNext' | 'headerIndex'
> & {
  height: number;
};

/** The part of a strip that a page shows: `height` from `offset` below the strip's top. */
export interface Slice<Source> {
  strip: Source;
  gapBefore: number;
  offset: number;
  height: number;
}

/** Returns the height of the whole lines after `offset` that fit in `availableHeight`, one line at least. */
function getSliceHeight(strip: MeasuredStrip, offset: number, availableHeight: number): number {
  const { height, padding } = strip;
  if (height - offset <= availableHeight) return height - offset;
  // The system rounds a line's height to pixels, so it is derived from the measured height.
  const lineCount = Math.max(1, Math.round((height - 2 * padding) / strip.lineHeight));
  const lineHeight = (height - 2 * padding) / lineCount;
  const topPadding = offset === 0 ? padding : 0;
  const remainingCount = Math.round((height - padding - offset - topPadding) / lineHeight);
  const fittingCount = Math.min(remainingCount - 1, Math.floor((availableHeight - topPadding) / lineHeight));
  return remainingCount <= 1 ? height - offset : topPadding + Math.max(1, fittingCount) * lineHeight;
}

/** Fills pages of `pageHeight`. A short strip stays whole, and a tall one is cut only between two lines. */
export function paginate<Source extends MeasuredStrip>(
  strips: Source[],
  pageHeight: number,
): Slice<Source>[][] {
  const maxUnbrokenHeight = pageHeight * MAX_UNBROKEN_PAGE_FRACTION;
  let page: Slice<Source>[] = [];
  const pages = [page];
  let usedHeight = 0;

  function addSlice(slice: Slice<Source>): void {
    page.push(slice);
    usedHeight += slice.gapBefore + slice.height;
  }

  function startPage({ headerIndex }: Source): void {
    pages.push((page = []));
    usedHeight = 0;
    const header = headerIndex === null ? undefined : strips[headerIndex];
    if (header && header.height <= maxUnbrokenHeight)
      addSlice({ strip: header, gapBefore: 0, offset: 0, height: header.height });
  }

  /** Returns the height that must fit for the strip at `index` to start on the current page. */
  function getKeptHeight(index: number): number {
    let keptHeight = 0;
    for (let strip = strips[index]; strip && keptHeight < maxUnbrokenHeight; strip = strips[++index]) {
      keptHeight +=
        strip.gapBefore + (strip.height > maxUnbrokenHeight ? 3 * strip.lineHeight : strip.height);
      if (!strip.keepsWithNext) break;
    }
    return keptHeight;
  }

  strips.forEach((strip, index) => {
    if (page.length > 0 && usedHeight + getKeptHeight(index) > pageHeight) startPage(strip);
    for (let offset = 0; ; startPage(strip)) {
      const gapBefore = page.length > 0 && offset === 0 ? strip.gapBefore : 0;
      const height = getSliceHeight(strip, offset, pageHeight - usedHeight - gapBefore);
      addSlice({ strip, gapBefore, offset, height });
      if (height === strip.height - offset) break;
      offset += height;
    }
  });
  return pages;
}
