import { handleAsk } from '../../functions/src/ask/callable/handleAsk';
import { getAskQuota } from '../../functions/src/ask/callable/quota';
import { ODDS_QUESTION } from './askFixtures';
import { adminFirestore } from './emulators';

/** Runs the handler in this process, where a test can control the clock and observe reads. */
export function callAsk({ userId }, data = {}) {
  return handleAsk({ auth: { uid: userId }, data: { question: ODDS_QUESTION, ...data } });
}

export function callGetAskQuota({ userId }) {
  return getAskQuota({ auth: { uid: userId } });
}

export async function readMessages({ userId }) {
  const { docs } = await adminFirestore.collection(`users/${userId}/askMessages`).get();
  return docs.map((document) => document.data());
}

export function listSubcollections({ userId }) {
  return adminFirestore.doc(`users/${userId}`).listCollections();
}
