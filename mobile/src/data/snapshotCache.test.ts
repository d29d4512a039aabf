import { addDays } from '@prizetally/domain/dates';
import { readSnapshotCache, selectCachedDays, writeSnapshotCache } from './snapshotCache';

const scope = { userId: 'user-1', hasDetails: true, importId: 'import-1', asOfDate: '2026-06-10' };

function buildDays(endDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(endDate, -index),
    previousDate: addDays(endDate, -index - 1),
    claimsCount: 0,
    launchedGameIds: [],
    closedGameIds: [],
    topGameIds: [],
    detail: null,
  }));
}

test('a cache written with details is not read without them', async () => {
  await writeSnapshotCache(scope, null, buildDays('2026-06-10', 1));

  expect(await readSnapshotCache({ ...scope, hasDetails: false })).toBeNull();
});

test('a new import evicts the previous newest day, which it may have revised', async () => {
  const previousCache = { ...scope, days: buildDays('2026-06-10', 3) };

  await writeSnapshotCache({ ...scope, importId: 'import-2' }, previousCache, []);

  expect((await readSnapshotCache(scope)).days).toEqual(buildDays('2026-06-09', 2));
});

test('stores the newest 180 days', async () => {
  await writeSnapshotCache(scope, null, buildDays('2026-06-10', 200).reverse());

  expect((await readSnapshotCache(scope)).days).toEqual(buildDays('2026-06-10', 180));
});

test('selects from the newest cached day and stops at an uncached one', () => {
  const cache = { ...scope, days: [...buildDays('2026-06-10', 2), ...buildDays('2026-05-01', 2)] };

  expect(selectCachedDays(cache, '2026-06-12', 7)).toEqual(buildDays('2026-06-10', 2));
});
