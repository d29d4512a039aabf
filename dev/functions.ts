import { createFunctions } from '@prizetally/functions/src/createFunctions';
import { fakePushSender } from './fakes/fakePushSender';
import { fakeReceiptVerifier } from './fakes/fakeReceiptVerifier';

export = createFunctions({ receiptVerifier: fakeReceiptVerifier, pushSender: fakePushSender });
