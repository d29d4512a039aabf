import { randomUUID } from 'node:crypto';
import { resolveAccess } from '@prizetally/domain/access';
import {
  askCallSchema,
  type AskQuota,
  type AskResponse,
  type AskTurn,
} from '@prizetally/domain/ask';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { parseRequestData, requireUserId } from '../../callableRequest';
import { composeAnswer, composeHelplineAnswer, type AnswerContent } from './composeAnswer';
import { calculateQuota, countQuestion, retryOnCounterConflict } from './quota';
import { getRecords } from './recordCache';
import { readTurnState, writeMessages, type TurnRequest, type TurnState } from './turnDocuments';

/** Below the platform's timeout of 60 seconds, which fails the call but leaves the code running. */
const MAX_DURATION_MILLISECONDS = 55_000;

function buildResponse({ question, answer }: AskTurn, quota: AskQuota): AskResponse {
  return { ...answer, question, quota };
}

async function findAnswer(
  request: TurnRequest,
  { user, importId }: TurnState,
): Promise<AnswerContent> {
  const helplineAnswer = composeHelplineAnswer(request.question);
  if (helplineAnswer) return helplineAnswer;
  if (importId === undefined) throw new HttpsError('unavailable', 'No import is published');
  const caller = { userId: request.userId, user, access: resolveAccess(user, Date.now()) };
  return composeAnswer(request, caller, await getRecords(importId));
}

/** Nothing is written until the answer exists, so a question that fails is not counted. */
async function runTurn(transaction: Transaction, request: TurnRequest): Promise<AskResponse> {
  const state = await readTurnState(transaction, request);
  const { existingTurn, counter } = state;
  if (existingTurn && existingTurn.question.text !== request.question) {
    throw new HttpsError('already-exists', `requestId ${request.requestId} has another question`);
  }
  if (existingTurn) return buildResponse(existingTurn, calculateQuota(counter, Date.now()));

  const content = await findAnswer(request, state);
  const quota = calculateQuota(counter, Date.now());
  if (quota.serverTime >= request.deadline) {
    throw new HttpsError('deadline-exceeded', `The deadline of ${request.deadline} has passed`);
  }
  const isFree = content.outcome === 'helpline';
  const nextQuota = isFree ? quota : countQuestion(transaction, counter, quota);
  return buildResponse(writeMessages(transaction, request, content, quota), nextQuota);
}

export async function handleAsk(callableRequest: CallableRequest): Promise<AskResponse> {
  const userId = requireUserId(callableRequest);
  const call = parseRequestData(callableRequest, askCallSchema);
  const request = {
    ...call,
    userId,
    requestId: call.requestId ?? randomUUID(),
    deadline: Math.min(call.deadline ?? Infinity, Date.now() + MAX_DURATION_MILLISECONDS),
  };
  return retryOnCounterConflict(() =>
    getFirestore().runTransaction((transaction) => runTurn(transaction, request)),
  );
}
