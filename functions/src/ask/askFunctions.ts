import { onCall } from 'firebase-functions/https';
import { handleAsk } from './callable/handleAsk';
import { getAskQuota } from './callable/quota';

export function createAskFunctions(): Record<string, unknown> {
  return {
    // An instance holds the records of two imports while it changes from one to the next.
    ask: onCall({ memory: '1GiB' }, handleAsk),
    getAskQuota: onCall(getAskQuota),
  };
}
