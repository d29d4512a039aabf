import { spawnSync } from 'node:child_process';
import { writeSiteFiles } from '../../../dev/sample-site/writeSiteFiles';
import { buildGame } from '../../../tests/support/buildGame';
import { withTemporaryDirectory } from '../../../tests/support/withTemporaryDirectory';

function runBatch(requests) {
  return withTemporaryDirectory(async (outputDirectory) => {
    await writeSiteFiles({ outputDirectory, asOfDate: '2026-06-01', games: [buildGame()] });
    const input = requests.map((request) => `${JSON.stringify(request)}\n`).join('');
    const env = { ...process.env, npm_config_update_notifier: 'false' };
    return spawnSync('npm', ['run', '--silent', 'ask:batch', '--', outputDirectory], {
      input,
      env,
      encoding: 'utf8',
    });
  });
}

test('prints one answer per request, for its tier and for the day after the report', async () => {
  const ticket = {
    gameId: '1001',
    purchasedAt: '2026-06-02',
    cost: 5,
    result: 'loss',
    prizeAmount: 0,
  };

  const { stdout } = await runBatch([
    { question: 'bluebonnet bucks odds', tier: 'gold' },
    { question: 'bluebonnet bucks odds', tier: 'silver', pricePoint: 10 },
    { question: 'what have i spent today', tier: 'gold', tickets: [ticket] },
  ]);

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { outcome: 'answer', citedGameIds: ['1001'], text: expect.stringContaining('1 in 4.00') },
    { outcome: 'locked', citedGameIds: [] },
    { text: expect.stringContaining('You spent $5 on Jun 2, 2026') },
  ]);
});

test('names the line and the field of an invalid request', async () => {
  const { status, stderr } = await runBatch([{ question: 'odds', tier: 'bronze' }]);

  expect(stderr).toMatch(/line 1[^]*tier/);
  expect(status).toBe(1);
});
