export const EXTRACTION_ERROR_CODES = [
  'TOO_LARGE',
  'BAD_PASSWORD',
  'CORRUPT',
  'PASSWORD_PROTECTED',
  'DRM_PROTECTED',
  'UNSUPPORTED_TYPE',
  'NO_ARTICLE',
  'OFFLINE',
  'TIMEOUT',
  'UNREACHABLE',
  'HTTP_ERROR',
  'NOT_HTML',
  'PAGE_TOO_LARGE',
  'WRITE_FAILED',
  'INTERRUPTED',
  'CANCELLED',
] as const;

export type ExtractionErrorCode = (typeof EXTRACTION_ERROR_CODES)[number];

/** A failed extraction. It carries a code only, never content, a file name or a URL. */
export class ExtractionError extends Error {
  constructor(readonly code: ExtractionErrorCode) {
    super(`Extraction failed with code ${code}`);
  }
}

/** Returns the code of an `ExtractionError`, and `CORRUPT` for any other `error`. */
export function getErrorCode(error: unknown): ExtractionErrorCode {
  return error instanceof ExtractionError ? error.code : 'CORRUPT';
}
