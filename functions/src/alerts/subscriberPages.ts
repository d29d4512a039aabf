import { hasFeature, PAID_TIERS } from '@prizetally/domain/access';
import { FieldPath, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import type { GameEvent } from '../import/importEvents';

export const SUBSCRIBER_PAGE_SIZE = 200;

/** Yields the users after lastUserId, in id order, whose stored tier lets `events` notify them. */
export async function* readSubscriberPages(
  firestore: Firestore,
  events: readonly GameEvent[],
  lastUserId: string | null,
): AsyncGenerator<DocumentReference[]> {
  const canMatchFavorites = events.some(({ type }) => type === 'lastTopPrize');
  const feature = canMatchFavorites ? 'notifications' : 'alerts';
  const tiers = PAID_TIERS.filter((tier) => hasFeature({ tier }, feature));
  const query = firestore
    .collection('users')
    .where('tier', 'in', tiers)
    .orderBy(FieldPath.documentId())
    .select()
    .limit(SUBSCRIBER_PAGE_SIZE);

  let page = await (lastUserId === null ? query : query.startAfter(lastUserId)).get();
  while (!page.empty) {
    yield page.docs.map(({ ref }) => ref);
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}
