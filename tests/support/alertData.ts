import { alertConditionSchema, getAlertRuleId } from '@prizetally/domain/alertRule';
import { setTimeout } from 'node:timers/promises';
import type { AccountOptions } from '../../dev/emulators/seedAccount';
import { FAKE_PUSH_COLLECTION } from '../../dev/fakes/fakePushRecord';
import { createCaller } from './callFunction';
import { adminFirestore } from './emulators';

const POLL_INTERVAL_MS = 100;

interface SubscriberOptions extends AccountOptions {
  rules?: object[];
  favoriteGameIds?: string[];
  tokens?: string[];
}

export function buildAlertRule(fields: object) {
  const condition = alertConditionSchema.parse(fields);
  const id = getAlertRuleId(condition);
  return { ...condition, id, active: true, createdAt: new Date(), lastFiredDate: null, ...fields };
}

/** Returns ruleCount distinct conditions. */
export function buildScoreConditions(ruleCount: number) {
  return Array.from({ length: ruleCount }, (_, index) => ({
    type: 'scoreAbove',
    threshold: index + 1,
  }));
}

/** Creates a Platinum account with one push token, unless the options say otherwise. */
export async function createSubscriber({
  rules = [],
  favoriteGameIds = [],
  tokens = ['token-1'],
  ...accountOptions
}: SubscriberOptions = {}) {
  const account = await createCaller({ tier: 'platinum', ...accountOptions });
  const { userId } = account;
  const setDocument = (path, data) => adminFirestore.doc(`users/${userId}/${path}`).set(data);
  await Promise.all([
    ...rules.map(buildAlertRule).map((rule) => setDocument(`alertRules/${rule.id}`, rule)),
    ...favoriteGameIds.map((gameId) => setDocument(`favorites/${gameId}`, { userId, gameId })),
    ...tokens.map((token) => setDocument(`pushTokens/${token}`, { token })),
  ]);
  return account;
}

export async function listUserDocuments(userId: string, collectionId: string) {
  const { docs } = await adminFirestore.collection(`users/${userId}/${collectionId}`).get();
  return docs.map((document) => document.data());
}

export function listSentPushes(userId: string) {
  return listUserDocuments(userId, FAKE_PUSH_COLLECTION);
}

/** Resolves when the emulator's trigger has evaluated every import so far. */
export async function waitForEvaluations() {
  const { docs } = await adminFirestore.collection('importEvents').select().get();
  for (const { id } of docs) {
    const checkpoint = adminFirestore.doc(`alertRuns/${id}`);
    while (!(await checkpoint.get()).get('isComplete')) await setTimeout(POLL_INTERVAL_MS);
  }
}
