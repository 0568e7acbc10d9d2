import { ExtractionError } from '@/domain/extractionError';
import type { EngineTransport } from './engineTransport';
import type {
  Corner,
  DocumentResult,
  EngineRequest,
  EngineResponse,
  PageEvent,
  PageQuality,
  PdfOcrOptions,
  RecognizedLine,
  RenderedPage,
  RenderSize,
  SourceFormat,
} from './generated/engineProtocol';

/** Clockwise from the top left. */
export type PageCorners = [Corner, Corner, Corner, Corner];

export interface JobOptions {
  signal?: AbortSignal;
}

export interface PdfOptions extends JobOptions {
  password?: string;
  /** Starts an OCR session if any page needs OCR. The caller finishes or discards it. */
  ocr?: PdfOcrOptions;
  onPage?(event: PageEvent): void;
}

export interface HtmlOptions extends JobOptions {
  /** The response header and the final address, where the page was fetched. */
  contentType?: string | null;
  url?: string;
}

export interface RenderOptions extends JobOptions {
  password?: string;
  pageIndex: number;
  /** Very large pages come out smaller. */
  size: RenderSize;
  /** The JPEG file to write. Its directory must exist. */
  targetUri: string;
}

export interface RecognizedPage {
  pageIndex: number;
  /** The JPEG file that `lines` were recognized in. */
  imageUri: string;
  /** The resolution of a rendered page, and null for a photo. */
  dpi: number | null;
  lines: RecognizedLine[];
}

/** The typed client of the Rust engine. Every method rejects with an `ExtractionError`. */
export interface DocumentEngine {
  /** `extension` decides only where the content does not. */
  detectFormat(uri: string, extension: string | null, options?: JobOptions): Promise<SourceFormat>;
  /** Pages that need OCR have the method `ocr` and are not read. */
  extractPdf(uri: string, options?: PdfOptions): Promise<DocumentResult>;
  extractOffice(uri: string, options?: JobOptions): Promise<DocumentResult>;
  extractHtml(uri: string, options?: HtmlOptions): Promise<DocumentResult>;
  renderPdfPage(uri: string, options: RenderOptions): Promise<RenderedPage>;
  /** Resolves with null when no page stands out in the JPEG file. */
  detectPageCorners(imageUri: string): Promise<PageCorners | null>;
  /** Writes the area inside `corners`, with its perspective corrected, as a JPEG file. */
  rectifyPage(imageUri: string, corners: PageCorners, targetUri: string): Promise<void>;
  startImageSession(sessionId: string, pageCount: number): Promise<void>;
  addRecognizedPage(sessionId: string, page: RecognizedPage, options?: JobOptions): Promise<PageQuality>;
  /** Returns the session's text and OCR pages as one document. */
  finishSession(sessionId: string, options?: JobOptions): Promise<DocumentResult>;
  /** Frees the session, if it exists. */
  discardSession(sessionId: string): Promise<void>;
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
        {
          type: 'extractPdf',
          path: transport.getPath(uri),
          password: options?.password ?? null,
          ocr: options?.ocr ?? null,
        },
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
    renderPdfPage: (uri, { password, pageIndex, size, targetUri, signal }) =>
      sendRequest(
        {
          type: 'renderPdfPage',
          path: transport.getPath(uri),
          password: password ?? null,
          pageIndex,
          size,
          outputPath: transport.getPath(targetUri),
        },
        { signal },
      ),
    detectPageCorners: (imageUri) =>
      sendRequest({ type: 'detectPageCorners', imagePath: transport.getPath(imageUri) }),
    rectifyPage: (imageUri, corners, targetUri) =>
      sendRequest({
        type: 'rectifyPage',
        imagePath: transport.getPath(imageUri),
        corners,
        outputPath: transport.getPath(targetUri),
      }),
    startImageSession: (sessionId, pageCount) =>
      sendRequest({ type: 'startImageSession', sessionId, pageCount }),
    addRecognizedPage: (sessionId, { imageUri, ...page }, options) =>
      sendRequest(
        { type: 'addRecognizedPage', sessionId, imagePath: transport.getPath(imageUri), ...page },
        options,
      ),
    finishSession: (sessionId, options) => sendRequest({ type: 'finishSession', sessionId }, options),
    discardSession: (sessionId) => sendRequest({ type: 'discardSession', sessionId }),
  };
}
