/** @jest-environment node */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { createTesseractRecognizer } from './tesseractRecognizer';

const PAGE_SVG = `<svg width="800" height="600" font-family="sans-serif" font-size="24">
  <rect width="800" height="600" fill="white"/>
  <text x="60" y="100">Delivery follows the written order.</text>
  <text x="60" y="135">Payment is due within thirty days.</text>
</svg>`;

const directory = mkdtempSync(join(tmpdir(), 'plainleaf-tesseract-'));
const recognizer = createTesseractRecognizer();
afterAll(async () => {
  await recognizer.stop();
  rmSync(directory, { recursive: true });
});

test.each([0, 3, 90, 180])(
  'the corners of a word give the angle of a page turned by %d degrees',
  async (degrees) => {
    const path = join(directory, `${degrees}.jpg`);
    await sharp(Buffer.from(PAGE_SVG)).rotate(degrees, { background: 'white' }).toFile(path);

    const { lines } = await recognizer.recognize(pathToFileURL(path).href, 150);

    const {
      text,
      corners: [topLeft, topRight],
    } = lines[0]!.words[0]!;
    const angle = (Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x) * 180) / Math.PI;
    expect([text, Math.round(angle + 360) % 360]).toEqual(['Delivery', degrees]);
  },
);
