import { DownloadError, HttpStatusError } from '../importErrors';
import { MAX_FILE_BYTES } from '../sourceFiles';

const USER_AGENT = 'PrizeTally/1.0 (daily import of public scratch-off prize reports)';
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 3;

/** Resolves `link` against baseUrl. Throws DownloadError unless it stays on that origin. */
export function resolveSameOriginUrl(link: string, baseUrl: URL): URL {
  const url = URL.canParse(link, baseUrl) ? new URL(link, baseUrl) : null;
  if (url?.origin === baseUrl.origin) return url;
  throw new DownloadError(`${baseUrl.href}: refused to follow "${link}" off the origin`);
}

/** Counts the bytes as they arrive, because Content-Length can be absent or describe gzip data. */
function readBoundedText(response: Response, url: URL): Promise<string> {
  let byteCount = 0;
  const sizeLimiter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller): void {
      byteCount += chunk.length;
      if (byteCount > MAX_FILE_BYTES) {
        throw new DownloadError(
          `${url.href}: the body exceeds the limit of ${MAX_FILE_BYTES} bytes`,
        );
      }
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(sizeLimiter)).text();
}

/** Makes one attempt. Decodes the body as UTF-8, whatever its Content-Type says. */
export async function fetchText(url: URL, signal: AbortSignal, redirectCount = 0): Promise<string> {
  const headers = { 'User-Agent': USER_AGENT };
  const response = await fetch(url, { headers, redirect: 'manual', signal });
  if (response.ok) return readBoundedText(response, url);

  await response.body?.cancel();
  const location = response.headers.get('Location');
  if (!location || !REDIRECT_STATUSES.includes(response.status)) {
    throw new HttpStatusError(url, response.status);
  }
  if (redirectCount === MAX_REDIRECT_COUNT) {
    throw new DownloadError(`${url.href}: more than ${MAX_REDIRECT_COUNT} redirects`);
  }
  return fetchText(resolveSameOriginUrl(location, url), signal, redirectCount + 1);
}
