import createBidi from 'bidi-js';
import { getSpansText, type Span } from '@/domain/markdown/blocks';
import { isRightToLeft, RIGHT_TO_LEFT_CHARACTER } from './textProperties';

const bidi = createBidi();

/** Splits the spans of a paragraph where the embedding level changes. An odd level runs right to left. */
export function splitByLevel(spans: Span[]): { span: Span; text: string; level: number }[] {
  const text = getSpansText(spans);
  if (!RIGHT_TO_LEFT_CHARACTER.test(text)) return spans.map((span) => ({ span, text: span.text, level: 0 }));
  const { levels } = bidi.getEmbeddingLevels(text, isRightToLeft(text) ? 'rtl' : 'ltr');
  const parts = [];
  let start = 0;
  for (const span of spans) {
    const spanEnd = start + span.text.length;
    for (let end = start + 1; end <= spanEnd; end++) {
      if (end < spanEnd && levels[end] === levels[start]) continue;
      parts.push({ span, text: text.slice(start, end), level: levels[start] ?? 0 });
      start = end;
    }
  }
  return parts;
}

/** Swaps brackets and other paired characters, for display in a right-to-left run. */
export function mirrorCharacters(text: string): string {
  return Array.from(text, (character) => bidi.getMirroredCharacter(character) ?? character).join('');
}

/** Returns the items of one line from left to right, by rule L2 of the bidirectional algorithm. */
export function reorderVisually<Item extends { level: number }>(items: Item[]): Item[] {
  const maxLevel = items.reduce((level, item) => Math.max(level, item.level), 0);
  const ordered = maxLevel === 0 ? items : [...items];
  for (let level = maxLevel; level > 0; level--) {
    for (let start = 0; start < ordered.length; start++) {
      let end = start;
      while ((ordered[end]?.level ?? 0) >= level) end++;
      ordered.splice(start, end - start, ...ordered.slice(start, end).reverse());
      start = end;
    }
  }
  return ordered;
}
