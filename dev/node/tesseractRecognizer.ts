import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createWorker, OEM, PSM, type Word as TesseractWord, type Worker } from 'tesseract.js';
import type { Point, Recognition, TextRecognizer } from '@/services/textRecognizer';
import { eraseBoxes, eraseFaintPixels, eraseRules, flattenBackground } from './tesseract/cleanImage';
import { openGrayImage, readGrayImage, type GrayImage } from './tesseract/grayImage';
import { findLeaders } from './tesseract/leaders';
import { measureSkew } from './tesseract/skew';

/** Tesseract reads small print better when the shorter side has at least this many pixels. */
const MIN_SIDE_PIXELS = 1600;
const MAX_SCALE = 2;
/** Out of 100. Clean, upright words score above this, and sideways words and specks well below it. */
const MIN_SURE_CONFIDENCE = 70;
/** With this many characters read, the other orientations need not be tried. */
const CONCLUSIVE_CHAR_COUNT = 30;
/** The height of the strip on which each orientation is tried. */
const PROBE_HEIGHT_PIXELS = 150;
const MIN_LETTER_HEIGHT_PIXELS = 8;
const QUARTER_TURN_DEGREES = [0, 90, 270, 180];

type Word = Pick<TesseractWord, 'text' | 'confidence' | 'bbox'>;

async function startWorker(): Promise<Worker> {
  const langPath = join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int');
  // Without an error handler, tesseract.js also throws a failed job's error outside of its promise.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath,
    cacheMethod: 'none',
    errorHandler() {},
  });
  await worker.setParameters({
    textord_tabfind_vertical_text: '0',
    // The cleaned image has no light text on dark, so a second attempt on the inverted line only costs time.
    tessedit_do_invert: '0',
    user_defined_dpi: '200',
    debug_file: '/dev/null',
  });
  return worker;
}

async function readLines(worker: Worker, image: GrayImage, mode: PSM): Promise<Word[][]> {
  const png = await openGrayImage(image).png({ compressionLevel: 0 }).toBuffer();
  await worker.setParameters({ tessedit_pageseg_mode: mode });
  const { data } = await worker.recognize(png, {}, { blocks: true });
  const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
  return paragraphs.flatMap(({ lines }) => lines).map(({ words }) => words.filter(({ text }) => text.trim()));
}

/** Tesseract's page segmentation skips isolated digits and labels, so a second pass reads what the first left. */
async function readPage(worker: Worker, page: GrayImage): Promise<Word[][]> {
  const leaders = findLeaders(page);
  const image = eraseBoxes(
    page,
    leaders.map(({ bbox }) => bbox),
  );
  const lines = await readLines(worker, image, PSM.AUTO);
  const remainder = eraseBoxes(
    image,
    lines.flat().map(({ bbox }) => bbox),
  );
  const isSure = ({ text, confidence, bbox }: Word): boolean =>
    confidence >= MIN_SURE_CONFIDENCE &&
    bbox.y1 - bbox.y0 >= MIN_LETTER_HEIGHT_PIXELS &&
    /[\p{L}\p{N}]/u.test(text);
  const extraLines = (await readLines(worker, eraseFaintPixels(remainder), PSM.SINGLE_BLOCK)).map((words) =>
    words.filter(isSure),
  );
  const leaderLines = leaders.map(({ bbox, dotCount }) => [
    { text: '.'.repeat(dotCount), confidence: 100, bbox },
  ]);
  return [...lines, ...extraLines, ...leaderLines].filter((words) => words.length > 0);
}

function rotateImage(image: GrayImage, degrees: number): Promise<GrayImage> {
  return readGrayImage(openGrayImage(image).rotate(degrees, { background: 'white' }));
}

