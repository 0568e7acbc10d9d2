import { ExtractionError } from '@/domain/extractionError';
import { rejectOnAbort } from '@/domain/rejectOnAbort';
import type { PageQualities, PipelineContext } from './context';

export interface PageImage {
  uri: string;
  /** The resolution of a rendered page, and null for a photo. */
  dpi: number | null;
  /** The file is deleted once the page has been read. */
  isTemporary: boolean;
}

export interface OcrTask {
  sessionId: string;
  /** The pages to recognize, in order. */
  pageIndexes: number[];
  pageCount: number;
  createImage(pageIndex: number): Promise<PageImage>;
}

/** Runs `operation` with a new session ID, and frees the engine's session if it fails. */
export async function withOcrSession<T>(
  { createId, engine }: PipelineContext,
  operation: (sessionId: string) => Promise<T>,
): Promise<T> {
  const sessionId = createId();
  try {
    return await operation(sessionId);
  } catch (error) {
    await Promise.allSettled([engine.discardSession(sessionId)]);
    throw error;
  }
}

/** Adds the task's pages to its session. Each page's image is created while the previous page is recognized. */
export async function recognizePages(task: OcrTask, context: PipelineContext): Promise<PageQualities> {
  const { sessionId, pageIndexes, pageCount } = task;
  const { engine, fileSystem, textRecognizer, ocrDpi, ocrLanguage, signal } = context;
  const qualities: PageQualities = new Map();

  let nextImage: Promise<PageImage> | null = null;
  for (const [index, pageIndex] of pageIndexes.entries()) {
    const { uri, dpi, isTemporary } = await (nextImage ?? task.createImage(pageIndex));
    const nextPageIndex = pageIndexes[index + 1];
    nextImage = nextPageIndex === undefined ? null : task.createImage(nextPageIndex);
    context.onProgress({ pageIndex, pageCount, method: 'ocr', state: 'running' });
    // The phones' recognizers cannot be interrupted, so a cancelled run stops waiting for them.
    const recognition = rejectOnAbort(
      textRecognizer.recognize(uri, ocrDpi, ocrLanguage),
      signal,
      () => new ExtractionError('CANCELLED'),
    );
    // Waiting for both keeps one image at a time in the engine's memory, and after a failure nothing is left
    // writing to the work directory.
    await Promise.allSettled([recognition, nextImage]);
    const page = { pageIndex, imageUri: uri, dpi, lines: (await recognition).lines };
    qualities.set(pageIndex, await engine.addRecognizedPage(sessionId, page, { signal }));
    if (isTemporary) await fileSystem.remove(uri);
    context.onProgress({ pageIndex, pageCount, method: 'ocr', state: 'done' });
  }
  return qualities;
}
