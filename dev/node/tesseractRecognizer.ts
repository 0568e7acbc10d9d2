import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { createWorker, OEM, PSM, type Page, type Worker } from 'tesseract.js';
import type { Point, Recognition, TextRecognizer } from '@/services/textRecognizer';
import { eraseRules, flattenBackground } from './tesseract/cleanImage';
import { openGrayImage, readGrayImage, type GrayImage } from './tesseract/grayImage';
import { measureSkew } from './tesseract/skew';

/** Tesseract reads small print better when the shorter side has at least this many pixels. */
const MIN_SIDE_PIXELS = 1600;
const MAX_SCALE = 2;
/** Upright text scores above this, and sideways or upside-down text well below it. */
const MIN_UPRIGHT_CONFIDENCE = 0.7;
/** The height of the strip on which each orientation is tried. */
const PROBE_HEIGHT_PIXELS = 220;
const QUARTER_TURN_DEGREES = [0, 90, 270, 180];

async function startWorker(): Promise<Worker> {
  const langPath = join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int');
  // Without an error handler, tesseract.js also throws a failed job's error outside of its promise.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath,
    cacheMethod: 'none',
    errorHandler() {},
  });
  await worker.setParameters({
    // Words are found anywhere on the page, as on the phones. The engine does the layout analysis.
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    textord_tabfind_vertical_text: '0',
    user_defined_dpi: '200',
    debug_file: '/dev/null',
  });
  return worker;
}

async function readPage(worker: Worker, image: GrayImage): Promise<Page> {
  const png = await openGrayImage(image).png({ compressionLevel: 0 }).toBuffer();
  return (await worker.recognize(png, {}, { blocks: true })).data;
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
    const { confidence, lines } = convertPage(await readPage(worker, strip), (point) => point);
    const charCount = lines
      .flatMap(({ words }) => words)
      .filter((word) => word.confidence >= MIN_UPRIGHT_CONFIDENCE && /[\p{L}\p{N}]{3}/u.test(word.text))
      .filter(
        ({ corners: [topLeft, , bottomRight] }) => bottomRight.x - topLeft.x > bottomRight.y - topLeft.y,
      )
      .reduce((sum, word) => sum + word.text.length, 0);
    if (charCount >= 40 && confidence >= MIN_UPRIGHT_CONFIDENCE) return degrees;
    if (charCount > best.charCount) best = { degrees, charCount };
  }
  return best.degrees;
}

function convertPage({ blocks, text, confidence }: Page, mapPoint: (point: Point) => Point): Recognition {
  const lines = (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap((paragraph) => paragraph.lines);
  return {
    text,
    confidence: text.trim() ? confidence / 100 : 0,
    lines: lines.map(({ words }) => ({
      words: words.map(({ bbox: { x0, y0, x1, y1 }, ...word }) => ({
        text: word.text,
        confidence: word.confidence / 100,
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
  return {
    recognize: async (imagePath) =>
      recognizeImage(await (worker ??= startWorker()), fileURLToPath(imagePath)),
    listLanguages: async () => ['en'],
    async stop() {
      const startedWorker = worker;
      worker = null;
      await (await startedWorker)?.terminate();
    },
  };
}
