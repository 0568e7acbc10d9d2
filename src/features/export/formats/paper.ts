export type PaperSize = 'a4' | 'letter';

/** In PostScript points, as are all lengths of the exporters. */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};

/** From CLDR's `paperSize` data. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
