import type { PaidTier } from '@prizetally/domain/access';
import { getAccountRefusal, type AccountRefusal } from '@prizetally/domain/accountRefusal';
import { redemptionResultSchema, type RedemptionRequest } from '@prizetally/domain/entitlement';
import type { User } from '@prizetally/domain/user';
import { FunctionsError } from 'firebase/functions';
import { z } from 'zod';
import type { FirebaseClient } from '../../firebase';
import type { PurchasedEntitlement } from '../services/billing';
import type { Services } from '../services/services';
import { callFunction } from './server';

export interface PlanChoice {
  tier: PaidTier;
  pricePoint?: number;
}

async function redeemReceipt(firebase: FirebaseClient, request: RedemptionRequest): Promise<void> {
  const result = await callFunction(firebase, 'redeemReceipt', request, redemptionResultSchema);
  const retryAt = result.pricePointLockedUntil;
  if (retryAt === null) return;
  const refusal: AccountRefusal = { reason: 'pricePointLocked', retryAt };
  throw new FunctionsError('failed-precondition', 'The tier changed, pricePoint did not', refusal);
}

/** The purchase's price point must not undo a change that the user has made since. */
function buildEarlierPurchaseRequest(
  user: User,
  { receipt, pricePoint }: PurchasedEntitlement,
): RedemptionRequest {
  return { receipt, pricePoint: user.pricePoint === null ? pricePoint : null };
}

/** False after the expiry, when the server must select among the user's other entitlements. */
function isEntitlementInEffect({ tier, expiresAt }: PurchasedEntitlement, user: User): boolean {
  return tier === user.tier && expiresAt === user.entitlementExpiresAt && expiresAt > Date.now();
}

/** Sends the server a renewal, a change made in the app store or an interrupted purchase. */
export async function syncEntitlement({ firebase, billing }: Services, user: User): Promise<void> {
  const entitlement = await billing.currentEntitlement();
  if (entitlement === null || isEntitlementInEffect(entitlement, user)) return;
  try {
    await redeemReceipt(firebase, {
      ...buildEarlierPurchaseRequest(user, entitlement),
      isSync: true,
    });
  } catch (error) {
    // A receipt that the vendor no longer accepts has nothing to synchronize.
    if (getAccountRefusal(error)?.reason !== 'invalidReceipt') throw error;
  }
}

/** Resolves to false when the user cancels. */
export async function purchasePlan(
  services: Services,
  user: User,
  { tier, pricePoint }: PlanChoice,
): Promise<boolean> {
  // Fails before any charge when the device's subscription belongs to another account.
  await syncEntitlement(services, user);
  const entitlement = await services.billing.purchase(tier, pricePoint);
  if (entitlement === null) return false;
  const { receipt } = entitlement;
  await redeemReceipt(services.firebase, { receipt, pricePoint: pricePoint ?? null });
  return true;
}

/** Resolves to false when the app store has no active subscription. */
export async function restorePlan({ firebase, billing }: Services, user: User): Promise<boolean> {
  const entitlement = await billing.restore();
  if (entitlement === null) return false;
  await redeemReceipt(firebase, buildEarlierPurchaseRequest(user, entitlement));
  return entitlement.expiresAt > Date.now();
}

export async function changePricePoint(
  firebase: FirebaseClient,
  pricePoint: number,
): Promise<void> {
  await callFunction(firebase, 'changePricePoint', { pricePoint }, z.null());
}
