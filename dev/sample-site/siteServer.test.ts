import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { startSiteServer } from './siteServer';

const SERVED_DIRECTORY = path.join(__dirname, 'formats');
const SERVED_FILE_NAME = 'siteLayout.ts';

let server;

function fetchPath(relativeUrl) {
  return fetch(new URL(relativeUrl, server.baseUrl));
}

beforeEach(async () => {
  server = await startSiteServer({ directory: SERVED_DIRECTORY });
});

afterEach(() => server.close());

test('serves a file of the directory', async () => {
  const response = await fetchPath(SERVED_FILE_NAME);

  expect(await response.text()).toBe(
    await readFile(path.join(SERVED_DIRECTORY, SERVED_FILE_NAME), 'utf8'),
  );
});

test.each([
  ['a missing file', 'missing.csv'],
  ["a path outside the site's", `/${SERVED_FILE_NAME}`],
  ['a file in the parent directory', '..%2FsiteServer.ts'],
])('responds with 404 for %s', async (_description, relativeUrl) => {
  expect((await fetchPath(relativeUrl)).status).toBe(404);
});

test('records the requested paths in order', async () => {
  await fetchPath('scratchoff.csv');
  await fetchPath('/other');

  expect(server.requestedPaths).toEqual([
    '/export/sites/lottery/Games/Scratch_Offs/scratchoff.csv',
    '/other',
  ]);
});

test('rejects when the port is in use', async () => {
  const port = Number(new URL(server.baseUrl).port);

  await expect(startSiteServer({ directory: SERVED_DIRECTORY, port })).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
});
