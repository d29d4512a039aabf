import {
  askQuotaSchema,
  askResponseSchema,
  type AskCall,
  type AskQuota,
  type AskTurn,
} from '@prizetally/domain/ask';
import { collection, doc } from 'firebase/firestore';
import type { FirebaseClient } from '../../firebase';
import { callFunction } from './server';

/** Below callFunction's timeout, so that a question that the server counts has time to return. */
const SERVER_TIMEOUT_MILLISECONDS = 25_000;

export interface ReceivedQuota extends AskQuota {
  /** The server's clock minus the device's, in milliseconds. Latency can only make it too low. */
  clockOffset: number;
}

function addClockOffset(quota: AskQuota): ReceivedQuota {
  return { ...quota, clockOffset: quota.serverTime - Date.now() };
}

export function createAskId({ firestore }: FirebaseClient): string {
  return doc(collection(firestore, 'askMessages')).id;
}

export async function fetchAskQuota(firebase: FirebaseClient): Promise<ReceivedQuota> {
  return addClockOffset(await callFunction(firebase, 'getAskQuota', null, askQuotaSchema));
}

export async function sendQuestion(
  firebase: FirebaseClient,
  call: AskCall,
  clockOffset: number,
): Promise<{ turn: AskTurn; quota: ReceivedQuota }> {
  const deadline = Date.now() + clockOffset + SERVER_TIMEOUT_MILLISECONDS;
  const response = await callFunction(firebase, 'ask', { ...call, deadline }, askResponseSchema);
  const { question, quota, ...answer } = response;
  return { turn: { question, answer }, quota: addClockOffset(quota) };
}
