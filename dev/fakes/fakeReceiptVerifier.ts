import type { ReceiptVerifier } from '@prizetally/functions/src/accounts/receiptVerifier';
import { parseFakeReceipt } from './fakeReceipt';

export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async (receipt) => parseFakeReceipt(receipt),
};
