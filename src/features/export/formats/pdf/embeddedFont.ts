import './installTextDecoder';
import { create as openFont, type Font, type Glyph, type PathCommand } from '@cantoo/fontkit';
import { PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import type { FontName } from './fontCatalog';
import { formatNumber, registerStream } from './streams';

const MAX_CMAP_BLOCK_LENGTH = 100;
const SYMBOLIC_FONT_FLAG = 4;

/** A character code of the PDF font, as the two bytes of a literal string, and its advance in em. */
export interface CharacterCode {
  literal: string;
  width: number;
}

interface CodeEntry extends CharacterCode {
  glyphId: number;
  text: string;
}

function formatHex(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** A literal string is half as long as a hexadecimal one. Escapes keep it ASCII, which UTF-8 leaves as it is. */
function formatLiteral(code: number): string {
  return String.fromCharCode(code >> 8, code & 0xff).replace(
    /[()\\\r\n\x80-\xFF]/g,
    (character) => `\\${character.charCodeAt(0).toString(8).padStart(3, '0')}`,
  );
}

function formatUnicodeMap(entries: CodeEntry[]): string {
  const mappings = entries.map(({ text }, index) => {
    const codeUnits = text.split('').map((unit) => formatHex(unit.charCodeAt(0)));
    return `<${formatHex(index + 1)}> <${codeUnits.join('')}>`;
  });
  const lines = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
  ];
  for (let index = 0; index < mappings.length; index += MAX_CMAP_BLOCK_LENGTH) {
    const block = mappings.slice(index, index + MAX_CMAP_BLOCK_LENGTH);
    lines.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [...lines, 'endcmap CMapName currentdict /CMap defineresource pop end end'].join('\n');
}

/** Formats a TrueType outline. PDF has only cubic curves, so each quadratic one is raised by a degree. */
function formatOutline(commands: PathCommand[]): string {
  let current = [0, 0];
  const operators = commands.map(({ command, args }) => {
    if (command === 'closePath') return 'h';
    const start = current;
    current = args.slice(-2);
    if (command !== 'quadraticCurveTo') return `${args.join(' ')} ${command === 'moveTo' ? 'm' : 'l'}`;
    const controls = [...start, ...current].map((value, index) => (value + 2 * (args[index % 2] ?? 0)) / 3);
    return `${[...controls, ...current].map(formatNumber).join(' ')} c`;
  });
  return `${operators.join(' ')} f`;
}

/**
 * A TrueType font that is embedded as a subset. A character code stands for one glyph with one text, so
 * copied text is right where a glyph serves several characters, which pdf-lib's `embedFont` cannot express.
 */
export class EmbeddedFont {
  readonly face: Font;
  private readonly entries = new Map<string, CodeEntry>();
  private readonly outlines = new Map<string, Glyph>();

  constructor(
    readonly name: FontName,
    readonly resourceName: string,
    bytes: Uint8Array,
  ) {
    const face = openFont(bytes);
    if ('fonts' in face) throw new Error(`Font ${name} is a collection, expected a single face`);
    this.face = face;
  }

  hasCharacter(character: string): boolean {
    return this.face.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  }

  /** Returns the code that draws the default glyph of `shownCharacter` and is copied as `text`. */
  encodeCharacter(text: string, shownCharacter = text): CharacterCode {
    const key = text === shownCharacter ? text : `${shownCharacter}=${text}`;
    return this.entries.get(key) ?? this.addEntry(key, text, this.getGlyph(shownCharacter));
  }

  encodeGlyph(text: string, glyph: Glyph): CharacterCode {
    const key = `${glyph.id}:${text}`;
    return this.entries.get(key) ?? this.addEntry(key, text, glyph);
  }

  /** Returns a code that draws nothing, has no width and is copied as `text`. */
  encodeInvisible(text: string): CharacterCode {
    const key = `invisible:${text}`;
    return this.entries.get(key) ?? this.addEntry(key, text, this.getGlyph(' '), 0);
  }

  /** Returns the name of a form XObject that draws `glyph`, one unit to the em, without adding text. */
  getOutlineName(glyph: Glyph): string {
    const outlineName = `${this.resourceName}G${glyph.id}`;
    this.outlines.set(outlineName, glyph);
    return outlineName;
  }

  get isUsed(): boolean {
    return this.entries.size > 0;
  }

  embedOutlines(context: PDFContext): [string, PDFRef][] {
    const scale = 1 / this.face.unitsPerEm;
    const { minX, minY, maxX, maxY } = this.face.bbox;
    const form = { Subtype: 'Form', BBox: [minX, minY, maxX, maxY], Matrix: [scale, 0, 0, scale, 0, 0] };
    return Array.from(this.outlines, ([outlineName, glyph]) => [
      outlineName,
      registerStream(context, formatOutline(glyph.path.commands), form),
    ]);
  }

  embed(context: PDFContext): PDFRef {
    const entries = Array.from(this.entries.values());
    const subset = this.face.createSubset();
    const glyphMap = new DataView(new ArrayBuffer(2 * (entries.length + 1)));
    entries.forEach(({ glyphId }, index) =>
      glyphMap.setUint16(2 * (index + 1), subset.includeGlyph(glyphId)),
    );
    // The name of a subset starts with a tag of six capital letters.
    const baseFont = `PLNLFA+${this.name.replace('_', '-')}`;
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: baseFont,
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      CIDToGIDMap: registerStream(context, new Uint8Array(glyphMap.buffer)),
      FontDescriptor: this.embedDescriptor(context, baseFont, subset.encode()),
      W: [1, entries.map(({ width }) => Math.round(width * 1000))],
    });
    return context.register(
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: baseFont,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(descendant)],
        ToUnicode: registerStream(context, formatUnicodeMap(entries)),
      }),
    );
  }

  private embedDescriptor(context: PDFContext, baseFont: string, program: Uint8Array): PDFRef {
    const { ascent, descent, capHeight, italicAngle, bbox, unitsPerEm } = this.face;
    const scale = (value: number): number => Math.round((value * 1000) / unitsPerEm);
    return context.register(
      context.obj({
        Type: 'FontDescriptor',
        FontName: baseFont,
        Flags: SYMBOLIC_FONT_FLAG,
        FontBBox: [bbox.minX, bbox.minY, bbox.maxX, bbox.maxY].map(scale),
        ItalicAngle: italicAngle,
        Ascent: scale(ascent),
        Descent: scale(descent),
        CapHeight: scale(capHeight),
        StemV: 0,
        FontFile2: registerStream(context, program, { Length1: program.length }),
      }),
    );
  }

  private getGlyph(character: string): Glyph {
    const glyph = this.face.glyphForCodePoint(character.codePointAt(0) ?? 0);
    if (!glyph) throw new Error(`Font ${this.name} has no .notdef glyph`);
    return glyph;
  }

  private addEntry(key: string, text: string, glyph: Glyph, advance = glyph.advanceWidth): CodeEntry {
    const width = Math.round((advance * 1000) / this.face.unitsPerEm) / 1000;
    const entry = { literal: formatLiteral(this.entries.size + 1), width, glyphId: glyph.id, text };
    this.entries.set(key, entry);
    return entry;
  }
}
