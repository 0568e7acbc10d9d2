import { mirrorCharacters } from '../bidirectional';
import type { EmbeddedFont } from './embeddedFont';

/** Glyphs of one font, in visual order. Lengths are in em. */
export interface GlyphRun {
  font: EmbeddedFont;
  /** The elements of a `TJ` array. */
  operands: string;
  width: number;
  /** Combining marks, drawn as outlines so that their offsets do not split words in copied text. */
  marks: readonly { outlineName: string; x: number; y: number }[];
}

const NO_MARKS: GlyphRun['marks'] = [];
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Maps each character to its default glyph, which is correct for scripts without contextual forms. */
export function mapCharacters(text: string, font: EmbeddedFont, isMissing = false): GlyphRun {
  let literal = '';
  let width = 0;
  for (const character of text) {
    const code = font.encodeCharacter(character, isMissing ? REPLACEMENT_CHARACTER : character);
    literal += code.literal;
    width += code.width;
  }
  return { font, operands: `(${literal})`, width, marks: NO_MARKS };
}

/**
 * Applies the font's substitutions and positions. Shaping merges, splits and reorders glyphs, so the
 * characters are assigned to the spacing glyphs in order, one each, and any others to invisible codes.
 */
export function shapeCharacters(text: string, font: EmbeddedFont, isRightToLeft: boolean): GlyphRun {
  const shownText = isRightToLeft ? mirrorCharacters(text) : text;
  const { glyphs, positions } = font.face.layout(shownText, null, null, null, isRightToLeft ? 'rtl' : 'ltr');
  const characters = isRightToLeft ? Array.from(text).reverse() : Array.from(text);
  const scale = 1 / font.face.unitsPerEm;
  const marks: GlyphRun['marks'][number][] = [];
  let operands = '';
  let width = 0;
  let textPosition = 0;

  function moveTextPosition(x: number): void {
    const adjustment = Math.round((textPosition - x) * 1000);
    if (adjustment !== 0) operands += ` ${adjustment} `;
    textPosition = x;
  }

  glyphs.forEach((glyph, index) => {
    const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions?.[index] ?? {};
    const x = width + xOffset * scale;
    const character = xAdvance > 0 && yOffset === 0 ? characters.shift() : undefined;
    if (character === undefined) {
      marks.push({ outlineName: font.getOutlineName(glyph), x, y: yOffset * scale });
    } else {
      const code = font.encodeGlyph(character, glyph);
      moveTextPosition(x);
      operands += `(${code.literal})`;
      textPosition += code.width;
    }
    width += xAdvance * scale;
  });
  moveTextPosition(width);
  for (const character of characters) operands += `(${font.encodeInvisible(character).literal})`;
  return { font, operands, width, marks };
}
