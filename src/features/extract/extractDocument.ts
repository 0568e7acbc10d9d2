import { ExtractionError } from '@/domain/extractionError';
import type { Extraction, OcrDpi } from '@/domain/model';
import { getOcrDpi, getPlan } from '@/domain/plan';
import { incrementUsage } from '@/domain/quota';
import type { ExtractionSource } from '@/domain/source';
import { getHostName } from '@/domain/webAddress';
import type { FileSystem } from '@/services/fileSystem';
import type { Services } from '@/services/services';
import { getCacheDirectory } from '@/storage/cacheDirectories';
import type { Storage } from '@/storage/storage';
import { runPipeline } from './pipeline/runPipeline';
import type { PipelineOptions, PipelineResult, PipelineServices } from './pipeline/types';

const MAX_TITLE_LENGTH = 160;

export interface ExtractionRequest extends Pick<PipelineOptions, 'password' | 'forcesOcr'> {
  source: ExtractionSource;
  /** The bundled sample does not count toward the daily limit. */
  isSample?: boolean;
}

export interface ExtractionJob extends ExtractionRequest, Pick<PipelineOptions, 'signal' | 'onProgress'> {
  id: string;
  batchId: string | null;
}

export type ExtractionServices = PipelineServices & Pick<Services, 'clock'>;

export function getSourceName(source: ExtractionSource): string {
  if (source.kind === 'url') return getHostName(source.url);
  return source.kind === 'file' ? source.file.name : source.name;
}

function chooseTitle(source: ExtractionSource, statedTitle: string | null): string {
  const name =
    source.kind === 'file' ? source.file.name.replace(/(?!^)\.\w{1,5}$/, '') : getSourceName(source);
  return [...(statedTitle?.replace(/\s+/g, ' ').trim() || name)].slice(0, MAX_TITLE_LENGTH).join('');
}

function createExtraction(job: ExtractionJob, result: PipelineResult, ocrDpi: OcrDpi, now: Date): Extraction {
  const { id, batchId, source } = job;
  const ocrPageCount = result.pages.filter((page) => page.method === 'ocr').length;
  return {
    id,
    title: chooseTitle(source, result.title),
    sourceType: result.sourceType,
    sourceName: getSourceName(source),
    sourceUrl: source.kind === 'url' ? source.url : null,
    markdown: result.markdown,
    pageCount: result.pages.length,
    ocrPageCount,
    ocrDpi: ocrPageCount > 0 ? ocrDpi : null,
    status: 'done',
    errorCode: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    lastExportFormat: null,
    batchId,
  };
}

async function keepOriginal(id: string, result: PipelineResult, storage: Storage): Promise<void> {
  const [firstUri] = result.originalUris;
  if (firstUri === undefined || !storage.settings.get().keepsOriginals) return;
  await storage.originals.keep(
    id,
    result.sourceType === 'pdf'
      ? { kind: 'pdf', uri: firstUri }
      : { kind: 'images', uris: result.originalUris },
  );
}

/** The copy that a picker or a share made must not outlive the extraction. */
async function removeIncomingCopy(source: ExtractionSource, fileSystem: FileSystem): Promise<void> {
  if (source.kind !== 'file' || !source.file.uri.startsWith(getCacheDirectory(fileSystem, 'incoming')))
    return;
  await fileSystem.remove(source.file.uri);
}

/** Reads `job.source`, saves the extraction and counts it. Rejects with an `ExtractionError`, having saved nothing. */
export async function extractDocument(
  job: ExtractionJob,
  services: ExtractionServices,
  storage: Storage,
): Promise<{ isOriginalLost: boolean }> {
  const { clock, fileSystem } = services;
  const settings = storage.settings.get();
  const ocrDpi = getOcrDpi(getPlan(storage.entitlement.get(), clock.getNow()), settings);
  const workDirectory = `${getCacheDirectory(fileSystem, 'work')}${services.createId()}/`;

  try {
    await fileSystem.makeDirectory(workDirectory);
    const options = { ...job, workDirectory, ocrDpi, ocrLanguage: settings.ocrLanguage };
    const result = await runPipeline(job.source, services, options);
    if (job.signal.aborted) throw new ExtractionError('CANCELLED');

    const extraction = createExtraction(job, result, ocrDpi, clock.getNow());
    const pages = result.pages.map((page) => ({ ...page, extractionId: job.id }));
    await storage.extractions.add(extraction, pages).catch(async () => {
      // On a full disk, the working copy of the original makes room for the text.
      await fileSystem.remove(workDirectory);
      await storage.extractions.add(extraction, pages);
    });

    const [original] = await Promise.allSettled([
      keepOriginal(job.id, result, storage),
      removeIncomingCopy(job.source, fileSystem),
      !job.isSample && storage.usage.set(incrementUsage(storage.usage.get(), clock.getNow())),
    ]);
    return { isOriginalLost: original.status === 'rejected' };
  } catch (error) {
    throw error instanceof ExtractionError ? error : new ExtractionError('WRITE_FAILED');
  } finally {
    // The next launch removes whatever stays.
    await fileSystem.remove(workDirectory).catch(() => {});
  }
}
