import { notificationSchema, type Notification } from '@prizetally/domain/notification';
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import type { FirebaseClient } from '../../firebase';
import { fetchWithFallback, type FetchedList } from './offlineFallback';
import { fetchDocuments } from './server';
import { CACHE_PREFIX, getUserStorageKey } from './storage';

export const NOTIFICATION_PAGE_SIZE = 15;

/** Returns the notifications that follow `cursor`, newest first. The device stores the first page. */
export async function fetchNotificationPage(
  { firestore }: FirebaseClient,
  userId: string,
  cursor: Notification | null,
): Promise<FetchedList<Notification>> {
  const firstPageQuery = query(
    collection(firestore, 'users', userId, 'notifications'),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(NOTIFICATION_PAGE_SIZE),
  );
  if (cursor === null) {
    const storageKey = getUserStorageKey(userId, `${CACHE_PREFIX}notifications`);
    return fetchWithFallback(storageKey, notificationSchema, () =>
      fetchDocuments(firstPageQuery, notificationSchema),
    );
  }
  const pageQuery = query(
    firstPageQuery,
    startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id),
  );
  return { items: await fetchDocuments(pageQuery, notificationSchema), isFallback: false };
}
