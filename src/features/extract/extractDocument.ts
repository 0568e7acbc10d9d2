import { ExtractionError } from '@/domain/extractionError';
import type { Extraction, OcrDpi, Settings } from '@/domain/model';
import { getOcrDpi, getPlan } from '@/domain/plan';
import { incrementUsage } from '@/domain/quota';
import type { ExtractionSource } from '@/domain/source';
import { getHostName } from '@/domain/webAddress';
import type { FileSystem } from '@/services/fileSystem';
import type { Services } from '@/services/services';
import { getCacheDirectory } from '@/storage/cacheDirectories';
import type { Original } from '@/storage/originalStore';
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

/** Returns null where the source has no original, or the user keeps none. */
function selectOriginal({ sourceType, originalUris }: PipelineResult, settings: Settings): Original | null {
  const [firstUri] = originalUris;
  if (firstUri === undefined || !settings.keepsOriginals) return null;
  return sourceType === 'pdf' ? { kind: 'pdf', uri: firstUri } : { kind: 'images', uris: originalUris };
}

/** The copy that a picker or a share made must not outlive the extraction. It never rejects. */
export async function removeIncomingCopy(source: ExtractionSource, fileSystem: FileSystem): Promise<void> {
  if (source.kind !== 'file' || !source.file.uri.startsWith(getCacheDirectory(fileSystem, 'incoming')))
    return;
  // The next launch removes whatever stays.
  await fileSystem.remove(source.file.uri).catch(() => {});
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
    const original = selectOriginal(result, storage.settings.get());
    let isOriginalLost = false;
    try {
      // The original goes first: after a kill between the two, the next launch removes it as an orphan.
      if (original) await storage.originals.keep(job.id, original);
      await storage.extractions.add(extraction, pages);
    } catch {
      // On a full disk, the text needs the space of the original.
      await Promise.all([storage.originals.remove(job.id), fileSystem.remove(workDirectory)]);
      await storage.extractions.add(extraction, pages);
      isOriginalLost = original !== null;
    }

    await Promise.allSettled([
      removeIncomingCopy(job.source, fileSystem),
      !job.isSample && storage.usage.set(incrementUsage(storage.usage.get(), clock.getNow())),
    ]);
    return { isOriginalLost };
  } catch (error) {
    throw error instanceof ExtractionError ? error : new ExtractionError('WRITE_FAILED');
  } finally {
    // The next launch removes whatever stays.
    await fileSystem.remove(workDirectory).catch(() => {});
  }
}
