import { buildTopPrizeGame } from '../../../tests/support/buildTopPrizeGame';
import { buildNotificationEntry, buildPushContent } from './notificationText';

function buildEntry(gameNumber, name = 'Bluebonnet Bucks') {
  const game = buildTopPrizeGame(0, { gameNumber, name });
  return buildNotificationEntry({ type: 'lastTopPrize', game }, []);
}

test('a push about one game opens that game', () => {
  expect(buildPushContent([buildEntry(1001)])).toEqual({
    title: 'Bluebonnet Bucks #1001',
    body: 'The last $500 top prize was claimed.',
    gameId: '1001',
  });
});

test('a push about several games names each with its number', () => {
  expect(buildPushContent([buildEntry(1001), buildEntry(1002)])).toEqual({
    title: 'Updates on 2 games',
    body:
      'Bluebonnet Bucks #1001: The last $500 top prize was claimed.\n' +
      'Bluebonnet Bucks #1002: The last $500 top prize was claimed.',
    gameId: null,
  });
});

test('a push with 200 entries stays under 4 KB and counts the omitted ones', () => {
  const entries = Array.from({ length: 200 }, (_, index) =>
    buildEntry(1001 + index, 'N'.repeat(40)),
  );

  const content = buildPushContent(entries);

  expect(Buffer.byteLength(JSON.stringify(content))).toBeLessThan(4096);
  expect(content.body).toMatch(/And 175 more in the app\.$/);
});

test('a scoreAbove entry holds no score', () => {
  const event = {
    type: 'scoreIncreased',
    game: buildTopPrizeGame(4),
    previousScore: 77,
    score: 93,
  };

  expect(JSON.stringify(buildNotificationEntry(event, [80]))).not.toMatch(/77|93/);
});
