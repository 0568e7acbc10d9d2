import { createPlainSpan, type Span } from '@/domain/markdown/blocks';
import { getTextSpans, getTextStyle, type FlowItem } from '../flow';
import {
  BODY_FONT_SIZE,
  MARKER_GAP,
  PAGE_COLORS,
  PAGE_MARGIN,
  QUOTE_BAR_WIDTH,
  RULE_THICKNESS,
} from '../pageStyle';
import { drawLine, type LineStyle } from './drawLine';
import { drawTable, type DrawingContext } from './drawTable';
import { breakLines } from './lines';
import type { PageWriter } from './pageWriter';

/** A heading moves to the next page unless the start of a paragraph or a table fits below it. */
const HEIGHT_KEPT_AFTER_HEADING = 64;

/** Composes characters, since a font has one glyph for a composed letter but may lack its parts. */
function prepareSpans(spans: Span[], isBold: boolean): Span[] {
  return spans.map((span) => ({
    ...span,
    text: span.text.normalize('NFC').replace(/[\t\v\f\u0085\u2028\u2029]/g, ' '),
    isBold: isBold || span.isBold,
  }));
}

/** Returns the left edge of a box that is `indent` from the margin at which the text of `item` starts. */
function getLeft(page: PageWriter, item: FlowItem, indent: number, width: number): number {
  return item.isRightToLeft ? page.width - PAGE_MARGIN - indent - width : PAGE_MARGIN + indent;
}

/** Draws the quote bars and the code shading of `item` for `height` from the cursor down. */
function drawBackground(page: PageWriter, item: FlowItem, height: number): void {
  const top = page.cursorTop;
  for (const indent of item.quoteIndents) {
    const left = getLeft(page, item, indent, QUOTE_BAR_WIDTH);
    const gap = top > PAGE_MARGIN && item.continuedQuoteIndents.includes(indent) ? item.gapBefore : 0;
    page.fillBox({ left, top: top - gap, width: QUOTE_BAR_WIDTH, height: height + gap }, PAGE_COLORS.rule);
  }
  if (item.block.kind === 'code') {
    const width = page.contentWidth - item.indent;
    page.fillBox({ left: PAGE_MARGIN + item.indent, top, width, height }, PAGE_COLORS.shading);
  }
}

function drawMarker(item: FlowItem, span: Span, lineHeight: number, { page, shaper }: DrawingContext): void {
  const width = item.indent - MARKER_GAP;
  const box = { left: getLeft(page, item, 0, width), top: page.cursorTop, width, height: lineHeight };
  const alignment = item.isRightToLeft ? 'left' : 'right';
  for (const line of breakLines([span], Infinity, shaper)) {
    drawLine(page, line, box, { fontSize: BODY_FONT_SIZE, color: PAGE_COLORS.text, alignment });
  }
}

/** Returns how many of `remainingCount` lines go on this page. The last line never goes alone to the next. */
function countLinesOnPage(remainingCount: number, availableHeight: number, lineHeight: number): number {
  const fittingCount = Math.max(1, Math.floor(availableHeight / lineHeight));
  if (fittingCount >= remainingCount) return remainingCount;
  return fittingCount > 2 ? Math.min(fittingCount, remainingCount - 2) : fittingCount;
}

/** Returns the height that must fit below a heading: the headings that follow it, and the start of their text. */
function getHeightKeptAfterHeading(nextItems: FlowItem[]): number {
  let height = HEIGHT_KEPT_AFTER_HEADING;
  for (const item of nextItems) {
    if (item.block.kind !== 'heading') break;
    height += item.gapBefore + getTextStyle(item).lineHeight;
  }
  return height;
}

async function drawText(
  item: FlowItem,
  spans: Span[],
  nextItems: FlowItem[],
  context: DrawingContext,
): Promise<void> {
  const { page, shaper, progress } = context;
  const { block } = item;
  const markerSpans = item.marker ? [createPlainSpan(item.marker.text)] : [];
  await shaper.fonts.loadFonts([...markerSpans, ...spans]);

  const isHeading = block.kind === 'heading';
  const { fontSize, lineHeight, padding, color } = getTextStyle(item);
  const style: LineStyle = { fontSize, color, alignment: null };
  const width = page.contentWidth - item.indent - 2 * padding;
  const left = getLeft(page, item, item.indent + padding, width);
  const lines = breakLines(spans, width / fontSize, shaper);

  // Three lines cannot be split without leaving one alone.
  const keptHeight = (lines.length <= 3 ? lines.length : 2) * lineHeight + 2 * padding;
  page.reserveHeight(keptHeight + (isHeading ? getHeightKeptAfterHeading(nextItems) : 0), item.gapBefore);
  for (const span of markerSpans) drawMarker(item, span, lineHeight, context);
  for (let startIndex = 0; startIndex < lines.length;) {
    if (startIndex > 0) page.finishPage();
    const count = countLinesOnPage(lines.length - startIndex, page.remainingHeight - 2 * padding, lineHeight);
    drawBackground(page, item, count * lineHeight + 2 * padding);
    page.cursorTop += padding;
    for (const line of lines.slice(startIndex, startIndex + count)) {
      drawLine(page, line, { left, top: page.cursorTop, width, height: lineHeight }, style);
      page.cursorTop += lineHeight;
    }
    page.cursorTop += padding;
    startIndex += count;
    await progress.advance(count / lines.length);
  }
}

/** `nextItems` are the few items after `item`, which decide whether a heading can stay on the page. */
export async function drawItem(
  item: FlowItem,
  nextItems: FlowItem[],
  context: DrawingContext,
): Promise<void> {
  const { page, shaper, progress } = context;
  const { block, indent, gapBefore } = item;
  if (block.kind === 'rule') {
    page.reserveHeight(RULE_THICKNESS, gapBefore);
    const width = page.contentWidth - indent;
    page.fillBox(
      { left: PAGE_MARGIN + indent, top: page.cursorTop, width, height: RULE_THICKNESS },
      PAGE_COLORS.rule,
    );
    page.cursorTop += RULE_THICKNESS;
  } else if (block.kind === 'table') {
    const rows: Span[][][] = [];
    for (const row of block.rows) {
      const cells = row.map((cell) => prepareSpans(cell, rows.length === 0));
      rows.push(cells);
      await shaper.fonts.loadFonts(cells.flat());
      await progress.advance(0);
    }
    await drawTable({ ...block, rows }, indent, gapBefore, context);
  } else {
    await drawText(item, prepareSpans(getTextSpans(block), block.kind === 'heading'), nextItems, context);
  }
}
