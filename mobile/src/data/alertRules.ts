import { alertRuleSchema, type AlertCondition, type AlertRule } from '@prizetally/domain/alertRule';
import { collection, orderBy, query } from 'firebase/firestore';
import { z } from 'zod';
import type { FirebaseClient } from '../../firebase';
import { fetchWithFallback, type FetchedList } from './offlineFallback';
import { callFunction, fetchDocuments } from './server';
import { CACHE_PREFIX, getUserStorageKey, writeOptionalValue } from './storage';

function getStorageKey(userId: string): string {
  return getUserStorageKey(userId, `${CACHE_PREFIX}alertRules`);
}

/** Returns the user's rules, newest first. */
export function fetchAlertRules(
  { firestore }: FirebaseClient,
  userId: string,
): Promise<FetchedList<AlertRule>> {
  const ruleQuery = query(
    collection(firestore, 'users', userId, 'alertRules'),
    orderBy('createdAt', 'desc'),
  );
  return fetchWithFallback(getStorageKey(userId), alertRuleSchema, () =>
    fetchDocuments(ruleQuery, alertRuleSchema),
  );
}

export function storeAlertRules(userId: string, rules: readonly AlertRule[]): Promise<void> {
  return writeOptionalValue(getStorageKey(userId), rules);
}

export function createAlertRule(
  firebase: FirebaseClient,
  condition: AlertCondition,
): Promise<AlertRule> {
  return callFunction(firebase, 'createAlertRule', condition, alertRuleSchema);
}

export function setAlertRuleActive(
  firebase: FirebaseClient,
  ruleId: string,
  active: boolean,
): Promise<null> {
  return callFunction(firebase, 'setAlertRuleActive', { ruleId, active }, z.null());
}

export function deleteAlertRule(firebase: FirebaseClient, ruleId: string): Promise<null> {
  return callFunction(firebase, 'deleteAlertRule', { ruleId }, z.null());
}
