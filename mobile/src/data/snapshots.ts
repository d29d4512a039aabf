import type { IsoDate } from '@prizetally/domain/dates';
import { snapshotDetailSchema, snapshotSchema } from '@prizetally/domain/snapshot';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { FirebaseClient } from '../../firebase';
import type { FetchedList } from './offlineFallback';
import { fetchDocuments } from './server';
import {
  readSnapshotCache,
  selectCachedDays,
  writeSnapshotCache,
  type SnapshotDay,
  type SnapshotScope,
} from './snapshotCache';

const SNAPSHOT_PAGE_SIZE = 7;

async function fetchSnapshotDays(
  { firestore }: FirebaseClient,
  { hasDetails }: SnapshotScope,
  endDate: IsoDate,
): Promise<SnapshotDay[]> {
  const constraints = [
    where('date', '<=', endDate),
    orderBy('date', 'desc'),
    limit(SNAPSHOT_PAGE_SIZE),
  ];
  const snapshotQuery = query(collection(firestore, 'snapshots'), ...constraints);
  const detailQuery = query(collection(firestore, 'snapshotDetails'), ...constraints);
  const [snapshots, details] = await Promise.all([
    fetchDocuments(snapshotQuery, snapshotSchema),
    hasDetails ? fetchDocuments(detailQuery, snapshotDetailSchema) : [],
  ]);
  return snapshots.map((snapshot) => ({
    ...snapshot,
    detail: details.find(({ date }) => date === snapshot.date) ?? null,
  }));
}

/**
 * Returns the page of days that ends on endDate, newest first. endDate must not follow
 * scope.asOfDate. A page that the device holds for the current import costs no read.
 */
export async function fetchSnapshotPage(
  firebase: FirebaseClient,
  scope: SnapshotScope,
  endDate: IsoDate,
): Promise<FetchedList<SnapshotDay>> {
  const cache = await readSnapshotCache(scope);
  const cachedDays = cache ? selectCachedDays(cache, endDate, SNAPSHOT_PAGE_SIZE) : [];
  const isWholePage =
    cachedDays.length === SNAPSHOT_PAGE_SIZE || cachedDays.at(-1)?.previousDate === null;
  if (isWholePage && cache?.importId === scope.importId)
    return { items: cachedDays, isFallback: false };

  try {
    const days = await fetchSnapshotDays(firebase, scope, endDate);
    await writeSnapshotCache(scope, cache, days);
    return { items: days, isFallback: false };
  } catch (error) {
    if (cachedDays.length === 0) throw error;
    return { items: cachedDays, isFallback: true };
  }
}

export async function fetchFirstSnapshotDate({
  firestore,
}: FirebaseClient): Promise<IsoDate | null> {
  const firstQuery = query(collection(firestore, 'snapshots'), orderBy('date'), limit(1));
  const [snapshot] = await fetchDocuments(firstQuery, snapshotSchema);
  return snapshot?.date ?? null;
}
