import path from 'node:path';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { z } from 'zod';
import {
  DownloadError,
  getErrorMessage,
  HttpStatusError,
  ImportError,
  NetworkError,
} from '../importErrors';
import type { SourceFile } from '../sourceFiles';
import { fetchText, resolveSameOriginUrl } from './fetchText';

const MAX_CONCURRENT_REQUESTS = 4;
const MAX_RETRY_COUNT = 2;
const TRANSIENT_CLIENT_STATUSES = [408, 429];

/** In milliseconds. */
export interface DownloadTimings {
  /** For one attempt, its body included. */
  requestTimeout: number;
  /** No attempt starts after this, so that a slow source leaves the run time to publish. */
  totalTimeout: number;
  /** Doubles with each retry. */
  retryDelay: number;
}

const DEFAULT_TIMINGS: DownloadTimings = {
  requestTimeout: 20_000,
  totalTimeout: 240_000,
  retryDelay: 1_000,
};

export interface Downloader {
  /** Downloads the file that `link` names from the base URL. Throws DownloadError. */
  downloadFile(link: string): Promise<SourceFile>;
  /** Counts retries too. */
  getRequestCount(): number;
}

function parseBaseUrl(baseUrl: string): URL {
  if (!z.url({ protocol: /^https?$/ }).safeParse(baseUrl).success) {
    throw new ImportError(`baseUrl must be an HTTP or HTTPS URL, received "${baseUrl}"`);
  }
  return new URL(baseUrl.endsWith('/') ? baseUrl : `${baseUrl}/`);
}

function isTransientError(error: Error): boolean {
  if (error instanceof HttpStatusError) {
    return error.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(error.status);
  }
  return error instanceof NetworkError;
}

async function fetchWithTimeout(url: URL, timeout: number): Promise<string> {
  const signal = AbortSignal.timeout(timeout);
  try {
    return await fetchText(url, signal);
  } catch (error) {
    if (error instanceof DownloadError) throw error;
    if (signal.aborted) throw new NetworkError(`${url.href}: timed out after ${timeout} ms`);
    // fetch reports every network failure as "fetch failed", with the reason in `cause`.
    const cause = error instanceof Error && error.cause ? error.cause : error;
    throw new NetworkError(`${url.href}: ${getErrorMessage(cause)}`);
  }
}

/** Returns the downloader of one run. totalTimeout counts from this call. */
export function createDownloader(baseUrl: string, timings?: Partial<DownloadTimings>): Downloader {
  const { requestTimeout, totalTimeout, retryDelay } = { ...DEFAULT_TIMINGS, ...timings };
  const directoryUrl = parseBaseUrl(baseUrl);
  const deadline = performance.now() + totalTimeout;
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  let requestCount = 0;

  function attemptDownload(url: URL): Promise<string> {
    if (performance.now() > deadline) {
      throw new DownloadError(`${url.href}: skipped after ${totalTimeout} ms of downloads`);
    }
    requestCount += 1;
    return fetchWithTimeout(url, requestTimeout);
  }

  return {
    async downloadFile(link) {
      // The list's links hold the state's absolute path, which a mirror does not have.
      const name = path.posix.basename(resolveSameOriginUrl(link, directoryUrl).pathname);
      const url = new URL(`./${name}`, directoryUrl);
      const text = await pRetry(() => limitConcurrency(attemptDownload, url), {
        retries: MAX_RETRY_COUNT,
        minTimeout: retryDelay,
        shouldRetry: ({ error }) => isTransientError(error),
      });
      return { name, text };
    },
    getRequestCount: () => requestCount,
  };
}
