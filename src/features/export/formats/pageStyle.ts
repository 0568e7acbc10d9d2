/* The typography that PDF, DOCX and JPG share. Pages are white paper in both of the app's themes. */

export const PAGE_MARGIN = 60;
export const BODY_FONT_SIZE = 10.5;
export const TABLE_FONT_SIZE = 9.5;
export const CODE_FONT_SIZE = 9;
export const LINE_HEIGHT_RATIO = 1.5;
export const HEADING_LINE_HEIGHT_RATIO = 1.3;
export const BLOCK_GAP = 8;
export const LIST_ITEM_GAP = 3;
export const LIST_INDENT = 24;
export const QUOTE_INDENT = 14;
export const CODE_PADDING = 8;
export const MARKER_GAP = 6;
export const QUOTE_BAR_WIDTH = 2;
export const RULE_THICKNESS = 0.5;
/** A table row up to this part of a page is kept in one piece, and a header up to it repeats on each page. */
export const MAX_UNBROKEN_PAGE_FRACTION = 1 / 3;
/** In em, so that it shrinks with the text of a wide table. */
export const CELL_PADDING = { horizontal: 0.6, vertical: 0.35 };

export const PAGE_COLORS = {
  paper: '#FFFFFF',
  text: '#111827',
  mutedText: '#5F6673',
  link: '#2A45C2',
  rule: '#CFCEC8',
  shading: '#F2F1ED',
};

const HEADING_FONT_SIZES = [22, 16, 13, 11.5];
const BULLETS = ['•', '–'];

export function getHeadingFontSize(level: number): number {
  return HEADING_FONT_SIZES[level - 1] ?? BODY_FONT_SIZE;
}

/** `listDepth` is 1 in an outermost list. */
export function getBullet(listDepth: number): string {
  return BULLETS[(listDepth - 1) % BULLETS.length] ?? '';
}
