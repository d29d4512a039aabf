import { hasFeature, resolveAccess } from '@prizetally/domain/access';
import { alertRuleSchema, type AlertRule } from '@prizetally/domain/alertRule';
import { userSchema } from '@prizetally/domain/user';
import {
  Timestamp,
  type DocumentReference,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import type { GameEvent, ImportEvents } from '../import/importEvents';
import { getTexasDate } from '../texasTime';
import { matchesEvent, matchEvents } from './matchEvents';
import { buildPushContent } from './notificationText';
import type { PushMessage } from './pushSender';

/** Clients write their own token documents, so the read needs a bound. */
const MAX_TOKEN_COUNT = 100;

type StoredRule = AlertRule & { document: QueryDocumentSnapshot };

async function readActiveRules(userReference: DocumentReference): Promise<StoredRule[]> {
  const { docs } = await userReference.collection('alertRules').get();
  return docs
    .map((document) => ({ ...alertRuleSchema.parse(document.data()), document }))
    .filter(({ active }) => active);
}

/** Returns the ids of the user's favorites that lost their last top prize in `events`. */
async function readMatchedFavoriteIds(
  userReference: DocumentReference,
  events: readonly GameEvent[],
): Promise<string[]> {
  const references = events
    .filter(({ type }) => type === 'lastTopPrize')
    .map(({ game }) => userReference.collection('favorites').doc(game.id));
  if (references.length === 0) return [];
  const favorites = await userReference.firestore.getAll(...references);
  return favorites.filter(({ exists }) => exists).map(({ id }) => id);
}

async function readTokens(userReference: DocumentReference): Promise<string[]> {
  const { docs } = await userReference.collection('pushTokens').limit(MAX_TOKEN_COUNT).get();
  return [...new Set(docs.map((document) => z.string().parse(document.get('token'))))];
}

/**
 * Creates the user's notification for one import, and returns its push when one is due.
 * The notification's id is importId, so at most one call commits and returns that push.
 * Call it through retryOnConflict.
 */
export async function storeNotification(
  userReference: DocumentReference,
  { importId, asOfDate, events }: ImportEvents,
  now: number,
): Promise<PushMessage | null> {
  const { firestore, id: userId } = userReference;
  const notificationReference = userReference.collection('notifications').doc(importId);
  const [userDocument, notification] = await firestore.getAll(userReference, notificationReference);
  if (!userDocument?.exists || notification?.exists) return null;

  const user = userSchema.parse(userDocument.data());
  const access = resolveAccess(user, now);
  const includesFavorites =
    hasFeature(access, 'notifications') && user.favoriteNotificationsEnabled;
  const [rules, favoriteIds] = await Promise.all([
    hasFeature(access, 'alerts') ? readActiveRules(userReference) : [],
    includesFavorites ? readMatchedFavoriteIds(userReference, events) : [],
  ]);
  const entries = matchEvents(events, rules, favoriteIds);
  if (entries.length === 0) return null;

  // A rule that has fired today causes no second push, but its entries are still stored.
  const today = getTexasDate(now);
  const firedRules = rules.filter(
    (rule) => rule.lastFiredDate !== today && events.some((event) => matchesEvent(rule, event)),
  );
  const isPushDue = user.pushEnabled && (firedRules.length > 0 || favoriteIds.length > 0);
  const tokens = isPushDue ? await readTokens(userReference) : [];

  const batch = firestore.batch();
  const createdAt = Timestamp.fromMillis(now);
  batch.create(notificationReference, { id: importId, asOfDate, createdAt, entries });
  // This update changes no value. It fails the batch when the user has been deleted since the read.
  batch.update(userReference, { authId: user.authId });
  for (const { document } of firedRules) {
    batch.update(document.ref, { lastFiredDate: today }, { lastUpdateTime: document.updateTime });
  }
  await batch.commit();

  if (tokens.length === 0) return null;
  return { userId, tokens, notificationId: importId, ...buildPushContent(entries) };
}
