import { convertRecognition } from './convertRecognition';

const createCorners = (left, top, right, bottom) => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];
const createWord = (text, fields = {}) => ({
  text,
  corners: createCorners(0, 0, 9, 9),
  confidence: 1,
  ...fields,
});
const createLine = (...words) => ({ ...createWord(words.map((word) => word.text).join(' ')), words });
const convertLines = (lines, coordinateSpace = 'pixelsFromTopLeft') =>
  convertRecognition({ coordinateSpace, imageWidth: 1000, imageHeight: 2000, lines });

test('converts the fractions of Vision to pixels from the top', () => {
  const word = createWord('Total', { corners: createCorners(0.25, 0.75, 0.5, 0.5) });

  const { lines } = convertLines([createLine(word)], 'normalizedFromBottomLeft');

  expect(lines[0].words[0].corners).toEqual(createCorners(250, 500, 500, 1000));
});

test('keeps the corner order of an upside-down word', () => {
  const corners = createCorners(300, 80, 100, 40);

  expect(convertLines([createLine(createWord('Total', { corners }))]).lines[0].words[0].corners).toEqual(
    corners,
  );
});

test('keeps the text of a word without a position', () => {
  const line = createLine(createWord('Total'), createWord('42', { corners: null }));

  expect(convertLines([line]).lines[0].words.map((word) => word.text)).toEqual(['Total 42']);
});

test('joins the lines into the text', () => {
  expect(convertLines([createLine(createWord('One')), createLine(createWord('Two'))]).text).toBe('One\nTwo');
});

test('weights the confidence by word length', () => {
  const line = createLine(createWord('abc'), createWord('.', { confidence: 0 }));

  expect(convertLines([line]).confidence).toBe(0.75);
});

test('gives an image without text a confidence of 0', () => {
  expect(convertLines([])).toEqual({ text: '', confidence: 0, lines: [] });
});
