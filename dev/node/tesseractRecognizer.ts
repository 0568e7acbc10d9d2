import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';
import type { RecognizedWord, TextRecognizer } from '@/services/textRecognizer';

async function startWorker(): Promise<Worker> {
  const langPath = join(dirname(require.resolve('@tesseract.js-data/eng')), '4.0.0_best_int');
  const worker = await createWorker('eng', OEM.LSTM_ONLY, { langPath, cacheMethod: 'none' });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
  return worker;
}

function convertWord({ text, confidence, bbox: { x0, y0, x1, y1 } }: Word): RecognizedWord {
  return {
    text,
    confidence: confidence / 100,
    corners: [
      { x: x0, y: y0 },
      { x: x1, y: y0 },
      { x: x1, y: y1 },
      { x: x0, y: y1 },
    ],
  };
}

/** A `TextRecognizer` on `file:` URIs that reads English with tesseract.js, offline. */
export function createTesseractRecognizer(): TextRecognizer & { stop(): Promise<void> } {
  let worker: Promise<Worker> | null = null;
  return {
    async recognize(imagePath) {
      worker ??= startWorker();
      const { data } = await (await worker).recognize(fileURLToPath(imagePath), {}, { blocks: true });
      const lines = (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
      return {
        text: data.text,
        confidence: data.confidence / 100,
        lines: lines.map(({ words }) => ({ words: words.map(convertWord) })),
      };
    },
    listLanguages: async () => ['en'],
    async stop() {
      await (await worker)?.terminate();
      worker = null;
    },
  };
}
