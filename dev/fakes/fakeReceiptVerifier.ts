import type { ReceiptVerifier } from '@prizetally/functions/src/accounts/receiptVerifier';

export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};
