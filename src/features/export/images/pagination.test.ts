import * as fc from 'fast-check';
import { paginate } from './pagination';

const PAGE_HEIGHT = 700;
const LINE_HEIGHT = 15.75;

function buildStrip(lineCount, fields = {}) {
  const padding = fields.padding ?? 0;
  const height = lineCount * LINE_HEIGHT + 2 * padding;
  return {
    gapBefore: 8,
    lineHeight: LINE_HEIGHT,
    padding,
    height,
    keepsWithNext: false,
    headerIndex: null,
    ...fields,
  };
}

const stripsArbitrary = fc.array(
  fc
    .tuple(fc.integer({ min: 1, max: 120 }), fc.constantFrom(0, 8), fc.boolean())
    .map(([lineCount, padding, keepsWithNext]) => buildStrip(lineCount, { padding, keepsWithNext })),
);
const sumHeights = (slices) => slices.reduce((sum, slice) => sum + slice.height, 0);

function checkPages(check) {
  fc.assert(
    fc.property(stripsArbitrary, (strips) => check(paginate(strips, PAGE_HEIGHT), strips)),
    { seed: 1, numRuns: 500 },
  );
}

test('no page overflows', () => {
  checkPages((pages) => {
    for (const slices of pages) {
      const gaps = slices.reduce((sum, slice) => sum + slice.gapBefore, 0);
      expect(sumHeights(slices) + gaps).toBeLessThanOrEqual(PAGE_HEIGHT);
    }
  });
});

test('no line is cut', () => {
  checkPages((pages) => {
    for (const { strip, offset } of pages.flat().filter((slice) => slice.offset > 0)) {
      const lineCount = (offset - strip.padding) / LINE_HEIGHT;
      expect(lineCount).toBeCloseTo(Math.round(lineCount));
    }
  });
});

test('every strip is shown in full', () => {
  checkPages((pages, strips) => expect(sumHeights(pages.flat())).toBeCloseTo(sumHeights(strips)));
});

test('a heading moves to the page of its paragraph', () => {
  const strips = [buildStrip(42), buildStrip(1, { keepsWithNext: true }), buildStrip(3)];
  expect(paginate(strips, PAGE_HEIGHT).map((slices) => slices.length)).toEqual([1, 2]);
});

test('a table header repeats on the next page', () => {
  const header = buildStrip(1);
  const rows = Array.from({ length: 40 }, () => buildStrip(1, { headerIndex: 0 }));
  expect(paginate([header, ...rows], PAGE_HEIGHT)[1][0].strip).toBe(header);
});
