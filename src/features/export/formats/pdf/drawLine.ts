import type { ColumnAlignment, Span } from '@/domain/markdown/blocks';
import { PAGE_COLORS } from '../pageStyle';
import { isOpenableLink } from '../textProperties';
import type { EmbeddedFont } from './embeddedFont';
import type { Line } from './lines';
import { formatColor, type Box, type PageWriter } from './pageWriter';
import { formatNumber } from './streams';

/* In em. Fallback fonts come in one style, so their bold is stroked and their italic is slanted. */
const SYNTHETIC_BOLD_STROKE = 0.035;
const SYNTHETIC_ITALIC_SLANT = 0.2;
const BASELINE_BELOW_CENTER = 0.36;
const UNDERLINE_OFFSET = 0.12;
const STRIKE_OFFSET = -0.3;
const DECORATION_THICKNESS = 0.05;

export interface LineStyle {
  fontSize: number;
  color: string;
  /** Null aligns a line to the side on which it starts. */
  alignment: ColumnAlignment | null;
}

/** Adjacent glyphs of one font and style, which one operator draws. Lengths are in em. */
interface Segment {
  font: EmbeddedFont;
  span: Span;
  operands: string;
  x: number;
  width: number;
  marks: { outlineName: string; x: number; y: number }[];
}

function mergeRuns(line: Line): Segment[] {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  let x = 0;
  for (const { shape, span } of line.words) {
    for (const run of shape.runs) {
      if (segment?.font !== run.font || segment.span !== span) {
        segments.push((segment = { font: run.font, span, operands: '', x, width: 0, marks: [] }));
      }
      segment.operands += run.operands;
      segment.width += run.width;
      for (const mark of run.marks) segment.marks.push({ ...mark, x: x + mark.x });
      x += run.width;
    }
  }
  return segments;
}

function drawSegment(
  page: PageWriter,
  segment: Segment,
  lineLeft: number,
  baseline: number,
  fontSize: number,
  color: string,
): void {
  const { font, span } = segment;
  const slant = span.isItalic && !font.name.includes('Italic') ? SYNTHETIC_ITALIC_SLANT : 0;
  const origin = `${formatNumber(lineLeft + segment.x * fontSize)} ${formatNumber(baseline)}`;
  const positioning = slant === 0 ? `${origin} Td` : `1 0 ${slant} 1 ${origin} Tm`;
  let operators = `BT ${positioning}[${segment.operands}]TJ ET`;
  if (span.isBold && !font.name.includes('Bold')) {
    operators = `q ${formatColor(color)} RG ${formatNumber(SYNTHETIC_BOLD_STROKE * fontSize)} w 2 Tr ${operators} Q`;
  }
  for (const { outlineName, x, y } of segment.marks) {
    const markOrigin = [lineLeft + (x + slant * y) * fontSize, baseline + y * fontSize];
    const matrix = [fontSize, 0, slant * fontSize, fontSize, ...markOrigin];
    operators += ` q ${matrix.map(formatNumber).join(' ')} cm/${outlineName} Do Q`;
  }
  page.setFillColor(color);
  page.setFont(font.resourceName, fontSize);
  page.addOperators(operators);
}

/** Draws `line`, vertically centred in `box`. */
export function drawLine(page: PageWriter, line: Line, box: Box, style: LineStyle): void {
  if (line.width === 0) return;
  const { fontSize } = style;
  const alignment = style.alignment ?? (line.isRightToLeft ? 'right' : 'left');
  const freeWidth = box.width - line.width * fontSize;
  const lineLeft =
    box.left + (alignment === 'right' ? freeWidth : alignment === 'center' ? freeWidth / 2 : 0);
  const baselineTop = box.top + box.height / 2 + BASELINE_BELOW_CENTER * fontSize;

  for (const segment of mergeRuns(line)) {
    const { href, isStruck } = segment.span;
    const color = isOpenableLink(href) ? PAGE_COLORS.link : style.color;
    drawSegment(page, segment, lineLeft, page.height - baselineTop, fontSize, color);
    const left = lineLeft + segment.x * fontSize;
    const width = segment.width * fontSize;
    const height = DECORATION_THICKNESS * fontSize;
    if (isStruck) page.fillBox({ left, width, height, top: baselineTop + STRIKE_OFFSET * fontSize }, color);
    if (isOpenableLink(href)) {
      page.fillBox({ left, width, height, top: baselineTop + UNDERLINE_OFFSET * fontSize }, color);
      page.addLink({ ...box, left, width }, href);
    }
  }
}
