import { PAID_TIERS } from '@prizetally/domain/access';
import type { VerifiedPurchase } from '@prizetally/functions/src/accounts/receiptVerifier';

const RECEIPT_PATTERN = /^fake-receipt:(\w+):(\d+):(.+)$/;

export function formatFakeReceipt({ tier, expiresAt, subscriptionId }: VerifiedPurchase): string {
  return `fake-receipt:${tier}:${expiresAt}:${subscriptionId}`;
}

export function parseFakeReceipt(receipt: string): VerifiedPurchase | null {
  const [, tierName, expiresAt, subscriptionId] = RECEIPT_PATTERN.exec(receipt) ?? [];
  const tier = PAID_TIERS.find((paidTier) => paidTier === tierName);
  return tier && subscriptionId ? { tier, expiresAt: Number(expiresAt), subscriptionId } : null;
}
