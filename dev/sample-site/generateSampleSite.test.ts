import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { countDaysBetween } from '@prizetally/domain/dates';
import { estimateReturnPerDollar } from '@prizetally/domain/figures';
import { isGameOnSale } from '@prizetally/domain/game';
import { buildSearchText } from '@prizetally/domain/text';
import { loadSourceDirectory } from '@prizetally/functions/src/import/loadSourceDirectory';
import { getEndOfTexasDay } from '@prizetally/functions/src/texasTime';
import { describeWithLotteryData, getLotteryDataPath } from '../../tests/support/lotteryData';
import { withTemporaryDirectory } from '../../tests/support/withTemporaryDirectory';
import { generateSampleSite } from './generateSampleSite';

const AS_OF_DATE = '2026-06-01';
const PRICES = [1, 2, 3, 5, 10, 20, 30, 50, 100];

function loadSampleSite(asOfDate) {
  return withTemporaryDirectory(async (outputDirectory) => {
    await generateSampleSite({ outputDirectory, asOfDate });
    return loadSourceDirectory(outputDirectory, { now: getEndOfTexasDay(asOfDate) });
  });
}

function replaceDatesWithOffsets({ asOfDate, games, claims, stores, snapshots }) {
  const json = JSON.stringify({ games, claims, stores, snapshots });
  return JSON.parse(
    json.replace(/"(20\d\d-\d\d-\d\d)"/g, (_match, date) => countDaysBetween(asOfDate, date)),
  );
}

function expectAllWithin(values, minimum, maximum) {
  expect(values).not.toHaveLength(0);
  expect(Math.min(...values)).toBeGreaterThanOrEqual(minimum);
  expect(Math.max(...values)).toBeLessThanOrEqual(maximum);
}

function findGameIds(predicate) {
  return sample.games.filter(predicate).map((game) => game.id);
}

let sample;
let gamesOnSale;

beforeAll(async () => {
  sample = await loadSampleSite(AS_OF_DATE);
  gamesOnSale = sample.games.filter(isGameOnSale);
});

test('the importer reads the site with no warnings', () => {
  expect(sample.warnings).toEqual([]);
});

test('another asOfDate shifts the dates and changes nothing else', async () => {
  const leapYearSample = await loadSampleSite('2028-03-15');

  expect(replaceDatesWithOffsets(leapYearSample)).toEqual(replaceDatesWithOffsets(sample));
});

test('rejects an outputDirectory that is not empty', async () => {
  await withTemporaryDirectory(async (outputDirectory) => {
    await writeFile(path.join(outputDirectory, 'scratchoff.csv'), '');

    await expect(generateSampleSite({ outputDirectory, asOfDate: AS_OF_DATE })).rejects.toThrow(
      'outputDirectory must be empty',
    );
  });
});

describe('games', () => {
  test('69 are on sale, at every price', () => {
    expect(gamesOnSale).toHaveLength(69);
    expect(new Set(gamesOnSale.map((game) => game.price))).toEqual(new Set(PRICES));
  });

  test('overall odds are 3.2 to 4.95, except for two near 9.4', () => {
    const odds = gamesOnSale
      .map((game) => game.overallOdds)
      .sort((first, second) => first - second);

    expectAllWithin(odds.slice(0, -2), 3.2, 4.95);
    expectAllWithin(odds.slice(-2), 9.3, 9.5);
  });

  test('each returns 56 to 81 cents per dollar', () => {
    expectAllWithin(gamesOnSale.map(estimateReturnPerDollar), 0.56, 0.81);
  });

  test('the mean return rises with the price', () => {
    const meanReturns = PRICES.map((price) => {
      const games = gamesOnSale.filter((game) => game.price === price);
      return games.reduce((sum, game) => sum + estimateReturnPerDollar(game), 0) / games.length;
    });

    expect(meanReturns).toEqual(meanReturns.toSorted((first, second) => first - second));
  });

  test('a pack guarantees about half of its price', () => {
    const shares = gamesOnSale.map((game) => game.packGuarantee / (game.packSize * game.price));

    expectAllWithin(shares, 0.4, 0.6);
  });

  test('nine are closing', () => {
    expect(findGameIds((game) => game.status === 'closing')).toHaveLength(9);
  });

  test('three have no top prize remaining', () => {
    expect(findGameIds((game) => game.topPrizesRemaining === 0)).toEqual(['3301', '3302', '3303']);
  });

  test('four have over 1,000 top prizes', () => {
    expect(findGameIds((game) => game.topPrizesTotal > 1000)).toHaveLength(4);
  });

  test.each([
    ['Fiesta Grande', ['3030', '3106']],
    ['Lone Star Lotería', ['3033', '3301']],
  ])('%s is the name of %j', (name, expected) => {
    expect(findGameIds((game) => game.name === name)).toEqual(expected);
  });

  test('one is promotional and has no published odds', () => {
    expect(sample.games.filter((game) => game.isPromotional)).toMatchObject([
      { id: '3501', overallOdds: null, startDate: null },
    ]);
  });

  test('the seed gives game 3013 fixed figures', () => {
    expect(sample.games.find((game) => game.id === '3013')).toMatchObject({
      name: 'Bluebonnet Bucks',
      overallOdds: 3.89,
      topPrizesTotal: 7,
      topPrizesRemaining: 4,
    });
  });
});

