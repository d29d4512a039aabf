import { packClaimPages, unpackClaimPages } from '@prizetally/domain/claimPages';
import { loadSourceDirectory } from '../../../../functions/src/import/loadSourceDirectory';
import { describeWithLotteryData, getLotteryDataPath } from '../../../../tests/support/lotteryData';
import { buildClusterIndex, findMapPoints, listPinStores } from './claimClusters';
import { buildMapClaims, filterClaims } from './mapClaims';
import { createRegionSelector } from './regionClaims';
import { TEXAS_REGION } from './texas';

const WORLD_BOUNDS = [-180, -85, 180, 85];
const ZOOMS = Array.from({ length: 22 }, (_, zoom) => zoom);

const sumClaimCounts = (points) => points.reduce((total, point) => total + point.claimCount, 0);
const listPoints = (index, zoom) =>
  index.getClusters(WORLD_BOUNDS, zoom).map(({ properties }) => properties);

describeWithLotteryData('the claims of 2027-01-01', () => {
  let claims;

  beforeAll(async () => {
    const source = await loadSourceDirectory(getLotteryDataPath('site'), {
      now: Date.parse('2027-01-02T12:00Z'),
    });
    const pages = packClaimPages(source, { importId: 'real', asOfDate: source.asOfDate });
    claims = buildMapClaims(unpackClaimPages(pages), source.asOfDate);
  });

  test('lists 17,590 claims at 9,876 stores for all of Texas', () => {
    const listedClaims = createRegionSelector(claims)(TEXAS_REGION, Infinity).firstClaims;

    expect(listedClaims.length).toBe(17_590);
    expect(new Set(listedClaims.map((claim) => claim.store.id)).size).toBe(9_876);
  });

  test.each([
    [0, 17_590],
    [10_000, 285],
  ])('with minAmount %i, the counts add up to %i at every zoom', (minAmount, expectedCount) => {
    const index = buildClusterIndex(filterClaims(claims, { minAmount, gameId: null }));

    const totals = ZOOMS.map((zoom) => sumClaimCounts(listPoints(index, zoom)));

    expect(totals).toEqual(ZOOMS.map(() => expectedCount));
  });

  test('shows every claim in the markers of the first view', () => {
    const points = findMapPoints(buildClusterIndex(claims), TEXAS_REGION, {
      width: 390,
      height: 380,
    });

    expect(sumClaimCounts(points)).toBe(17_590);
  });

  test('has at most 37 stores at one pin', () => {
    const pins = listPoints(buildClusterIndex(claims), ZOOMS.at(-1));

    expect(Math.max(...pins.map((pin) => listPinStores(pin).length))).toBe(37);
  });
});
