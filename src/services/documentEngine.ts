import { ExtractionError } from '@/domain/extractionError';
import type { EngineTransport } from './engineTransport';
import type {
  DocumentResult,
  EngineRequest,
  EngineResponse,
  PageEvent,
  SourceFormat,
} from './generated/engineProtocol';

export interface JobOptions {
  signal?: AbortSignal;
}

export interface PdfOptions extends JobOptions {
  password?: string;
  onPage?(event: PageEvent): void;
}

export interface HtmlOptions extends JobOptions {
  /** The response header and the final address, where the page was fetched. */
  contentType?: string | null;
  url?: string;
}

/** The typed client of the Rust engine. Every method rejects with an `ExtractionError`. */
export interface DocumentEngine {
  /** `extension` decides only where the content does not. */
  detectFormat(uri: string, extension: string | null, options?: JobOptions): Promise<SourceFormat>;
  /** Pages that need OCR have the method `ocr` and are not read. */
  extractPdf(uri: string, options?: PdfOptions): Promise<DocumentResult>;
  extractOffice(uri: string, options?: JobOptions): Promise<DocumentResult>;
  extractHtml(uri: string, options?: HtmlOptions): Promise<DocumentResult>;
}

export function createDocumentEngine(transport: EngineTransport, createId: () => string): DocumentEngine {
  async function sendRequest<T>(request: EngineRequest, { signal, onPage }: PdfOptions = {}): Promise<T> {
    if (signal?.aborted) throw new ExtractionError('CANCELLED');
    const jobId = createId();
    const cancelJob = (): void => transport.cancelJob(jobId);
    signal?.addEventListener('abort', cancelJob);
    const responseJson = await transport
      .runJob(jobId, JSON.stringify(request), (eventJson) => onPage?.(JSON.parse(eventJson) as PageEvent))
      .catch(() => Promise.reject(new ExtractionError('CORRUPT')))
      .finally(() => signal?.removeEventListener('abort', cancelJob));
    if (signal?.aborted) throw new ExtractionError('CANCELLED');
    const response = JSON.parse(responseJson) as EngineResponse<T>;
    if ('errorCode' in response) throw new ExtractionError(response.errorCode);
    return response.result;
  }

  return {
    detectFormat: (uri, extension, options) =>
      sendRequest({ type: 'detectFormat', path: transport.getPath(uri), extension }, options),
    extractPdf: (uri, options) =>
      sendRequest(
        { type: 'extractPdf', path: transport.getPath(uri), password: options?.password ?? null },
        options,
      ),
    extractOffice: (uri, options) =>
      sendRequest({ type: 'extractOffice', path: transport.getPath(uri) }, options),
    extractHtml: (uri, options) =>
      sendRequest(
        {
          type: 'extractHtml',
          path: transport.getPath(uri),
          contentType: options?.contentType ?? null,
          url: options?.url ?? null,
        },
        options,
      ),
  };
}
