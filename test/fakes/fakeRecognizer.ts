import type { RecognizedLine, TextRecognizer } from '@/services/textRecognizer';

const MARGIN_PIXELS = 120;
const CHARACTER_WIDTH_PIXELS = 10;
const WORD_HEIGHT_PIXELS = 18;
const LINE_PITCH_PIXELS = 28;

export interface FakeRecognizer extends TextRecognizer {
  /** The canned text of every image, with one recognized line per line. */
  text: string;
  confidence: number;
}

function layOutLine(line: string, lineIndex: number, confidence: number): RecognizedLine {
  const top = MARGIN_PIXELS + lineIndex * LINE_PITCH_PIXELS;
  const bottom = top + WORD_HEIGHT_PIXELS;
  return {
    words: [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => {
      const left = MARGIN_PIXELS + index * CHARACTER_WIDTH_PIXELS;
      const right = left + text.length * CHARACTER_WIDTH_PIXELS;
      return {
        text,
        confidence,
        corners: [
          { x: left, y: top },
          { x: right, y: top },
          { x: right, y: bottom },
          { x: left, y: bottom },
        ],
      };
    }),
  };
}

export function createFakeRecognizer(text = 'This text was recognized in the scanned page.'): FakeRecognizer {
  const recognizer: FakeRecognizer = {
    text,
    confidence: 0.95,
    recognize: async () => ({
      text: recognizer.text,
      confidence: recognizer.text ? recognizer.confidence : 0,
      lines: recognizer.text
        .split('\n')
        .map((line, lineIndex) => layOutLine(line, lineIndex, recognizer.confidence))
        .filter(({ words }) => words.length > 0),
    }),
    listLanguages: async () => ['en-US', 'de-DE', 'ja-JP'],
  };
  return recognizer;
}