describeWithLotteryData("compared with the state's files", () => {
  test('no sample game has the name of a real game', async () => {
    const realSite = await loadSourceDirectory(getLotteryDataPath('site'), {
      now: getEndOfTexasDay('2027-01-01'),
    });
    const realNames = new Set(realSite.games.map((game) => buildSearchText(game.name)));

    expect(findGameIds((game) => realNames.has(buildSearchText(game.name)))).toEqual([]);
  });
});

describe('history', () => {
  test('has a report for each day of six months', () => {
    expect(sample.snapshots).toHaveLength(184);
    expect(sample.snapshots[0].date).toBe('2025-11-30');
  });

  test('launches and closes games', () => {
    expect(sample.snapshots.flatMap((day) => day.launchedGameIds).length).toBeGreaterThan(30);
    expect(sample.snapshots.flatMap((day) => day.closedGameIds)).toHaveLength(7);
  });

  test('one game launches and one closes on asOfDate', () => {
    expect(sample.snapshots.at(-1)).toMatchObject({
      date: AS_OF_DATE,
      launchedGameIds: ['3032'],
      closedGameIds: ['3205'],
    });
  });

  test('one game loses its last top prize on asOfDate', () => {
    const events = sample.events.filter(
      ({ type, asOfDate }) => type === 'lastTopPrize' && asOfDate === AS_OF_DATE,
    );

    expect(events).toMatchObject([{ game: { id: '3302' } }]);
  });
});

describe('claims', () => {
  test('there are a few thousand', () => {
    expectAllWithin([sample.claims.length], 3000, 5000);
  });

  test('each game has one per claimed top prize', () => {
    const claimCounts = sample.games.map(
      (game) => sample.claims.filter((claim) => claim.gameId === game.id).length,
    );

    expect(claimCounts).toEqual(
      sample.games.map((game) => game.topPrizesTotal - game.topPrizesRemaining),
    );
  });

  test("each day has as many as the decrease in that day's report", () => {
    const snapshots = sample.snapshots.slice(1);
    const claimCounts = snapshots.map(
      ({ date }) => sample.claims.filter((claim) => claim.claimDate === date).length,
    );

    expect(claimCounts).toEqual(snapshots.map((snapshot) => snapshot.claimsCount));
  });

  test('the lottery itself is the seller of every claim of the promotional game', () => {
    const claims = sample.claims.filter((claim) => claim.gameId === '3501');

    expect(new Set(claims.map((claim) => claim.storeId))).toEqual(new Set([null]));
  });
});

describe('stores', () => {
  test('each has a position', () => {
    expect(sample.stores.filter((store) => store.position === null)).toEqual([]);
  });

  test('they are spread over hundreds of cities', () => {
    expect(new Set(sample.stores.map((store) => store.city)).size).toBeGreaterThan(300);
  });

  test('10% to 20% are in Houston', () => {
    const houstonStores = sample.stores.filter((store) => store.city === 'Houston');

    expectAllWithin([houstonStores.length / sample.stores.length], 0.1, 0.2);
  });

  test('some are repeat winners', () => {
    expect(sample.stores.filter((store) => store.winnerCount >= 3).length).toBeGreaterThan(100);
  });
});