/** Returns the horizontal strip with the most edges, which is the one with the most text. */
function cutProbeStrip({ pixels, width, height }: GrayImage): GrayImage {
  const stripHeight = Math.min(PROBE_HEIGHT_PIXELS, height);
  let best = { pixels: pixels.subarray(0, stripHeight * width), edgeCount: 0 };
  for (let top = 0; top + stripHeight <= height; top += stripHeight) {
    const strip = pixels.subarray(top * width, (top + stripHeight) * width);
    let edgeCount = 0;
    for (let index = 2; index < strip.length; index++) {
      if (strip[index]! - strip[index - 2]! > 100) edgeCount++;
    }
    if (edgeCount > best.edgeCount) best = { pixels: strip, edgeCount };
  }
  return { pixels: best.pixels, width, height: stripHeight };
}

/** Tesseract reads upright text only, so this tries each quarter turn. Returns the clockwise degrees to apply. */
async function findQuarterTurn(worker: Worker, image: GrayImage): Promise<number> {
  let best = { degrees: 0, charCount: 0 };
  for (const degrees of QUARTER_TURN_DEGREES) {
    const strip = cutProbeStrip(await rotateImage(image, degrees));
    const words = (await readLines(worker, strip, PSM.SINGLE_BLOCK)).flat();
    const sureWords = words.filter(
      ({ text, confidence }) => confidence >= MIN_SURE_CONFIDENCE && /[\p{L}\p{N}]{3}/u.test(text),
    );
    const charCount = sureWords.reduce((sum, word) => sum + word.text.length, 0);
    if (charCount >= CONCLUSIVE_CHAR_COUNT && sureWords.length >= words.length / 3) return degrees;
    if (charCount > best.charCount) best = { degrees, charCount };
  }
  return best.degrees;
}

function convertPage(lines: Word[][], mapPoint: (point: Point) => Point): Recognition {
  const allWords = lines.flat();
  return {
    text: lines.map((words) => words.map(({ text }) => text).join(' ')).join('\n'),
    confidence: allWords.reduce((sum, { confidence }) => sum + confidence / 100 / allWords.length, 0),
    lines: lines.map((words) => ({
      words: words.map(({ text, confidence, bbox: { x0, y0, x1, y1 } }) => ({
        text,
        confidence: confidence / 100,
        corners: [
          mapPoint({ x: x0, y: y0 }),
          mapPoint({ x: x1, y: y0 }),
          mapPoint({ x: x1, y: y1 }),
          mapPoint({ x: x0, y: y1 }),
        ],
      })),
    })),
  };
}

async function recognizeImage(worker: Worker, path: string): Promise<Recognition> {
  const source = await flattenBackground(await readGrayImage(sharp(path)));
  const scale = Math.min(Math.max(MIN_SIDE_PIXELS / Math.min(source.width, source.height), 1), MAX_SCALE);
  const enlarged = await readGrayImage(openGrayImage(source).resize(Math.round(source.width * scale)));
  const skewDegrees = measureSkew(source);
  const straightened = eraseRules(await rotateImage(enlarged, -skewDegrees));
  const turnDegrees = await findQuarterTurn(worker, straightened);
  const upright = await rotateImage(straightened, turnDegrees);

  const radians = ((skewDegrees - turnDegrees) * Math.PI) / 180;
  return convertPage(await readPage(worker, upright), (point) => {
    const x = (point.x - upright.width / 2) / scale;
    const y = (point.y - upright.height / 2) / scale;
    return {
      x: source.width / 2 + x * Math.cos(radians) - y * Math.sin(radians),
      y: source.height / 2 + x * Math.sin(radians) + y * Math.cos(radians),
    };
  });
}

/** A `TextRecognizer` on `file:` URIs that reads English with tesseract.js, offline. It starts on first use. */
export function createTesseractRecognizer(): TextRecognizer & { stop(): Promise<void> } {
  let worker: Promise<Worker> | null = null;
  let previousRecognition: Promise<unknown> = Promise.resolve();
  return {
    recognize(imagePath) {
      // An image takes several worker calls with different parameters, so images must not interleave.
      const recognition = previousRecognition.then(async () =>
        recognizeImage(await (worker ??= startWorker()), fileURLToPath(imagePath)),
      );
      previousRecognition = Promise.allSettled([recognition]);
      return recognition;
    },
    listLanguages: async () => ['en'],
    async stop() {
      const startedWorker = worker;
      worker = null;
      await (await startedWorker)?.terminate();
    },
  };
}
