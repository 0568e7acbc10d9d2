import { ExtractionError, getErrorCode } from '@/domain/extractionError';
import { MAX_FILE_BYTES, type ExtractionSource, type SourceFile } from '@/domain/source';
import { createDocumentEngine } from '@/services/documentEngine';
import { createResult, type PipelineContext } from './context';
import { extractImages } from './extractImages';
import { extractPdf } from './extractPdf';
import type { PipelineOptions, PipelineResult, PipelineServices } from './types';

/** Copies `file`, which may belong to another app, to where the engine can open it. */
async function copySource(file: SourceFile, { fileSystem, workDirectory }: PipelineContext): Promise<string> {
  // Another app's provider may not report a size. The engine checks the copy again.
  const measureSource = (): Promise<number | null> => fileSystem.getByteCount(file.uri).catch(() => null);
  const byteCount = file.byteCount ?? (await measureSource());
  if (byteCount !== null && byteCount > MAX_FILE_BYTES) throw new ExtractionError('TOO_LARGE');
  const uri = `${workDirectory}source`;
  try {
    await fileSystem.copy(file.uri, uri);
  } catch {
    // Where the source is there to be read, the fault is the target's, as on a full disk.
    throw new ExtractionError((await measureSource()) ? 'WRITE_FAILED' : 'CORRUPT');
  }
  return uri;
}

async function extractFile(file: SourceFile, context: PipelineContext): Promise<PipelineResult> {
  const { engine, fileSystem, signal } = context;
  const uri = await copySource(file, context);
  const extension = /\.([a-z][a-z\d]*)$/i.exec(file.name)?.[1] ?? null;
  switch (await engine.detectFormat(uri, extension, { signal })) {
    case 'pdf':
      await fileSystem.move(uri, `${uri}.pdf`);
      return extractPdf(`${uri}.pdf`, context);
    case 'image':
      return extractImages('image', [uri], context);
    case 'office':
      return createResult('office', await engine.extractOffice(uri, { signal }));
    case 'html':
      return createResult('office', await engine.extractHtml(uri, { signal }));
    case 'unsupported':
      throw new ExtractionError('UNSUPPORTED_TYPE');
  }
}

async function extractWebPage(url: string, context: PipelineContext): Promise<PipelineResult> {
  const { engine, fileSystem, webFetcher, workDirectory, signal } = context;
  const { bytes, contentType, finalUrl } = await webFetcher.fetchPage(url, signal);
  const uri = `${workDirectory}page.html`;
  await fileSystem.write(uri, bytes).catch(() => Promise.reject(new ExtractionError('WRITE_FAILED')));
  return createResult('url', await engine.extractHtml(uri, { contentType, url: finalUrl, signal }));
}

function extractSource(source: ExtractionSource, context: PipelineContext): Promise<PipelineResult> {
  switch (source.kind) {
    case 'file':
      return extractFile(source.file, context);
    case 'camera':
      return extractImages('camera', source.imageUris, context);
    case 'url':
      return extractWebPage(source.url, context);
  }
}

/** Reads `source`, which it never changes or deletes. Rejects with an `ExtractionError`. */
export async function runPipeline(
  source: ExtractionSource,
  services: PipelineServices,
  options: PipelineOptions,
): Promise<PipelineResult> {
  const engine = createDocumentEngine(services.engineTransport, services.createId);
  try {
    return await extractSource(source, { ...services, ...options, engine });
  } catch (error) {
    throw new ExtractionError(options.signal.aborted ? 'CANCELLED' : getErrorCode(error));
  }
}
