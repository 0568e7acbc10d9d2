// Generated from engine/crates/core. Update it with `UPDATE_GENERATED=1 cargo test -p plainleaf-core`.
import type { ExtractionErrorCode } from '@/domain/extractionError';
import type { PageMethod } from '@/domain/model';

export type EngineRequest = { "type": "detectFormat", path: string, extension: string | null, } | { "type": "extractPdf", path: string, password: string | null, } | { "type": "extractOffice", path: string, } | { "type": "extractHtml", path: string, contentType: string | null, url: string | null, };

export type EngineResponse<T> = { "result": T } | { "errorCode": ExtractionErrorCode };

/**
 * Sent once a page has been read, or routed to OCR. Pages finish in any order.
 */
export type PageEvent = { pageIndex: number, pageCount: number, method: PageMethod, };

export type SourceFormat = "pdf" | "image" | "html" | "office" | "unsupported";

export type DocumentResult = { title: string | null, markdown: string, pages: Array<PageOutput>, };

export type PageOutput = { method: PageMethod, 
/**
 * The number of non-whitespace characters in `text`.
 */
charCount: number, text: string, markdown: string, 
/**
 * Each table as rows of cell texts.
 */
tables: Array<Array<Array<string>>>, };
