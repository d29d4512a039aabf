import { randomUUID } from 'node:crypto';
import { askCallSchema, type AskCall, type AskResponse } from '@prizetally/domain/ask';
import type { CallableRequest } from 'firebase-functions/https';
import { loadCaller, parseRequestData, requireUserId } from '../../callableRequest';
import { composeAnswer, composeHelplineAnswer, type AnswerContent } from './composeAnswer';
import { getCurrentRecords } from './recordCache';
import { storeTurn } from './storeTurn';

/** Below the platform's timeout of 60 seconds, which fails the call but leaves the code running. */
const MAX_DURATION_MILLISECONDS = 55_000;

async function findAnswer(request: CallableRequest, call: AskCall): Promise<AnswerContent> {
  const helplineAnswer = composeHelplineAnswer(call.question);
  if (helplineAnswer) return helplineAnswer;
  const [caller, records] = await Promise.all([loadCaller(request), getCurrentRecords()]);
  return composeAnswer(call, caller, records);
}

/** Nothing is written until the answer exists, so a question that fails is not counted. */
export async function handleAsk(request: CallableRequest): Promise<AskResponse> {
  const userId = requireUserId(request);
  const call = parseRequestData(request, askCallSchema);
  const deadline = Math.min(call.deadline ?? Infinity, Date.now() + MAX_DURATION_MILLISECONDS);
  const { question, answer, quota } = await storeTurn({
    userId,
    requestId: call.requestId ?? randomUUID(),
    chatId: call.chatId ?? null,
    questionText: call.question,
    content: await findAnswer(request, call),
    deadline,
  });
  return { ...answer, question, quota };
}
