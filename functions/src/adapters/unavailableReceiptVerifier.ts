import type { ReceiptVerifier } from '../accounts/receiptVerifier';

/** No billing vendor is configured, so no receipt is valid. */
export const unavailableReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};
