import type { OcrDpi, PageMethod, PageResult, SourceType } from '@/domain/model';
import type { Services } from '@/services/services';

export type PipelineServices = Pick<
  Services,
  'createId' | 'engineTransport' | 'fileSystem' | 'imageConverter' | 'textRecognizer' | 'webFetcher'
>;

export interface PageProgress {
  pageIndex: number;
  pageCount: number;
  method: PageMethod;
  /** An OCR page is `queued` once it is routed, then `running`, then `done`. A text page is `done` at once. */
  state: 'queued' | 'running' | 'done';
}

export interface PipelineOptions {
  /** An empty directory for this run. The caller removes it. */
  workDirectory: string;
  ocrDpi: OcrDpi;
  ocrLanguage: string | null;
  password?: string;
  /** Sends every page of a PDF to OCR. */
  forcesOcr?: boolean;
  signal: AbortSignal;
  onProgress(progress: PageProgress): void;
}

export interface PipelineResult {
  sourceType: SourceType;
  /** The title that the document states, if any. */
  title: string | null;
  markdown: string;
  pages: Omit<PageResult, 'extractionId'>[];
  /** Files in `workDirectory` for the Original view: the PDF, or one JPEG per page. Empty for other sources. */
  originalUris: string[];
}
