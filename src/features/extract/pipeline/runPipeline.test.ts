import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ExtractionError } from '@/domain/extractionError';
import { MAX_FILE_BYTES } from '@/domain/source';
import { createNodeFileSystem } from '../../../../dev/node/nodeFileSystem';
import { createFakeEngineTransport } from '../../../../test/fakes/fakeEngineTransport';
import { createFakeRecognizer } from '../../../../test/fakes/fakeRecognizer';
import { runPipeline } from './runPipeline';
import type { PageProgress, PipelineOptions } from './types';

const rootDirectory = mkdtempSync(join(tmpdir(), 'plainleaf-pipeline-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

async function setUpPipeline(pages: (string | null)[] = ['First page']) {
  const fileSystem = createNodeFileSystem(join(rootDirectory, randomUUID()));
  const engine = Object.assign(createFakeEngineTransport(fileSystem), { pages });
  const recognizer = createFakeRecognizer('Scanned page');
  const convertToJpeg = jest.fn(async (_sourceUri: string, uri: string, _maxSidePixels: number) => {
    await fileSystem.write(uri, 'converted image');
    return { uri, width: 1800, height: 2400 };
  });
  const fetchPage = jest.fn(async () => ({
    bytes: new Uint8Array([60]),
    contentType: 'text/html; charset=shift_jis',
    finalUrl: 'https://example.com/final',
  }));
  const services = {
    createId: randomUUID,
    engineTransport: engine,
    fileSystem,
    imageConverter: { convertToJpeg },
    textRecognizer: recognizer,
    webFetcher: { fetchPage },
  };
  const file = { uri: `${fileSystem.documentDirectory}picked`, name: 'Report.PDF', byteCount: 7 };
  await fileSystem.write(file.uri, 'content');
  const workDirectory = `${fileSystem.cacheDirectory}work/`;
  const controller = new AbortController();
  const progress: PageProgress[] = [];
  const run = (
    options: Partial<PipelineOptions> = {},
    source: Parameters<typeof runPipeline>[0] = { kind: 'file', file },
  ) =>
    runPipeline(source, services, {
      workDirectory,
      ocrDpi: 150,
      ocrLanguage: null,
      signal: controller.signal,
      onProgress: (event) => progress.push(event),
      ...options,
    });
  const listWorkFiles = () => fileSystem.list(workDirectory);
  return {
    run,
    engine,
    recognizer,
    convertToJpeg,
    fetchPage,
    file,
    fileSystem,
    controller,
    progress,
    listWorkFiles,
  };
}

describe('files', () => {
  test('refuses a file over the size limit before copying it', async () => {
    const { run, file, listWorkFiles } = await setUpPipeline();
    file.byteCount = MAX_FILE_BYTES + 1;

    await expect(run()).rejects.toMatchObject({ code: 'TOO_LARGE' });
    expect(await listWorkFiles()).toEqual([]);
  });

  test('marks the pages that the engine reports as damaged', async () => {
    const { run, engine } = await setUpPipeline(['First page', 'Second page']);
    engine.damagedPageIndexes = [1];

    const { pages } = await run();

    expect(pages.filter((page) => page.isDamaged).map((page) => page.index)).toEqual([1]);
  });

  test('leaves the source in place and returns a copy as the original', async () => {
    const { run, file, fileSystem } = await setUpPipeline();

    const { originalUris } = await run();

    expect(await Promise.all([file.uri, ...originalUris].map(fileSystem.readText))).toEqual([
      'content',
      'content',
    ]);
  });

  test('reports a failed copy of a readable source as a write failure', async () => {
    const { run, fileSystem } = await setUpPipeline();
    fileSystem.copy = () => Promise.reject(new Error('simulated full disk'));

    await expect(run()).rejects.toMatchObject({ code: 'WRITE_FAILED' });
  });

  test('reports a missing source as corrupt', async () => {
    const { run, file, fileSystem } = await setUpPipeline();
    await fileSystem.remove(file.uri);

    await expect(run()).rejects.toMatchObject({ code: 'CORRUPT' });
  });

  test('routes by the detected format, not by the name', async () => {
    const { run, engine } = await setUpPipeline();
    engine.format = 'office';

    expect(await run()).toMatchObject({ sourceType: 'office', originalUris: [] });
  });

  test('rejects an unsupported format', async () => {
    const { run, engine } = await setUpPipeline();
    engine.format = 'unsupported';

    await expect(run()).rejects.toMatchObject({ code: 'UNSUPPORTED_TYPE' });
  });

  test("passes on the engine's error code", async () => {
    const { run, engine } = await setUpPipeline();
    engine.errorCodes.extractPdf = 'BAD_PASSWORD';

    await expect(run()).rejects.toEqual(new ExtractionError('BAD_PASSWORD'));
  });
});

describe('scanned PDF pages', () => {
  test('merges text and OCR pages in page order', async () => {
    const { run } = await setUpPipeline(['First page', null, 'Third page']);

    const { markdown, pages } = await run();

    expect(markdown).toBe('First page\n\nScanned page\n\nThird page\n');
    expect(pages.map(({ method, confidence }) => [method, confidence])).toEqual([
      ['text', null],
      ['ocr', 0.95],
      ['text', null],
    ]);
  });

  test('reports an OCR page as queued, running and done', async () => {
    const { run, progress } = await setUpPipeline([null, 'Second page']);

    await run();

    expect(progress.map(({ pageIndex, method, state }) => `${pageIndex} ${method} ${state}`)).toEqual([
      '0 ocr queued',
      '1 text done',
      '0 ocr running',
      '0 ocr done',
    ]);
  });

  test('renders and recognizes with the chosen resolution, language and password', async () => {
    const { run, engine, recognizer } = await setUpPipeline([null]);
    const recognize = jest.spyOn(recognizer, 'recognize');

    await run({ ocrDpi: 300, ocrLanguage: 'de-DE', password: 'secret' });

    expect(engine.requests).toContainEqual(
      expect.objectContaining({ type: 'renderPdfPage', size: { dpi: 300 }, password: 'secret' }),
    );
    expect(recognize).toHaveBeenCalledWith(expect.any(String), 300, 'de-DE');
  });

  test('renders exactly one page ahead of the recognizer', async () => {
    const { run, engine, recognizer } = await setUpPipeline([null, null, null, null]);
    const renderCounts: number[] = [];
    recognizer.recognize = async () => {
      renderCounts.push(engine.requests.filter(({ type }) => type === 'renderPdfPage').length);
      return { text: '', confidence: 0, lines: [] };
    };

    await run();

    expect(renderCounts).toEqual([2, 3, 4, 4]);
  });

  test('deletes each page image once it is read', async () => {
    const { run, listWorkFiles } = await setUpPipeline([null, null]);

    await run();

    expect(await listWorkFiles()).toEqual(['source.pdf']);
  });

  test('recognizes text pages too when OCR is forced', async () => {
    const { run } = await setUpPipeline(['Wrong text layer']);

    expect((await run({ forcesOcr: true })).markdown).toBe('Scanned page\n');
  });

  test('cancels without waiting for the recognizer, and frees the session', async () => {
    const { run, engine, recognizer, controller } = await setUpPipeline([null, null]);
    recognizer.recognize = () => new Promise(() => setTimeout(() => controller.abort()));

    await expect(run()).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(engine.sessions.size).toBe(0);
  });

  test('fails as corrupt when the recognizer fails on a page', async () => {
    const { run, recognizer } = await setUpPipeline(['First page', null]);
    recognizer.recognize = () => Promise.reject(new Error('simulated recognizer fault'));

    await expect(run()).rejects.toMatchObject({ code: 'CORRUPT' });
  });

  test('fails as corrupt when a scan does not decode', async () => {
    const { run, engine } = await setUpPipeline([null]);
    engine.hasUnreadableImage = true;

    await expect(run()).rejects.toMatchObject({ code: 'CORRUPT' });
  });
});

describe('images', () => {
  test('an image without text gives one empty page', async () => {
    const { run, engine, recognizer } = await setUpPipeline();
    engine.format = 'image';
    recognizer.text = '';

    expect(await run()).toMatchObject({ sourceType: 'image', markdown: '', pages: [{ charCount: 0 }] });
  });

  test('keeps one converted image per camera page as the originals', async () => {
    const { run, file, fileSystem } = await setUpPipeline();

    const { originalUris } = await run({}, { kind: 'camera', name: 'Scan', imageUris: [file.uri, file.uri] });

    expect(await Promise.all(originalUris.map(fileSystem.readText))).toEqual([
      'converted image',
      'converted image',
    ]);
  });

  test('allows a narrow image a longer side than a page', async () => {
    const { run, engine, convertToJpeg } = await setUpPipeline();
    engine.format = 'image';
    convertToJpeg.mockResolvedValueOnce({ uri: '', width: 600, height: 2400 });

    await run();

    expect(convertToJpeg.mock.calls.map(([, , maxSidePixels]) => maxSidePixels)).toEqual([2400, 4800]);
  });

  test('fails as corrupt when the image does not decode', async () => {
    const { run, engine, convertToJpeg } = await setUpPipeline();
    engine.format = 'image';
    convertToJpeg.mockRejectedValue(new Error('simulated decoder fault'));

    await expect(run()).rejects.toMatchObject({ code: 'CORRUPT' });
  });

  test('reports a failed write when the disk fills during the conversion', async () => {
    const { run, engine, convertToJpeg, fileSystem } = await setUpPipeline();
    engine.format = 'image';
    convertToJpeg.mockRejectedValue(new Error('simulated full disk'));
    jest.spyOn(fileSystem, 'write').mockRejectedValue(new Error('simulated full disk'));

    await expect(run()).rejects.toMatchObject({ code: 'WRITE_FAILED' });
  });
});

describe('web pages', () => {
  const source = { kind: 'url', url: 'https://example.com/' } as const;

  test('gives the engine the content type and the final address', async () => {
    const { run, engine } = await setUpPipeline();

    await run({}, source);

    expect(engine.requests).toMatchObject([
      { type: 'extractHtml', contentType: 'text/html; charset=shift_jis', url: 'https://example.com/final' },
    ]);
  });

  test("passes on the fetcher's error code", async () => {
    const { run, fetchPage } = await setUpPipeline();
    fetchPage.mockRejectedValue(new ExtractionError('OFFLINE'));

    await expect(run({}, source)).rejects.toMatchObject({ code: 'OFFLINE' });
  });
});
