import type { ExportFormat } from '@/domain/model';
import type { Services } from '@/services/services';
import { getCacheDirectory } from '@/storage/cacheDirectories';
import { getImageName } from './fileName';
import { FONT_ASSETS } from './fontAssets';
import { exportFile } from './formats/exportFile';
import type { ExportOptions } from './formats/types';
import { writeImages, type PageRenderer } from './images/writeImages';

const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  txt: 'text/plain',
  md: 'text/markdown',
  jpg: 'image/jpeg',
};

export type Destination = 'share' | 'files' | 'photos';

interface ExportJob {
  format: ExportFormat;
  destination: Destination;
  baseName: string;
  markdown: string;
  options: Omit<ExportOptions, 'loadFont'>;
  pageRenderer: PageRenderer;
  /** Resolves when the user accepts a file that cannot show `characters`. */
  confirmMissingCharacters(characters: string[]): Promise<void>;
}

/** Returns the URIs of the written files. */
async function writeFiles(job: ExportJob, directoryUri: string, services: Services): Promise<string[]> {
  const { format, baseName, markdown, options } = job;
  const { fileSystem, bundledAssets } = services;
  const getUri = (fileName: string): string => directoryUri + encodeURIComponent(fileName);
  if (format === 'jpg') {
    await fileSystem.makeDirectory(directoryUri);
    return writeImages(markdown, options, job.pageRenderer, (index, count) =>
      getUri(getImageName(baseName, index, count)),
    );
  }
  const { content, missingCharacters } = await exportFile(format, markdown, {
    ...options,
    loadFont: async (name) => fileSystem.readBytes(await bundledAssets.getUri(FONT_ASSETS[name])),
  });
  await options.progress.yieldToEventLoop();
  if (missingCharacters.length > 0)
    await options.progress.waitFor(job.confirmMissingCharacters(missingCharacters));
  const uri = getUri(`${baseName}.${format}`);
  await fileSystem.write(uri, content);
  return [uri];
}

async function deliverFiles(
  uris: string[],
  { format, destination }: ExportJob,
  { fileSharing }: Services,
): Promise<boolean> {
  if (destination === 'share') return fileSharing.shareFiles(uris, MIME_TYPES[format]);
  if (destination === 'files') return fileSharing.saveFiles(uris, MIME_TYPES[format]);
  await fileSharing.saveToPhotoLibrary(uris);
  return true;
}

/** Builds the files and hands them to the system. Resolves with false when the user dismisses its dialog. */
export async function runExport(job: ExportJob, services: Services): Promise<boolean> {
  const directoryUri = `${getCacheDirectory(services.fileSystem, 'exports')}${services.createId()}/`;
  try {
    const uris = await writeFiles(job, directoryUri, services);
    await job.options.progress.finish();
    return await deliverFiles(uris, job, services);
  } finally {
    // The next launch removes whatever stays.
    await services.fileSystem.remove(directoryUri).catch(() => {});
  }
}
