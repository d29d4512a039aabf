import { buildGame } from '../support/buildGame';
import { adminFirestore, resetEmulators } from '../support/emulators';
import { buildClaimRow, seedGameData } from '../support/seedGameData';

const AS_OF_DATE = '2026-06-01';
const TIERS_AFTER_ONE_CLAIM = buildGame().prizeTiers.with(0, {
  amount: 500,
  total: 2,
  remaining: 1,
});

async function readCollection(collectionName) {
  const { docs } = await adminFirestore.collection(collectionName).get();
  return docs.map((document) => document.data());
}

beforeEach(resetEmulators);

test('stores a game exactly as it was built', async () => {
  const game = buildGame({ asOfDate: AS_OF_DATE });

  await seedGameData({ games: [game], asOfDate: AS_OF_DATE });

  expect(await readCollection('games')).toEqual([game]);
});

test('stores a closed game with its odds and claims in an empty database', async () => {
  const closedGame = buildGame({
    status: 'closed',
    closeDate: '2026-05-25',
    prizeTiers: TIERS_AFTER_ONE_CLAIM,
  });
  const games = [closedGame, buildGame({ gameNumber: 1002 })];

  await seedGameData({ games, claims: [buildClaimRow()], asOfDate: AS_OF_DATE });

  expect(await readCollection('games')).toContainEqual({ ...closedGame, asOfDate: '2026-05-24' });
  expect(await readCollection('claims')).toMatchObject([{ gameId: '1001', amount: 500 }]);
});

test('creates events for a later asOfDate', async () => {
  await seedGameData({ games: [buildGame()], asOfDate: AS_OF_DATE });

  await seedGameData({
    games: [buildGame({ prizeTiers: TIERS_AFTER_ONE_CLAIM })],
    asOfDate: '2026-06-02',
  });

  expect(await readCollection('importEvents')).toMatchObject([
    { asOfDate: '2026-06-02', events: [{ type: 'topPrizeClaimed', claimedCount: 1 }] },
  ]);
});

test('rejects more claim rows than claimed top prizes', async () => {
  await expect(seedGameData({ games: [buildGame()], claims: [buildClaimRow()] })).rejects.toThrow(
    'Game 1001: the row count in claims (1) must not exceed',
  );
});
