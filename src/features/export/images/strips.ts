import type { ColumnAlignment, Span } from '@/domain/markdown/blocks';
import { getTextSpans, getTextStyle, type FlowItem, type TextStyle } from '../formats/flow';
import { BLOCK_GAP, CELL_PADDING, LINE_HEIGHT_RATIO } from '../formats/pageStyle';
import type { Progress } from '../formats/progress';
import { estimateCellWidth, layOutTable, splitHeader } from '../formats/tableLayout';

/** About a page of text. A phone cannot draw a view of unbounded height, so a longer block is split. */
const MAX_STRIP_LENGTH = 4000;
/** Ends at a line break where there is one, else at a space, else at the limit. */
const STRIP_TEXT = new RegExp(
  ['(?:\\n|$)', ' ', ''].map((end) => `[^]{1,${MAX_STRIP_LENGTH}}${end}`).join('|'),
  'gu',
);

export interface StripCell {
  spans: Span[];
  width: number;
  alignment: ColumnAlignment | null;
}

/** One full-width view of a page: a text block, a rule or a table row. Its lines are all equally tall. */
export interface Strip extends TextStyle {
  item: FlowItem;
  gapBefore: number;
  marker: string | null;
  content:
    | { kind: 'text'; spans: Span[] }
    | { kind: 'rule' }
    | { kind: 'row'; cells: StripCell[]; isHeader: boolean };
  keepsWithNext: boolean;
  /** The index of the strip to repeat when this one starts a page. */
  headerIndex: number | null;
}

function splitLongText(spans: Span[]): Span[][] {
  const groups: Span[][] = [[]];
  let length = 0;
  for (const span of spans) {
    const texts = span.text.length > MAX_STRIP_LENGTH ? (span.text.match(STRIP_TEXT) ?? []) : [span.text];
    for (const text of texts) {
      if (length > 0 && length + text.length > MAX_STRIP_LENGTH) {
        groups.push([]);
        length = 0;
      }
      groups[groups.length - 1]?.push({ ...span, text });
      length += text.length;
    }
  }
  return groups;
}

export async function createStrips(
  items: FlowItem[],
  contentWidth: number,
  progress: Progress,
): Promise<Strip[]> {
  const strips: Strip[] = [];
  for (const item of items) {
    const { block } = item;
    const base = {
      ...getTextStyle(item),
      item,
      gapBefore: item.gapBefore,
      marker: null,
      keepsWithNext: block.kind === 'heading',
      headerIndex: null,
    };
    if (block.kind === 'rule') {
      strips.push({ ...base, content: { kind: 'rule' } });
    } else if (block.kind === 'table') {
      const { header, body } = splitHeader(block);
      const parts = await layOutTable(block, contentWidth - item.indent, estimateCellWidth, progress);
      for (const [partIndex, { columns, fontSize }] of parts.entries()) {
        const firstIndex = strips.length;
        for (const row of header ? [header, ...body] : body) {
          const isHeader = row === header;
          const cells = columns.map(({ index, width }) => ({
            spans: row[index] ?? [],
            width,
            alignment: block.alignments[index] ?? null,
          }));
          strips.push({
            ...base,
            fontSize,
            lineHeight: fontSize * LINE_HEIGHT_RATIO,
            padding: fontSize * CELL_PADDING.vertical,
            gapBefore: strips.length > firstIndex ? 0 : partIndex > 0 ? 2 * BLOCK_GAP : item.gapBefore,
            content: { kind: 'row', cells, isHeader },
            keepsWithNext: isHeader,
            headerIndex: header && !isHeader ? firstIndex : null,
          });
          await progress.advance(0);
        }
      }
    } else {
      splitLongText(getTextSpans(block)).forEach((spans, index) => {
        const start = index === 0 ? { marker: item.marker?.text ?? null } : { gapBefore: 0 };
        strips.push({ ...base, ...start, content: { kind: 'text', spans } });
      });
    }
    await progress.advance(0);
  }
  return strips;
}
