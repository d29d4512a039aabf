import { countDaysBetween, isoDateSchema, type IsoDate } from '@prizetally/domain/dates';
import { snapshotDetailSchema, snapshotSchema } from '@prizetally/domain/snapshot';
import { z } from 'zod';
import { CACHE_PREFIX, getUserStorageKey, readStoredValue, writeOptionalValue } from './storage';

/** A day takes about 1 KB. */
const MAX_STORED_DAY_COUNT = 180;

const snapshotDaySchema = snapshotSchema.extend({
  /** Null for Silver, which may not read snapshotDetails. */
  detail: snapshotDetailSchema.nullable(),
});
export type SnapshotDay = z.infer<typeof snapshotDaySchema>;

const snapshotScopeSchema = z.object({
  userId: z.string(),
  hasDetails: z.boolean(),
  importId: z.string(),
  asOfDate: isoDateSchema,
});
/** The user, access and import that snapshots are read for. */
export type SnapshotScope = z.infer<typeof snapshotScopeSchema>;

const snapshotCacheSchema = snapshotScopeSchema.extend({ days: z.array(snapshotDaySchema) });
type SnapshotCache = z.infer<typeof snapshotCacheSchema>;

function getStorageKey({ userId }: SnapshotScope): string {
  return getUserStorageKey(userId, `${CACHE_PREFIX}snapshots`);
}

/** Returns null when the cache is absent or was written with another access. */
export async function readSnapshotCache(scope: SnapshotScope): Promise<SnapshotCache | null> {
  const cache = await readStoredValue(getStorageKey(scope), snapshotCacheSchema);
  return cache?.hasDetails === scope.hasDetails ? cache : null;
}

/** Returns up to maxCount consecutive days, newest first, from endDate or the cache's earlier asOfDate. */
export function selectCachedDays(
  cache: SnapshotCache,
  endDate: IsoDate,
  maxCount: number,
): SnapshotDay[] {
  const daysByDate = new Map<IsoDate | null, SnapshotDay>(cache.days.map((day) => [day.date, day]));
  const days: SnapshotDay[] = [];
  let day = daysByDate.get(endDate < cache.asOfDate ? endDate : cache.asOfDate);
  while (day && days.length < maxCount) {
    days.push(day);
    day = daysByDate.get(day.previousDate);
  }
  return days;
}

/** A later import can revise the day that was the newest, but no earlier one. */
function selectValidDays(cache: SnapshotCache, { importId }: SnapshotScope): SnapshotDay[] {
  return cache.days.filter(({ date }) => cache.importId === importId || date < cache.asOfDate);
}

export function writeSnapshotCache(
  scope: SnapshotScope,
  previousCache: SnapshotCache | null,
  fetchedDays: readonly SnapshotDay[],
): Promise<void> {
  const validDays = previousCache ? selectValidDays(previousCache, scope) : [];
  const daysByDate = new Map([...validDays, ...fetchedDays].map((day) => [day.date, day]));
  const days = [...daysByDate.values()]
    .sort((first, second) => countDaysBetween(first.date, second.date))
    .slice(0, MAX_STORED_DAY_COUNT);
  return writeOptionalValue(getStorageKey(scope), { ...scope, days });
}
