import { parseWithProgress } from '../formats/exportFile';
import { flattenBlocks } from '../formats/flow';
import { PAGE_MARGIN } from '../formats/pageStyle';
import { PAPER_DIMENSIONS, type PaperSize } from '../formats/paper';
import type { ExportOptions } from '../formats/types';
import { paginate, type Slice } from './pagination';
import { createStrips, type Strip } from './strips';

/** About a page of views. */
const MEASURED_STRIP_COUNT = 30;

/** Mounts views off screen, one request at a time. Lengths are in points of the paper. */
export interface PageRenderer {
  measureHeights(strips: Strip[], paperSize: PaperSize): Promise<number[]>;
  capturePage(slices: Slice<Strip>[], paperSize: PaperSize, targetUri: string): Promise<void>;
}

/** Writes one JPEG per page, and returns their URIs in page order. */
export async function writeImages(
  markdown: string,
  { paperSize, progress }: Pick<ExportOptions, 'paperSize' | 'progress'>,
  renderer: PageRenderer,
  getTargetUri: (pageIndex: number, pageCount: number) => string,
): Promise<string[]> {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const items = await flattenBlocks(await parseWithProgress(markdown, progress), progress);
  const strips = await createStrips(items, width - 2 * PAGE_MARGIN, progress);

  const measuredStrips: (Strip & { height: number })[] = [];
  progress.startPhase(0.35, strips.length);
  for (let startIndex = 0; startIndex < strips.length; startIndex += MEASURED_STRIP_COUNT) {
    const batch = strips.slice(startIndex, startIndex + MEASURED_STRIP_COUNT);
    const heights = await progress.waitFor(renderer.measureHeights(batch, paperSize));
    measuredStrips.push(...batch.map((strip, index) => ({ ...strip, height: heights[index] ?? 0 })));
    await progress.advance(batch.length);
  }

  await progress.yieldToEventLoop();
  const pages = paginate(measuredStrips, height - 2 * PAGE_MARGIN);
  const uris: string[] = [];
  progress.startPhase(1, pages.length);
  for (const [index, slices] of pages.entries()) {
    const uri = getTargetUri(index, pages.length);
    await progress.waitFor(renderer.capturePage(slices, paperSize, uri));
    uris.push(uri);
    await progress.advance();
  }
  return uris;
}
