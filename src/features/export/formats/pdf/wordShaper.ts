import type { EmbeddedFont } from './embeddedFont';
import { CJK_RANGES } from './fontCatalog';
import type { FontSet } from './fontSet';
import { mapCharacters, shapeCharacters, type GlyphRun } from './glyphRuns';

const PRINTABLE_ASCII = /^[ -~]*$/;
/** Combining marks, Devanagari and Thai need shaping even from left to right. */
const SHAPED_CHARACTER = /[\p{M}\u0900-\u0E7F]/u;
/** Characters without a glyph of their own. The joiners U+200C and U+200D are kept for shaping. */
const INVISIBLE_CHARACTERS = /(?![\u200C\u200D])[\p{Cc}\p{Cf}\uFE00-\uFE0F]/gu;
const JOINERS = /[\u200C\u200D]/g;
const ATTACHED_CHARACTER = /[\p{M}\u200C\u200D]/u;
const IDEOGRAPH = new RegExp(`[${CJK_RANGES}]`);
const CLOSING_PUNCTUATION = /^[,.:;!?)\]}%”’…、。，．：；！？）］｝〉》」』】〕ー々]/;
const OPENING_PUNCTUATION = /[([{“‘（［｛〈《「『【〔]$/;

/** A word with its trailing spaces, or one ideograph. Widths are in em. */
export interface ShapedWord {
  text: string;
  /** In visual order. */
  runs: GlyphRun[];
  width: number;
  trailingSpaceWidth: number;
  isIdeograph: boolean;
  canStartLine: boolean;
  canEndLine: boolean;
}

interface FontSegment {
  /** Null when no font has the glyphs. */
  font: EmbeddedFont | null;
  segment: string;
}

/** Turns words into glyphs. Text repeats its words, so each is shaped once per font and direction. */
export class WordShaper {
  readonly missingCharacters = new Set<string>();
  private readonly leftToRightWords = new Map<EmbeddedFont, Map<string, ShapedWord>>();
  private readonly rightToLeftWords = new Map<EmbeddedFont, Map<string, ShapedWord>>();

  constructor(readonly fonts: FontSet) {}

  shapeWord(text: string, primaryFont: EmbeddedFont, isRightToLeft: boolean): ShapedWord {
    const caches = isRightToLeft ? this.rightToLeftWords : this.leftToRightWords;
    let cache = caches.get(primaryFont);
    if (!cache) caches.set(primaryFont, (cache = new Map()));
    let word = cache.get(text);
    if (!word) cache.set(text, (word = this.createWord(text, primaryFont, isRightToLeft)));
    return word;
  }

  private createWord(text: string, primaryFont: EmbeddedFont, isRightToLeft: boolean): ShapedWord {
    const runs =
      !isRightToLeft && PRINTABLE_ASCII.test(text)
        ? [mapCharacters(text, primaryFont)]
        : this.createRuns(text.replace(INVISIBLE_CHARACTERS, ''), primaryFont, isRightToLeft);
    let spaceCount = 0;
    while (text[text.length - 1 - spaceCount] === ' ') spaceCount++;
    const spaceFont = runs[isRightToLeft ? 0 : runs.length - 1]?.font ?? primaryFont;
    return {
      text,
      runs,
      width: runs.reduce((width, run) => width + run.width, 0),
      trailingSpaceWidth: spaceCount * spaceFont.encodeCharacter(' ').width,
      isIdeograph: IDEOGRAPH.test(text),
      canStartLine: !CLOSING_PUNCTUATION.test(text),
      canEndLine: !OPENING_PUNCTUATION.test(text),
    };
  }

  private createRuns(text: string, primaryFont: EmbeddedFont, isRightToLeft: boolean): GlyphRun[] {
    const runs = this.splitByFont(text, primaryFont, isRightToLeft).map(({ font, segment }) => {
      if (!font) {
        const visibleSegment = segment.replace(JOINERS, '');
        for (const character of visibleSegment) this.missingCharacters.add(character);
        return mapCharacters(visibleSegment, primaryFont, true);
      }
      return (isRightToLeft && segment !== ' ') || SHAPED_CHARACTER.test(segment)
        ? shapeCharacters(segment, font, isRightToLeft)
        : mapCharacters(segment.replace(JOINERS, ''), font);
    });
    return isRightToLeft ? runs.reverse() : runs;
  }

  private splitByFont(text: string, primaryFont: EmbeddedFont, isRightToLeft: boolean): FontSegment[] {
    const parts: FontSegment[] = [];
    for (const character of text) {
      const previous = parts[parts.length - 1];
      // A mark needs the font of its base. PDF readers restore right-to-left order only within one font.
      const keepsFont =
        (isRightToLeft || ATTACHED_CHARACTER.test(character)) && previous?.font?.hasCharacter(character);
      const font = previous && keepsFont ? previous.font : this.fonts.findFont(character, primaryFont);
      // A space is its own segment, so that it is copied as a space whatever shaping does to the word.
      if (previous?.font === font && character !== ' ') previous.segment += character;
      else parts.push({ font, segment: character });
    }
    return parts;
  }
}
