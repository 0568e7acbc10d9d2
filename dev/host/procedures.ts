import type { OcrDpi } from '@/domain/model';
import type { Services } from '@/services/services';

export type HostServices = Pick<
  Services,
  'engineTransport' | 'fileSystem' | 'imageConverter' | 'textRecognizer'
>;

type Procedure = (...procedureArguments: never[]) => unknown;

/** The calls that the preview can make. `resolveUrl` confines each file to the host's directory. */
export function createProcedures(
  services: HostServices,
  resolveUrl: (url: string) => string,
): Map<string, Procedure> {
  const { engineTransport, fileSystem, imageConverter, textRecognizer } = services;
  const procedures = {
    copy: (source: string, target: string) => fileSystem.copy(resolveUrl(source), resolveUrl(target)),
    move: (source: string, target: string) => fileSystem.move(resolveUrl(source), resolveUrl(target)),
    remove: (url: string) => fileSystem.remove(resolveUrl(url)),
    makeDirectory: (url: string) => fileSystem.makeDirectory(resolveUrl(url)),
    list: (url: string) => fileSystem.list(resolveUrl(url)),
    getByteCount: (url: string) => fileSystem.getByteCount(resolveUrl(url)),
    cancelJob: (jobId: string) => engineTransport.cancelJob(jobId),
    convertToJpeg: async (source: string, target: string, maxSidePixels: number) => ({
      ...(await imageConverter.convertToJpeg(resolveUrl(source), resolveUrl(target), maxSidePixels)),
      uri: target,
    }),
    recognize: (url: string, dpi: OcrDpi, language?: string | null) =>
      textRecognizer.recognize(resolveUrl(url), dpi, language),
    listLanguages: () => textRecognizer.listLanguages(),
  };
  return new Map<string, Procedure>(Object.entries(procedures));
}
