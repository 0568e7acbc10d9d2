import { ExtractionError } from '@/domain/extractionError';
import type { OcrDpi } from '@/domain/model';
import { createResult, type PipelineContext } from './context';
import { recognizePages, withOcrSession, type PageImage } from './recognizePages';
import type { PipelineResult } from './types';

/** The long side of an A4 sheet at each resolution, where the sheet fills three quarters of the photo. */
const MAX_SIDE_PIXELS: Record<OcrDpi, number> = { 150: 2400, 300: 4600 };
/** An image narrower than this, such as a receipt or a scrolling screenshot, is limited by its area. */
const MAX_PAGE_ASPECT_RATIO = 2;
/** The longest side that the engine decodes. */
const MAX_NARROW_SIDE_PIXELS = 8192;
/** More than a converted page takes. */
const SPACE_TEST_BYTE_COUNT = 8 << 20;

async function convertImage(sourceUri: string, uri: string, context: PipelineContext): Promise<PageImage> {
  const { imageConverter, ocrDpi } = context;
  const maxSide = MAX_SIDE_PIXELS[ocrDpi];
  const { width, height } = await imageConverter.convertToJpeg(sourceUri, uri, maxSide);
  const aspectRatio = Math.max(width / height, height / width);
  if (aspectRatio > MAX_PAGE_ASPECT_RATIO) {
    const narrowSide = Math.min(Math.round(maxSide * Math.sqrt(aspectRatio)), MAX_NARROW_SIDE_PIXELS);
    await imageConverter.convertToJpeg(sourceUri, uri, narrowSide);
  }
  return { uri, dpi: null, isTemporary: false };
}

/** The converter rejects alike for a damaged image and a full disk, so a write to `uri` tells them apart. */
async function throwConversionError(uri: string, { fileSystem }: PipelineContext): Promise<never> {
  await fileSystem
    .write(uri, new Uint8Array(SPACE_TEST_BYTE_COUNT))
    .catch(() => Promise.reject(new ExtractionError('WRITE_FAILED')));
  throw new ExtractionError('CORRUPT');
}

/** Recognizes `imageUris` as the pages of one document. The scaled-down copies become its originals. */
export function extractImages(
  sourceType: 'image' | 'camera',
  imageUris: string[],
  context: PipelineContext,
): Promise<PipelineResult> {
  const { engine, workDirectory, signal } = context;
  const pageCount = imageUris.length;
  const pageIndexes = [...imageUris.keys()];
  const getPageUri = (pageIndex: number): string => `${workDirectory}page-${pageIndex}.jpg`;
  const createImage = (pageIndex: number): Promise<PageImage> =>
    convertImage(imageUris[pageIndex]!, getPageUri(pageIndex), context).catch(() =>
      throwConversionError(getPageUri(pageIndex), context),
    );

  return withOcrSession(context, async (sessionId) => {
    for (const pageIndex of pageIndexes) {
      context.onProgress({ pageIndex, pageCount, method: 'ocr', state: 'queued' });
    }
    await engine.startImageSession(sessionId, pageCount);
    const qualities = await recognizePages({ sessionId, pageIndexes, pageCount, createImage }, context);
    const document = await engine.finishSession(sessionId, { signal });
    return createResult(sourceType, document, pageIndexes.map(getPageUri), qualities);
  });
}
