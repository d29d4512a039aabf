import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions';
import { createAccountFunctions } from './accounts/accountFunctions';
import type { ReceiptVerifier } from './accounts/receiptVerifier';
import { createAlertFunctions } from './alerts/alertFunctions';
import type { PushSender } from './alerts/pushSender';
import { createAskFunctions } from './ask/askFunctions';
import { createImportFunctions } from './import/importFunctions';

export interface ServerServices {
  receiptVerifier: ReceiptVerifier;
  pushSender: PushSender;
}

/** Returns every Cloud Function, keyed by the name under which it is deployed. */
export function createFunctions(services: ServerServices): Record<string, unknown> {
  initializeApp();
  // Loading the bundle takes about 175 MB, which leaves too little of the default 256 MiB.
  setGlobalOptions({ memory: '512MiB' });
  return {
    ...createImportFunctions(),
    ...createAskFunctions(),
    ...createAccountFunctions(services.receiptVerifier),
    ...createAlertFunctions(services.pushSender),
  };
}
