import type { PageResult } from '@/domain/model';

/** Clean print scores above 0.9. Below this, a page usually has several wrong words. */
const MIN_RELIABLE_CONFIDENCE = 0.8;

/** Returns the zero-based indexes of the pages on which OCR found text but is unsure of it. */
export function findLowConfidencePages(pages: PageResult[]): number[] {
  return pages
    .filter(
      ({ charCount, confidence }) =>
        charCount > 0 && confidence !== null && confidence < MIN_RELIABLE_CONFIDENCE,
    )
    .map((page) => page.index);
}
