import { act, renderHook } from '@testing-library/react-native';
import fc from 'fast-check';
import { AUSTIN, buildClaims, buildStore, HOUSTON } from '../../../../tests/support/buildMapData';
import { createRegionSelector } from './regionClaims';
import { enclosePositions } from './regions';
import { TEXAS_REGION } from './texas';
import { useRegionClaims } from './useRegionClaims';

function buildClaimsAt(positions) {
  return buildClaims(
    positions.map((position, index) => ({
      store: buildStore({ name: `Store ${index}`, position }),
    })),
  );
}

test('agrees with a scan of every claim', () => {
  const positions = Array.from({ length: 12 }, (_, index) => ({
    latitude: 26 + index,
    longitude: -98,
  }));
  const region = { latitude: 30, longitude: -98, latitudeDelta: 7, longitudeDelta: 1 };
  const positionsArbitrary = fc.array(fc.constantFrom(...positions), {
    maxLength: 80,
    size: 'max',
  });

  fc.assert(
    fc.property(positionsArbitrary, fc.integer({ min: 1, max: 20 }), (claimPositions, maxCount) => {
      const claims = buildClaimsAt(claimPositions);
      const expectedClaims = claims.filter(
        ({ store }) => Math.abs(store.position.latitude - 30) <= 3,
      );

      expect(createRegionSelector(claims)(region, maxCount)).toEqual({
        claimCount: expectedClaims.length,
        firstClaims: expectedClaims.slice(0, maxCount),
      });
    }),
    { seed: 4, numRuns: 100 },
  );
});

test('selects a store of unknown position only when the region shows all of Texas', () => {
  const selectClaims = createRegionSelector(buildClaimsAt([null]));

  expect(selectClaims(TEXAS_REGION, 10).claimCount).toBe(1);
  expect(selectClaims(enclosePositions([HOUSTON]), 10).claimCount).toBe(0);
});

test('adds a page on request, and starts again in another region', () => {
  const claims = buildClaimsAt([...Array(100).fill(HOUSTON), AUSTIN]);
  const { result, rerender } = renderHook((region) => useRegionClaims(claims, region), {
    initialProps: TEXAS_REGION,
  });

  act(() => result.current.showMore());
  expect(result.current.firstClaims).toHaveLength(60);

  rerender(enclosePositions([HOUSTON]));
  expect(result.current.firstClaims).toHaveLength(30);
});
