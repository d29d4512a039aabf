import fc from 'fast-check';
import { buildClaims, buildStore, HOUSTON } from '../../../../tests/support/buildMapData';
import {
  buildClusterIndex,
  findMapPoints,
  getExpansionRegion,
  listPinStores,
} from './claimClusters';
import { enclosePositions, fitRegion, getZoom } from './regions';
import { TEXAS_REGION } from './texas';

const VIEWPORT = { width: 390, height: 380 };
const WHOLE_STATE = fitRegion(TEXAS_REGION, VIEWPORT);
const PROPERTY_OPTIONS = { seed: 4, numRuns: 50 };

const positionsArbitrary = fc.array(
  fc.record({
    latitude: fc.integer({ min: 28_000, max: 33_000 }).map((value) => value / 1000),
    longitude: fc.integer({ min: -100_000, max: -95_000 }).map((value) => value / 1000),
  }),
  { maxLength: 200, size: 'max' },
);

function indexPositions(positions) {
  const stores = positions.map((position, index) =>
    buildStore({ name: `Store ${index}`, position }),
  );
  return buildClusterIndex(buildClaims(stores.map((store) => ({ store }))));
}

const sumClaimCounts = (points) => points.reduce((total, point) => total + point.claimCount, 0);

test('has no points without claims', () => {
  expect(findMapPoints(indexPositions([]), WHOLE_STATE, VIEWPORT)).toEqual([]);
});

test('joins the stores at equal coordinates into one pin', () => {
  const [pin, ...otherPoints] = findMapPoints(
    indexPositions([HOUSTON, { ...HOUSTON }]),
    WHOLE_STATE,
    VIEWPORT,
  );

  expect(listPinStores(pin).map((store) => store.name)).toEqual(['Store 0', 'Store 1']);
  expect(otherPoints).toEqual([]);
});

test('counts every claim once', () => {
  fc.assert(
    fc.property(positionsArbitrary, (positions) => {
      const points = findMapPoints(indexPositions(positions), WHOLE_STATE, VIEWPORT);

      expect(sumClaimCounts(points)).toBe(positions.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('shows 1,000 separable positions as fewer than 80 points, and loses none', () => {
  const positions = Array.from({ length: 1000 }, (_, index) => ({
    latitude: 29 + Math.floor(index / 25) / 10,
    longitude: -99 + (index % 25) / 10,
  }));

  const points = findMapPoints(indexPositions(positions), enclosePositions(positions), {
    width: 4000,
    height: 6000,
  });

  expect(points.length).toBeLessThan(80);
  expect(sumClaimCounts(points)).toBe(1000);
});

test('zooms in by at least one level for any cluster', () => {
  fc.assert(
    fc.property(positionsArbitrary, (positions) => {
      const index = indexPositions(positions);
      const clusters = findMapPoints(index, WHOLE_STATE, VIEWPORT).filter(
        ({ type }) => type === 'cluster',
      );

      for (const cluster of clusters) {
        const region = getExpansionRegion(index, cluster, WHOLE_STATE, VIEWPORT);
        expect(getZoom(region, VIEWPORT) - getZoom(WHOLE_STATE, VIEWPORT)).toBeGreaterThan(0.999);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('separates two positions 10 meters apart in one step', () => {
  const index = indexPositions([HOUSTON, { ...HOUSTON, longitude: HOUSTON.longitude + 0.0001 }]);
  const [cluster] = findMapPoints(index, WHOLE_STATE, VIEWPORT);

  const region = getExpansionRegion(index, cluster, WHOLE_STATE, VIEWPORT);

  expect(findMapPoints(index, region, VIEWPORT).map(({ type }) => type)).toEqual(['pin', 'pin']);
});
