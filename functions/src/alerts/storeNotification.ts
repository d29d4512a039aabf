import { hasFeature, resolveAccess } from '@prizetally/domain/access';
import { alertRuleSchema, type AlertRule } from '@prizetally/domain/alertRule';
import { userSchema } from '@prizetally/domain/user';
import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { GameEvent, ImportEvents } from '../import/importEvents';
import { getTexasDate } from '../texasTime';
import { matchesEvent, matchEvents } from './matchEvents';
import { buildPushContent } from './notificationText';
import type { PushMessage } from './pushSender';

/** Clients write their own token documents, so the read needs a bound. */
const MAX_TOKEN_COUNT = 100;

interface UserTransaction {
  transaction: Transaction;
  userReference: DocumentReference;
}

async function readActiveRules({
  transaction,
  userReference,
}: UserTransaction): Promise<AlertRule[]> {
  const { docs } = await transaction.get(userReference.collection('alertRules'));
  return docs.map((rule) => alertRuleSchema.parse(rule.data())).filter((rule) => rule.active);
}

/** Returns the ids of the user's favorites that lost their last top prize in `events`. */
async function readMatchedFavoriteIds(
  { transaction, userReference }: UserTransaction,
  events: readonly GameEvent[],
): Promise<string[]> {
  const references = events
    .filter(({ type }) => type === 'lastTopPrize')
    .map(({ game }) => userReference.collection('favorites').doc(game.id));
  if (references.length === 0) return [];
  const favorites = await transaction.getAll(...references);
  return favorites.filter(({ exists }) => exists).map(({ id }) => id);
}

async function readTokens({ transaction, userReference }: UserTransaction): Promise<string[]> {
  const { docs } = await transaction.get(
    userReference.collection('pushTokens').limit(MAX_TOKEN_COUNT),
  );
  return [...new Set(docs.map((document) => z.string().parse(document.get('token'))))];
}

/**
 * Creates the user's notification for one import, and returns its push when one is due.
 * The notification's id is importId, so at most one committed transaction returns that push.
 */
export async function storeNotification(
  context: UserTransaction,
  { importId, asOfDate, events }: ImportEvents,
  now: number,
): Promise<PushMessage | null> {
  const { transaction, userReference } = context;
  const notificationReference = userReference.collection('notifications').doc(importId);
  const [userDocument, notification] = await transaction.getAll(
    userReference,
    notificationReference,
  );
  if (!userDocument?.exists || notification?.exists) return null;

  const user = userSchema.parse(userDocument.data());
  const access = resolveAccess(user, now);
  const includesFavorites =
    hasFeature(access, 'notifications') && user.favoriteNotificationsEnabled;
  const rules = hasFeature(access, 'alerts') ? await readActiveRules(context) : [];
  const favoriteIds = includesFavorites ? await readMatchedFavoriteIds(context, events) : [];
  const entries = matchEvents(events, rules, favoriteIds);
  if (entries.length === 0) return null;

  // A rule that has fired today causes no second push, but its entries are still stored.
  const today = getTexasDate(now);
  const firedRules = rules.filter(
    (rule) => rule.lastFiredDate !== today && events.some((event) => matchesEvent(rule, event)),
  );
  const isPushDue = user.pushEnabled && (firedRules.length > 0 || favoriteIds.length > 0);
  const tokens = isPushDue ? await readTokens(context) : [];

  const createdAt = Timestamp.fromMillis(now);
  transaction.create(notificationReference, { id: importId, asOfDate, createdAt, entries });
  for (const { id } of firedRules) {
    transaction.update(userReference.collection('alertRules').doc(id), { lastFiredDate: today });
  }
  if (tokens.length === 0) return null;
  return {
    userId: userReference.id,
    tokens,
    notificationId: importId,
    ...buildPushContent(entries),
  };
}
