import { ExtractionError } from '@/domain/extractionError';
import { createResult, type PipelineContext } from './context';
import { recognizePages, withOcrSession, type PageImage } from './recognizePages';
import type { PipelineResult } from './types';

async function renderPage(pdfUri: string, pageIndex: number, context: PipelineContext): Promise<PageImage> {
  const { engine, workDirectory, password, ocrDpi, signal } = context;
  const targetUri = `${workDirectory}scan-${pageIndex}.jpg`;
  const size = { dpi: ocrDpi };
  const page = await engine.renderPdfPage(pdfUri, { pageIndex, size, targetUri, password, signal });
  // A scan that does not decode renders as a blank page, and its text would be lost without notice.
  if (page.hasUnreadableImage) throw new ExtractionError('CORRUPT');
  return { uri: targetUri, dpi: page.dpi, isTemporary: true };
}

/** Reads the text pages of the PDF at `pdfUri`, then recognizes the others. */
export function extractPdf(pdfUri: string, context: PipelineContext): Promise<PipelineResult> {
  const { engine, password, forcesOcr = false, signal } = context;
  return withOcrSession(context, async (sessionId) => {
    const textLayer = await engine.extractPdf(pdfUri, {
      password,
      signal,
      ocr: { sessionId, forcesOcr },
      onPage: (event) => context.onProgress({ ...event, state: event.method === 'ocr' ? 'queued' : 'done' }),
    });
    const pageIndexes = textLayer.pages.flatMap(({ method }, index) => (method === 'ocr' ? [index] : []));
    if (pageIndexes.length === 0) return createResult('pdf', textLayer, [pdfUri]);

    const qualities = await recognizePages(
      {
        sessionId,
        pageIndexes,
        pageCount: textLayer.pages.length,
        createImage: (pageIndex) => renderPage(pdfUri, pageIndex, context),
      },
      context,
    );
    return createResult('pdf', await engine.finishSession(sessionId, { signal }), [pdfUri], qualities);
  });
}
