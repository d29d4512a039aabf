import { hasFeature, REQUIRED_TIERS } from '@prizetally/domain/access';
import {
  alertConditionSchema,
  alertRuleSchema,
  getAlertRuleId,
  getIneligibilityReason,
  MAX_ALERT_RULE_COUNT,
  type AlertCondition,
  type AlertRule,
} from '@prizetally/domain/alertRule';
import { gameSchema } from '@prizetally/domain/game';
import {
  FieldValue,
  getFirestore,
  Timestamp,
  type CollectionReference,
} from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { getUserReference } from '../accounts/userDocuments';
import { loadCaller, parseRequestData, requireUserId, type Caller } from '../callableRequest';
import { retryOnConflict } from './retryOnConflict';

const ruleRequestSchema = z.object({
  ruleId: z.string().regex(/^[a-z\d-]{1,64}$/i, 'ruleId must be the id of an alert rule'),
});
const activationRequestSchema = ruleRequestSchema.extend({ active: z.boolean() });

function getRuleCollection(userId: string): CollectionReference {
  return getUserReference(userId).collection('alertRules');
}

function assertAlertsUnlocked({ access }: Caller): void {
  if (hasFeature(access, 'alerts')) return;
  throw new HttpsError(
    'permission-denied',
    `Alert rules require tier ${REQUIRED_TIERS.alerts}, but the caller has tier ${access.tier}`,
  );
}

async function assertGameEligible({ type, gameId }: AlertCondition): Promise<void> {
  if (gameId === null) return;
  const game = await getFirestore().doc(`games/${gameId}`).get();
  if (!game.exists) throw new HttpsError('not-found', `${game.ref.path} does not exist`);
  const reason = getIneligibilityReason(type, gameSchema.parse(game.data()));
  if (reason === null) return;
  throw new HttpsError(
    'failed-precondition',
    `A ${type} rule on game ${gameId} cannot fire: ${reason}`,
  );
}

async function upsertRule(userId: string, condition: AlertCondition): Promise<AlertRule> {
  const user = await getUserReference(userId).get();
  if (!user.exists) throw new HttpsError('failed-precondition', `${user.ref.path} was deleted`);

  const id = getAlertRuleId(condition);
  const storedRules = await getRuleCollection(userId).get();
  const existingRule = storedRules.docs.find((rule) => rule.id === id);
  if (existingRule) {
    await existingRule.ref.update({ active: true });
    return alertRuleSchema.parse({ ...existingRule.data(), active: true });
  }
  if (storedRules.size >= MAX_ALERT_RULE_COUNT) {
    throw new HttpsError(
      'resource-exhausted',
      `The caller already has the maximum of ${MAX_ALERT_RULE_COUNT} alert rules`,
    );
  }

  const rule = { ...condition, id, active: true, createdAt: Timestamp.now(), lastFiredDate: null };
  await getFirestore()
    .batch()
    .create(getRuleCollection(userId).doc(id), rule)
    // Every creation changes the user document, so the batch commits only if the count is current.
    .update(
      user.ref,
      { alertRulesVersion: FieldValue.increment(1) },
      { lastUpdateTime: user.updateTime },
    )
    .commit();
  return alertRuleSchema.parse(rule);
}

/** Activates and returns the existing rule when the caller has one with the same condition. */
export async function createAlertRule(request: CallableRequest): Promise<AlertRule> {
  const caller = await loadCaller(request);
  assertAlertsUnlocked(caller);
  const condition = parseRequestData(request, alertConditionSchema);
  await assertGameEligible(condition);
  return retryOnConflict(() => upsertRule(caller.userId, condition));
}

export async function setAlertRuleActive(request: CallableRequest): Promise<void> {
  const caller = await loadCaller(request);
  assertAlertsUnlocked(caller);
  const { ruleId, active } = parseRequestData(request, activationRequestSchema);
  await getFirestore().runTransaction(async (transaction) => {
    const rule = await transaction.get(getRuleCollection(caller.userId).doc(ruleId));
    if (!rule.exists) throw new HttpsError('not-found', `The caller has no alert rule ${ruleId}`);
    transaction.update(rule.ref, { active });
  });
}

/** Requires no tier, and succeeds when the rule is already deleted. */
export async function deleteAlertRule(request: CallableRequest): Promise<void> {
  const userId = requireUserId(request);
  const { ruleId } = parseRequestData(request, ruleRequestSchema);
  await getRuleCollection(userId).doc(ruleId).delete();
}
