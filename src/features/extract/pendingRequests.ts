import type { ExtractionRequest } from './extractDocument';

/**
 * The requests that the progress screen runs, by the key in its route. The route carries no file or
 * address, so a deep link cannot start an extraction.
 */
export const pendingRequests = new Map<string, ExtractionRequest>();

/** The running extractions that will count toward the daily limit. */
export const runningExtractionIds = new Set<string>();
