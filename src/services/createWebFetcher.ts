import axios, { isAxiosError, type AxiosInstance } from 'axios';
import { ExtractionError, type ExtractionErrorCode } from '@/domain/extractionError';
import type { WebFetcher } from './webFetcher';

export const FETCH_TIMEOUT_MS = 15_000;
export const MAX_PAGE_BYTES = 10 * 1024 * 1024;

const HTML_TYPE_PATTERN = /^\s*(text\/html|application\/xhtml\+xml)\s*(;|$)/i;

const REQUEST_HEADERS = {
  Accept: 'text/html,application/xhtml+xml',
  // Keeps the response out of the platform's HTTP cache.
  'Cache-Control': 'no-cache, no-store',
};

/** `isOnline` tells a missing connection from an unreachable host, which React Native reports alike. */
export function createWebFetcher(
  isOnline: () => Promise<boolean>,
  client: AxiosInstance = axios,
): WebFetcher {
  async function classifyFailure(error: unknown): Promise<ExtractionErrorCode> {
    if (isAxiosError(error) && error.response?.status) return 'HTTP_ERROR';
    return (await isOnline()) ? 'UNREACHABLE' : 'OFFLINE';
  }

  return {
    async fetchPage(url, signal) {
      const controller = new AbortController();
      let abortCode: ExtractionErrorCode | undefined;
      function abortRequest(code: ExtractionErrorCode): void {
        abortCode ??= code;
        controller.abort();
      }
      const cancelRequest = (): void => abortRequest('CANCELLED');

      if (signal.aborted) cancelRequest();
      signal.addEventListener('abort', cancelRequest);
      // On the phones, the `timeout` option is not a total timeout and `maxContentLength` is ignored.
      const timer = setTimeout(() => abortRequest('TIMEOUT'), FETCH_TIMEOUT_MS);
      const response = await client
        .get<ArrayBuffer>(url, {
          responseType: 'arraybuffer',
          withCredentials: false,
          headers: REQUEST_HEADERS,
          signal: controller.signal,
          onDownloadProgress: ({ loaded, total = 0 }) => {
            if (Math.max(loaded, total) > MAX_PAGE_BYTES) abortRequest('PAGE_TOO_LARGE');
          },
        })
        .catch(async (error: unknown) => {
          throw new ExtractionError(abortCode ?? (await classifyFailure(error)));
        })
        .finally(() => {
          clearTimeout(timer);
          signal.removeEventListener('abort', cancelRequest);
        });

      const contentType = response.headers['content-type']?.toString() ?? null;
      if (contentType !== null && !HTML_TYPE_PATTERN.test(contentType)) throw new ExtractionError('NOT_HTML');
      if (response.data.byteLength > MAX_PAGE_BYTES) throw new ExtractionError('PAGE_TOO_LARGE');
      return {
        bytes: new Uint8Array(response.data),
        contentType,
        finalUrl: response.request?.responseURL || url,
      };
    },
  };
}
