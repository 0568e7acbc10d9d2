import {
  BorderStyle,
  LevelFormat,
  LineRuleType,
  ShadingType,
  type IBorderOptions,
  type ILevelsOptions,
  type IStylesOptions,
} from 'docx';
import {
  BLOCK_GAP,
  BODY_FONT_SIZE,
  CODE_FONT_SIZE,
  getBullet,
  getHeadingFontSize,
  LIST_INDENT,
  LIST_ITEM_GAP,
  PAGE_COLORS,
  QUOTE_BAR_WIDTH,
  RULE_THICKNESS,
  TABLE_FONT_SIZE,
} from '../pageStyle';

/** Word's limit. */
export const LIST_LEVEL_COUNT = 9;
export const CODE_FONT = 'Courier New';
export const SHADING = { type: ShadingType.CLEAR, fill: PAGE_COLORS.shading };

export function toTwips(points: number): number {
  return Math.round(points * 20);
}

export function toHalfPoints(points: number): number {
  return Math.floor(points * 2);
}

function createBorder(thickness: number): IBorderOptions {
  return { style: BorderStyle.SINGLE, size: thickness * 8, color: PAGE_COLORS.rule };
}

export const RULE_BORDER = createBorder(RULE_THICKNESS);

const HEADING_STYLES = Object.fromEntries(
  [1, 2, 3, 4, 5, 6].map((level) => [
    `heading${level}`,
    {
      run: { size: toHalfPoints(getHeadingFontSize(level)), bold: true, color: PAGE_COLORS.text },
      paragraph: {
        keepNext: true,
        outlineLevel: level - 1,
        spacing: { before: toTwips(getHeadingFontSize(level)), after: toTwips(BLOCK_GAP * 0.75) },
      },
    },
  ]),
);

export const STYLES: IStylesOptions = {
  default: {
    ...HEADING_STYLES,
    document: {
      run: { font: 'Arial', size: toHalfPoints(BODY_FONT_SIZE) },
      paragraph: { spacing: { after: toTwips(BLOCK_GAP), line: 288, lineRule: LineRuleType.AUTO } },
    },
    listParagraph: { paragraph: { spacing: { after: toTwips(LIST_ITEM_GAP) } } },
    hyperlink: { run: { color: PAGE_COLORS.link, underline: {} } },
  },
  paragraphStyles: [
    {
      id: 'Quote',
      name: 'Quote',
      basedOn: 'Normal',
      run: { color: PAGE_COLORS.mutedText },
      paragraph: { border: { left: { ...createBorder(QUOTE_BAR_WIDTH), space: 10 } } },
    },
    {
      id: 'SourceCode',
      name: 'Source Code',
      basedOn: 'Normal',
      run: { font: CODE_FONT, size: toHalfPoints(CODE_FONT_SIZE) },
      paragraph: { shading: SHADING },
    },
    {
      id: 'TableText',
      name: 'Table Text',
      basedOn: 'Normal',
      run: { size: toHalfPoints(TABLE_FONT_SIZE) },
      paragraph: { spacing: { after: 0, line: 252, lineRule: LineRuleType.AUTO } },
    },
  ],
};

/** `startNumber` is null for bullets. */
export function createListLevels(startNumber: number | null): ILevelsOptions[] {
  return Array.from({ length: LIST_LEVEL_COUNT }, (_, level) => ({
    level,
    format: startNumber === null ? LevelFormat.BULLET : LevelFormat.DECIMAL,
    text: startNumber === null ? getBullet(level + 1) : `%${level + 1}.`,
    start: startNumber ?? 1,
    style: {
      paragraph: { indent: { left: toTwips(LIST_INDENT * (level + 1)), hanging: toTwips(LIST_INDENT) } },
    },
  }));
}
