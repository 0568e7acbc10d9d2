import type { NativeLine, NativeRecognition, NativeText } from '../../../modules/text-recognition';
import type { Point, Recognition, RecognizedWord } from '../textRecognizer';

function convertPoint({ x, y }: Point, recognition: NativeRecognition): Point {
  if (recognition.coordinateSpace === 'pixelsFromTopLeft') return { x, y };
  return { x: x * recognition.imageWidth, y: (1 - y) * recognition.imageHeight };
}

/** Returns null when the recognizer gave `word` no position. */
function convertWord(word: NativeText, recognition: NativeRecognition): RecognizedWord | null {
  if (word.corners?.length !== 4) return null;
  const corners = word.corners.map((corner) => convertPoint(corner, recognition));
  return { text: word.text, corners: corners as RecognizedWord['corners'], confidence: word.confidence };
}

/** When a word has no position, the whole line becomes one word, so that its text is not lost. */
function convertLine(line: NativeLine, recognition: NativeRecognition): RecognizedWord[] {
  const words = line.words.flatMap((word) => convertWord(word, recognition) ?? []);
  if (words.length > 0 && words.length === line.words.length) return words;
  const lineAsWord = convertWord(line, recognition);
  return lineAsWord ? [lineAsWord] : words;
}

/** Weighted by length, so that a few stray marks do not make a well-read page doubtful. */
function getMeanConfidence(words: RecognizedWord[]): number {
  const characterCount = words.reduce((sum, word) => sum + word.text.length, 0);
  const weightedSum = words.reduce((sum, word) => sum + word.confidence * word.text.length, 0);
  return characterCount === 0 ? 0 : weightedSum / characterCount;
}

export function convertRecognition(recognition: NativeRecognition): Recognition {
  const lines = recognition.lines
    .map((line) => ({ words: convertLine(line, recognition) }))
    .filter((line) => line.words.length > 0);
  return {
    text: recognition.lines.map((line) => line.text).join('\n'),
    confidence: getMeanConfidence(lines.flatMap((line) => line.words)),
    lines,
  };
}
