import { BRAND_GRADIENT, darkColors, lightColors, TONES, type ColorName } from './tokens';

const MIN_CONTRAST = 4.5;
const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const TEXT_COLORS: ColorName[] = ['onSurface', 'onSurfaceMuted', 'onAccentContainer', 'error'];

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((text): [ColorName, ColorName] => [text, surface])),
  ...Object.values(TONES).map(({ content, container }): [ColorName, ColorName] => [content, container]),
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
];

function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(BRAND_GRADIENT)('onBrand text on %s has a contrast of 4.5', (background) => {
    expect(getContrast(colors.onBrand, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
