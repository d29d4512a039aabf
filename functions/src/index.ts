import { unavailablePushSender } from './adapters/unavailablePushSender';
import { unavailableReceiptVerifier } from './adapters/unavailableReceiptVerifier';
import { createFunctions } from './createFunctions';

export = createFunctions({
  receiptVerifier: unavailableReceiptVerifier,
  pushSender: unavailablePushSender,
});
