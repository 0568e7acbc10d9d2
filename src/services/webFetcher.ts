export interface FetchedPage {
  /** Undecoded, because the page may declare its charset in its markup. */
  bytes: Uint8Array;
  contentType: string | null;
  /** The address after redirects. */
  finalUrl: string;
}

export interface WebFetcher {
  /** Rejects with an `ExtractionError`. */
  fetchPage(url: string, signal: AbortSignal): Promise<FetchedPage>;
}
