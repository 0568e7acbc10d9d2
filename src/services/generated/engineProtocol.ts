// Generated from engine/crates/core. Update it with `UPDATE_GENERATED=1 cargo test -p plainleaf-core`.
import type { ExtractionErrorCode } from '@/domain/extractionError';
import type { PageMethod } from '@/domain/model';

export type EngineRequest = { "type": "detectFormat", path: string, extension: string | null, } | { "type": "extractPdf", path: string, password: string | null, ocr: PdfOcrOptions | null, } | { "type": "extractOffice", path: string, } | { "type": "extractHtml", path: string, contentType: string | null, url: string | null, } | { "type": "renderPdfPage", path: string, password: string | null, pageIndex: number, size: RenderSize, outputPath: string, } | { "type": "detectPageCorners", imagePath: string, } | { "type": "rectifyPage", imagePath: string, corners: [Corner, Corner, Corner, Corner], outputPath: string, } | { "type": "startImageSession", sessionId: string, pageCount: number, } | { "type": "addRecognizedPage", sessionId: string, pageIndex: number, imagePath: string, lines: Array<RecognizedLine>, dpi: number | null, } | { "type": "finishSession", sessionId: string, } | { "type": "discardSession", sessionId: string, };

export type EngineResponse<T> = { "result": T } | { "errorCode": ExtractionErrorCode };

/**
 * Sent once a page has been read, or routed to OCR. Pages finish in any order.
 */
export type PageEvent = { pageIndex: number, pageCount: number, method: PageMethod, };

export type SourceFormat = "pdf" | "image" | "html" | "office" | "unsupported";

export type DocumentResult = { title: string | null, markdown: string, pages: Array<PageOutput>, 
/**
 * The pages whose text may be partly missing or wrong, because the file is damaged there.
 */
damagedPageIndexes: Array<number>, };

export type PageOutput = { method: PageMethod, 
/**
 * The number of non-whitespace characters in `text`.
 */
charCount: number, text: string, markdown: string, 
/**
 * Each table as rows of cell texts.
 */
tables: Array<Array<Array<string>>>, };

export type PdfOcrOptions = { sessionId: string, 
/**
 * Routes every page to OCR and ignores the text layer.
 */
forcesOcr: boolean, };

export type RenderSize = { "dpi": number } | { "widthPixels": number };

export type RenderedPage = { width: number, height: number, 
/**
 * The actual resolution, which the pixel cap may have lowered.
 */
dpi: number, 
/**
 * An image on the page did not decode and is missing from the output.
 */
hasUnreadableImage: boolean, };

export type RecognizedLine = { 
/**
 * In reading order.
 */
words: Array<RecognizedWord>, };

export type RecognizedWord = { text: string, 
/**
 * Top-left, top-right, bottom-right and bottom-left of the word as it is read.
 */
corners: [Point, Point, Point, Point], 
/**
 * From 0 to 1.
 */
confidence: number, };

/**
 * Pixels from the image's top-left corner.
 */
export type Point = { x: number, y: number, };

/**
 * A position in fractions of the photo's width and height, from its top-left corner.
 */
export type Corner = { x: number, y: number, };

export type PageQuality = { 
/**
 * The mean over the page's characters, or null when OCR contributed no text.
 */
confidence: number | null, doubtfulWords: Array<DoubtfulWord>, };

/**
 * A box in fractions of the image as it was recognized.
 */
export type DoubtfulWord = { left: number, top: number, width: number, height: number, };
