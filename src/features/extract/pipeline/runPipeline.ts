import { ExtractionError, getErrorCode } from '@/domain/extractionError';
import type { SourceType } from '@/domain/model';
import { MAX_FILE_BYTES, type ExtractionSource, type SourceFile } from '@/domain/source';
import { createDocumentEngine, type DocumentEngine } from '@/services/documentEngine';
import type { DocumentResult } from '@/services/generated/engineProtocol';
import type { PipelineOptions, PipelineResult, PipelineServices } from './types';

interface PipelineContext extends PipelineServices, PipelineOptions {
  engine: DocumentEngine;
}

function createResult(
  sourceType: SourceType,
  { title, markdown, pages }: DocumentResult,
  originalUris: string[] = [],
): PipelineResult {
  return {
    sourceType,
    title,
    markdown,
    pages: pages.map(({ method, charCount }, index) => ({
      index,
      method,
      charCount,
      confidence: null,
      doubtfulWords: [],
    })),
    originalUris,
  };
}

async function extractFile(file: SourceFile, context: PipelineContext): Promise<PipelineResult> {
  const { engine, fileSystem, workDirectory, signal, password } = context;
  const byteCount = file.byteCount ?? (await fileSystem.getByteCount(file.uri).catch(() => null));
  if (byteCount !== null && byteCount > MAX_FILE_BYTES) throw new ExtractionError('TOO_LARGE');
  const uri = `${workDirectory}source`;
  await fileSystem.copy(file.uri, uri);
  switch (await engine.detectFormat(uri, /\.(\w+)$/.exec(file.name)?.[1] ?? null, { signal })) {
    case 'pdf': {
      const pdfUri = `${uri}.pdf`;
      await fileSystem.move(uri, pdfUri);
      const document = await engine.extractPdf(pdfUri, {
        password,
        signal,
        onPage: (event) =>
          context.onProgress({ ...event, state: event.method === 'ocr' ? 'queued' : 'done' }),
      });
      return createResult('pdf', document, [pdfUri]);
    }
    case 'office':
      return createResult('office', await engine.extractOffice(uri, { signal }));
    case 'html':
      return createResult('office', await engine.extractHtml(uri, { signal }));
    default:
      throw new ExtractionError('UNSUPPORTED_TYPE');
  }
}

async function extractWebPage(url: string, context: PipelineContext): Promise<PipelineResult> {
  const { engine, fileSystem, webFetcher, workDirectory, signal } = context;
  const { bytes, contentType, finalUrl } = await webFetcher.fetchPage(url, signal);
  const uri = `${workDirectory}page.html`;
  await fileSystem.write(uri, bytes);
  return createResult('url', await engine.extractHtml(uri, { contentType, url: finalUrl, signal }));
}

/** Reads `source`, which it never changes or deletes. Rejects with an `ExtractionError`. */
export async function runPipeline(
  source: ExtractionSource,
  services: PipelineServices,
  options: PipelineOptions,
): Promise<PipelineResult> {
  const engine = createDocumentEngine(services.engineTransport, services.createId);
  const context = { ...services, ...options, engine };
  try {
    if (source.kind === 'camera') throw new ExtractionError('UNSUPPORTED_TYPE');
    return await (source.kind === 'url'
      ? extractWebPage(source.url, context)
      : extractFile(source.file, context));
  } catch (error) {
    throw new ExtractionError(options.signal.aborted ? 'CANCELLED' : getErrorCode(error));
  }
}
