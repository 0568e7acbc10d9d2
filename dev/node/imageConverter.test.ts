/** @jest-environment node */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { createNodeImageConverter } from './imageConverter';

const directory = mkdtempSync(join(tmpdir(), 'plainleaf-images-'));
afterAll(() => rmSync(directory, { recursive: true }));

test('turns a photo upright by its EXIF orientation and scales it down', async () => {
  const sourcePath = join(directory, 'source.jpg');
  await sharp({ create: { width: 400, height: 200, channels: 3, background: 'white' } })
    .withMetadata({ orientation: 6 })
    .toFile(sourcePath);
  const targetUri = pathToFileURL(join(directory, 'target.jpg')).href;

  const image = await createNodeImageConverter().convertToJpeg(
    pathToFileURL(sourcePath).href,
    targetUri,
    100,
  );

  expect(image).toEqual({ uri: targetUri, width: 50, height: 100 });
});
