import { getSpansText, type Span } from '@/domain/markdown/blocks';
import type { WidthRange } from '../tableLayout';
import { isRightToLeft } from '../textProperties';
import { reorderVisually, splitByLevel } from '../bidirectional';
import { CJK_RANGES } from './fontCatalog';
import type { ShapedWord, WordShaper } from './wordShaper';

const WORDS = new RegExp(`[^ \\n${CJK_RANGES}]+ *|[${CJK_RANGES}] *| +|\\n`, 'g');
const CLUSTERS = /\P{M}\p{M}*|\p{M}+/gu;
/** In em. Absorbs rounding, so that a cell as wide as its text does not wrap. */
const WIDTH_TOLERANCE = 0.001;

export interface StyledWord {
  shape: ShapedWord;
  span: Span;
  /** The bidirectional embedding level. */
  level: number;
}

export interface Line {
  /** In visual order. */
  words: StyledWord[];
  /** In em. */
  width: number;
  isRightToLeft: boolean;
}

function shapeSpans(spans: Span[], shaper: WordShaper): StyledWord[] {
  const words: StyledWord[] = [];
  for (const { span, text, level } of splitByLevel(spans)) {
    const font = shaper.fonts.getPrimaryFont(span);
    for (const word of text.match(WORDS) ?? []) {
      words.push({ shape: shaper.shapeWord(word, font, level % 2 === 1), span, level });
    }
  }
  return words;
}

function replaceText({ span, level }: StyledWord, text: string, shaper: WordShaper): StyledWord {
  return { shape: shaper.shapeWord(text, shaper.fonts.getPrimaryFont(span), level % 2 === 1), span, level };
}

function trimWordEnd(word: StyledWord, shaper: WordShaper): StyledWord {
  const text = word.shape.text.trimEnd();
  return text === word.shape.text ? word : replaceText(word, text, shaper);
}

/** Splits each word that is wider than a line into its characters. */
function splitWideWords(words: StyledWord[], maxWidth: number, shaper: WordShaper): StyledWord[] {
  const isWide = ({ shape }: StyledWord): boolean => shape.width - shape.trailingSpaceWidth > maxWidth;
  if (!words.some(isWide)) return words;
  return words.flatMap((word) =>
    isWide(word)
      ? (word.shape.text.match(CLUSTERS) ?? []).map((text) => replaceText(word, text, shaper))
      : word,
  );
}

function allowsBreak(before: ShapedWord, after: ShapedWord): boolean {
  if (before.trailingSpaceWidth > 0) return true;
  return (before.isIdeograph || after.isIdeograph) && before.canEndLine && after.canStartLine;
}

/** Returns the index after the last word of the line that starts at `startIndex`. */
function findLineEnd(words: StyledWord[], startIndex: number, maxWidth: number): number {
  let width = 0;
  let breakIndex = 0;
  let previous: ShapedWord | undefined;
  for (let index = startIndex; ; index++) {
    const shape = words[index]?.shape;
    if (!shape) return index;
    if (shape.text === '\n') return index + 1;
    width += shape.width;
    if (previous && shape.width > shape.trailingSpaceWidth) {
      if (allowsBreak(previous, shape)) breakIndex = index;
      if (width - shape.trailingSpaceWidth > maxWidth) return breakIndex || index;
    }
    previous = shape;
  }
}

/** Breaks `spans` into at least one line of at most `maxWidth` em. Their fonts must be loaded. */
export function breakLines(spans: Span[], maxWidth: number, shaper: WordShaper): Line[] {
  const isParagraphRightToLeft = isRightToLeft(getSpansText(spans));
  const words = splitWideWords(shapeSpans(spans, shaper), maxWidth + WIDTH_TOLERANCE, shaper);
  const lines: Line[] = [];
  let startIndex = 0;
  do {
    const endIndex = findLineEnd(words, startIndex, maxWidth + WIDTH_TOLERANCE);
    const lineWords = words.slice(startIndex, endIndex);
    const lastWord = lineWords.pop();
    if (lastWord) lineWords.push(trimWordEnd(lastWord, shaper));
    let width = 0;
    for (const word of lineWords) width += word.shape.width;
    lines.push({
      words: reorderVisually(lineWords),
      width,
      isRightToLeft: isParagraphRightToLeft,
    });
    startIndex = endIndex;
  } while (startIndex < words.length);
  return lines;
}

export function measureSpans(spans: Span[], shaper: WordShaper): WidthRange {
  const range = { min: 0, max: 0 };
  let lineWidth = 0;
  for (const { shape } of shapeSpans(spans, shaper)) {
    const visibleWidth = shape.width - shape.trailingSpaceWidth;
    range.min = Math.max(range.min, visibleWidth);
    range.max = Math.max(range.max, lineWidth + visibleWidth);
    lineWidth = shape.text === '\n' ? 0 : lineWidth + shape.width;
  }
  return range;
}
