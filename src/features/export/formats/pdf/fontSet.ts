import type { Span } from '@/domain/markdown/blocks';
import type { FontLoader } from '../types';
import { EmbeddedFont } from './embeddedFont';
import { FALLBACK_FONTS, getPrimaryFontName, type FontName } from './fontCatalog';

const NON_ASCII_CHARACTERS = /[^\0-\x7F]/gu;

function listCandidates(character: string, primaryName: FontName): FontName[] {
  const fallbacks = FALLBACK_FONTS.filter(({ pattern }) => pattern.test(character));
  return [primaryName, ...fallbacks.map(({ name }) => name)];
}

/** The fonts of one document, each loaded when the first character needs it. */
export class FontSet {
  private readonly fonts = new Map<FontName, EmbeddedFont>();
  /** For each primary font, the font that draws a non-ASCII character, or null when none can. */
  private readonly fallbacks = new Map<FontName, Map<string, EmbeddedFont | null>>();

  constructor(private readonly loadFont: FontLoader) {}

  /** Loads what `getPrimaryFont` and `findFont` need for `spans`. */
  async loadFonts(spans: Span[]): Promise<void> {
    for (const span of spans) {
      const primaryName = getPrimaryFontName(span);
      if (!this.fonts.has(primaryName)) await this.openFont(primaryName);
      const fallbacks = this.fallbacks.get(primaryName) ?? new Map<string, EmbeddedFont | null>();
      this.fallbacks.set(primaryName, fallbacks);
      for (const character of span.text.match(NON_ASCII_CHARACTERS) ?? []) {
        if (!fallbacks.has(character))
          fallbacks.set(character, await this.resolveFallback(character, primaryName));
      }
    }
  }

  getPrimaryFont(span: Span): EmbeddedFont {
    const font = this.fonts.get(getPrimaryFontName(span));
    if (!font) throw new Error(`Font ${getPrimaryFontName(span)} is not loaded: call loadFonts first`);
    return font;
  }

  /** Returns null when no font has a glyph for `character`. */
  findFont(character: string, primaryFont: EmbeddedFont): EmbeddedFont | null {
    return character < '\x80' ? primaryFont : (this.fallbacks.get(primaryFont.name)?.get(character) ?? null);
  }

  listUsedFonts(): EmbeddedFont[] {
    return Array.from(this.fonts.values()).filter((font) => font.isUsed);
  }

  private async resolveFallback(character: string, primaryName: FontName): Promise<EmbeddedFont | null> {
    for (const name of listCandidates(character, primaryName)) {
      const font = this.fonts.get(name) ?? (await this.openFont(name));
      if (font.hasCharacter(character)) return font;
    }
    return null;
  }

  private async openFont(name: FontName): Promise<EmbeddedFont> {
    const font = new EmbeddedFont(name, `F${this.fonts.size}`, await this.loadFont(name));
    this.fonts.set(name, font);
    return font;
  }
}
