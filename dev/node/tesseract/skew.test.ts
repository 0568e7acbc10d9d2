import { measureSkew } from './skew';

function drawTextLines(width: number, degrees: number) {
  const slope = Math.tan((degrees * Math.PI) / 180);
  const pixels = Uint8Array.from({ length: width * 600 }, (_, index) =>
    (index / width - (index % width) * slope + 600) % 30 < 14 ? 0 : 255,
  );
  return { pixels, width, height: 600 };
}

test.each([700, 701, 715, 720])('finds a skew of 3 degrees in an image %i pixels wide', (width) => {
  expect(measureSkew(drawTextLines(width, 3))).toBeCloseTo(3, 0);
});
