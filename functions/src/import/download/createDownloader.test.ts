import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { startHttpServer } from '../../../../tests/support/startHttpServer';
import { createDownloader } from './createDownloader';

const MEGABYTE = Buffer.alloc(1_000_000, 'a');

async function startDownloader(listener, timings) {
  return createDownloader(await startHttpServer(listener), { retryDelay: 1, ...timings });
}

test('decodes UTF-8, whatever the Content-Type says', async () => {
  const { downloadFile } = await startDownloader((_, response) =>
    response.setHeader('Content-Type', 'text/html; charset=ISO-8859-1').end('Trailer® Dream'),
  );

  expect(await downloadFile('all.html')).toEqual({ name: 'all.html', text: 'Trailer® Dream' });
});

test('names the product in its User-Agent', async () => {
  const { downloadFile } = await startDownloader((request, response) =>
    response.end(request.headers['user-agent']),
  );

  expect((await downloadFile('all.html')).text).toMatch(/^PrizeTally\//);
});

test('requests a linked file from the base URL, which may lack its final slash', async () => {
  const origin = await startHttpServer((request, response) => response.end(request.url));

  const file = await createDownloader(`${origin}mirror`).downloadFile('/games/details.html_7.html');

  expect(file.text).toBe('/mirror/details.html_7.html');
});

test('refuses a base URL that is not HTTP', () => {
  expect(() => createDownloader('saved-files/')).toThrow('must be an HTTP or HTTPS URL');
});

test.each([
  [500, 3],
  [429, 3],
  [404, 1],
  [403, 1],
])('fails on status %d after %d requests', async (status, expectedCount) => {
  const downloader = await startDownloader((_, response) => response.writeHead(status).end());

  await expect(downloader.downloadFile('all.html')).rejects.toThrow(`HTTP status ${status}`);
  expect(downloader.getRequestCount()).toBe(expectedCount);
});

test('retries a body whose connection is reset', async () => {
  const listener = jest
    .fn((_, response) => response.end('complete'))
    .mockImplementationOnce((_, response) => response.write('comp', () => response.destroy()));
  const { downloadFile } = await startDownloader(listener);

  expect((await downloadFile('all.html')).text).toBe('complete');
});

test.each([
  ['before its headers', jest.fn()],
  ['within its body', (_, response) => response.write('partial')],
])('times out when the server hangs %s', async (_, listener) => {
  const { downloadFile } = await startDownloader(listener, { requestTimeout: 100 });

  await expect(downloadFile('all.html')).rejects.toThrow('timed out after 100 ms');
});

test('starts no request after totalTimeout', async () => {
  const downloader = await startDownloader(jest.fn(), { totalTimeout: 0 });

  await expect(downloader.downloadFile('all.html')).rejects.toThrow('skipped after 0 ms');
  expect(downloader.getRequestCount()).toBe(0);
});

test('stops reading a body of 100 MB at the size limit', async () => {
  const body = Readable.from(Array(100).fill(MEGABYTE));
  const { downloadFile } = await startDownloader((_, response) => body.pipe(response));

  await expect(downloadFile('all.html')).rejects.toThrow('exceeds the limit');
  expect(body.readableEnded).toBe(false);
});

test('applies the size limit after decompression', async () => {
  const body = gzipSync(Buffer.concat(Array(11).fill(MEGABYTE)));
  const { downloadFile } = await startDownloader((_, response) =>
    response.setHeader('Content-Encoding', 'gzip').end(body),
  );

  await expect(downloadFile('all.html')).rejects.toThrow('exceeds the limit');
});

test('follows a redirect on the same origin', async () => {
  const { downloadFile } = await startDownloader((request, response) =>
    request.url === '/moved'
      ? response.end('moved')
      : response.writeHead(301, { Location: '/moved' }).end(),
  );

  expect((await downloadFile('all.html')).text).toBe('moved');
});

test('stops a redirect loop', async () => {
  const { downloadFile } = await startDownloader((request, response) =>
    response.writeHead(302, { Location: request.url }).end(),
  );

  await expect(downloadFile('all.html')).rejects.toThrow('more than 3 redirects');
});

test('follows neither a redirect nor a link to another origin', async () => {
  const otherListener = jest.fn((_, response) => response.end());
  const otherUrl = await startHttpServer(otherListener);
  const { downloadFile } = await startDownloader((_, response) =>
    response.writeHead(302, { Location: otherUrl }).end(),
  );

  await expect(downloadFile('all.html')).rejects.toThrow('off the origin');
  await expect(downloadFile(`${otherUrl}all.html`)).rejects.toThrow('off the origin');
  expect(otherListener).not.toHaveBeenCalled();
});

test('has at most four requests open', async () => {
  const openResponses = [];
  let maxOpenCount = 0;
  const { downloadFile } = await startDownloader((_, response) => {
    maxOpenCount = Math.max(maxOpenCount, openResponses.push(response));
    // The delay gives a fifth request time to arrive.
    if (openResponses.length === 4)
      setTimeout(() => openResponses.splice(0).forEach((open) => open.end()), 50);
  });

  await Promise.all(Array.from({ length: 12 }, (_, index) => downloadFile(`${index}.csv`)));

  expect(maxOpenCount).toBe(4);
});
