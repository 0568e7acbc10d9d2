import type { PageResult } from '@/domain/model';

/** Clean print scores above 0.9. Below this, a page usually has several wrong words. */
const MIN_RELIABLE_CONFIDENCE = 0.8;

interface PagesToCheck {
  reason: 'damaged' | 'lowConfidence';
  /** Zero-based. */
  pageIndexes: number[];
}

function hasLowConfidence({ charCount, confidence }: PageResult): boolean {
  return charCount > 0 && confidence !== null && confidence < MIN_RELIABLE_CONFIDENCE;
}

/** Returns the damaged pages, or else those on which OCR found text but is unsure of it. */
export function findPagesToCheck(pages: PageResult[]): PagesToCheck {
  const damagedPages = pages.filter((page) => page.isDamaged);
  return damagedPages.length > 0
    ? { reason: 'damaged', pageIndexes: damagedPages.map((page) => page.index) }
    : { reason: 'lowConfidence', pageIndexes: pages.filter(hasLowConfidence).map((page) => page.index) };
}
