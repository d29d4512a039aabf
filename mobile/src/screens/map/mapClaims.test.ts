import {
  AUSTIN,
  buildClaims,
  buildStore,
  EL_PASO,
  HOUSTON,
} from '../../../../tests/support/buildMapData';
import { filterClaims, sortClaims } from './mapClaims';

const listIndexes = (claims) => claims.map((claim) => claim.index);
const listStoreNames = (claims) => claims.map((claim) => claim.store.name);

const CLAIMS_BY_CITY = buildClaims([
  { store: buildStore({ name: 'Unplaced', position: null }) },
  { store: buildStore({ name: 'El Paso', position: EL_PASO }) },
  { store: buildStore({ name: 'Houston', position: HOUSTON }) },
  { store: buildStore({ name: 'Austin', position: AUSTIN }) },
]);

test('keeps the 365 days that end on the as-of date, newest first', () => {
  const dates = ['2025-06-01', '2025-06-02', '2026-06-01', '2026-06-02'];

  const claims = buildClaims(dates.map((claimDate) => ({ claimDate })));

  expect(claims.map((claim) => claim.claimDate)).toEqual(['2026-06-01', '2025-06-02']);
});

test('omits a claim that has no store', () => {
  expect(buildClaims([{ storeId: null }])).toEqual([]);
});

test('includes a prize of exactly minAmount', () => {
  const claims = buildClaims([{ amount: 9_999 }, { amount: 10_000 }]);

  expect(listIndexes(filterClaims(claims, { minAmount: 10_000, gameId: null }))).toEqual([1]);
});

test('ignores minAmount when a game is selected', () => {
  const claims = buildClaims([
    { gameId: '1001', amount: 500 },
    { gameId: '1002', amount: 50_000 },
  ]);

  expect(listIndexes(filterClaims(claims, { minAmount: 10_000, gameId: '1001' }))).toEqual([0]);
});

test('sorts by largest, and equal amounts by newest', () => {
  const claims = buildClaims([
    { amount: 500, claimDate: '2026-05-01' },
    { amount: 1_000, claimDate: '2026-04-01' },
    { amount: 500, claimDate: '2026-05-02' },
  ]);

  expect(listIndexes(sortClaims(claims, 'largest', null))).toEqual([1, 2, 0]);
});

test('sorts by nearest, with a store of unknown position last', () => {
  expect(listStoreNames(sortClaims(CLAIMS_BY_CITY, 'nearest', AUSTIN))).toEqual([
    'Austin',
    'Houston',
    'El Paso',
    'Unplaced',
  ]);
});
