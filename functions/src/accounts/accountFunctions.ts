import type { ReceiptVerifier } from './receiptVerifier';

export function createAccountFunctions(receiptVerifier: ReceiptVerifier): Record<string, unknown> {
  void receiptVerifier;
  return {};
}
