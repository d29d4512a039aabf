import type { RedemptionRequest, RedemptionResult } from '@prizetally/domain/entitlement';
import { createHash } from 'node:crypto';
import { writeEntitlement } from './entitlements';
import type { ReceiptVerifier } from './receiptVerifier';
import { createRefusalError } from './refusalError';

/** A locked price point does not fail the call, because the user has already paid for the tier. */
export async function redeemReceipt(
  receiptVerifier: ReceiptVerifier,
  userId: string,
  { receipt, pricePoint, isSync }: RedemptionRequest,
): Promise<RedemptionResult> {
  const purchase = await receiptVerifier.verifyReceipt(receipt);
  if (!purchase) {
    throw createRefusalError({ reason: 'invalidReceipt' }, 'The billing vendor rejected receipt');
  }
  // A vendor's id can be too long for a document id, or hold a slash.
  const entitlementId = createHash('sha256').update(purchase.subscriptionId).digest('hex');
  return writeEntitlement({ ...purchase, entitlementId, userId, pricePoint, isSync });
}
