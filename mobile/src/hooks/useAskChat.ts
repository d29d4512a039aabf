import type { AskQuota } from '@prizetally/domain/ask';
import { listPreviousQuestions, selectChatTurns } from '@prizetally/domain/askChat';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createAskId, sendQuestion } from '../data/askCalls';
import { getFirebaseErrorCode } from '../data/server';
import { useAskHistory, type AskHistory } from './useAskHistory';
import { useAskQuota } from './useAskQuota';
import { useIsOnline } from './useIsOnline';
import { usePlayerData } from './usePlayerData';
import { useServices } from './useServices';
import { useToday } from './useToday';

export interface UnansweredQuestion {
  text: string;
  status: 'pending' | 'timedOut' | 'failed';
}

export interface Chat {
  history: AskHistory;
  /** Null until today's quota is known. */
  quota: AskQuota | null;
  /** Whether the next question can refer to the newest turn. */
  hasContext: boolean;
  unansweredQuestion: UnansweredQuestion | null;
  /** Whether the newest turn's question was sent while ticket or favorite changes were pending. */
  isLastTurnUnsynced: boolean;
  isLimitReached: boolean;
  canAsk: boolean;
  askQuestion: (question: string) => void;
}

function getQuestionStatus(error: Error | null): UnansweredQuestion['status'] {
  if (!error) return 'pending';
  return getFirebaseErrorCode(error) === 'functions/deadline-exceeded' ? 'timedOut' : 'failed';
}

export function useAskChat(gameId: string | undefined): Chat {
  const { firebase } = useServices();
  const { store } = usePlayerData();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const today = useToday();
  const history = useAskHistory();
  const { quota, fetchQuota, refreshQuota, setQuota } = useAskQuota();
  const [unsyncedRequestId, setUnsyncedRequestId] = useState<string | null>(null);
  const [screenId] = useState(() => createAskId(firebase));
  // Each visit from Game Detail is a new chat, so that no earlier topic overrides its game.
  const chatId = gameId === undefined ? null : screenId;
  const mutationKey = ['ask', screenId];

  const { mutate, variables, error, isPending, isSuccess } = useMutation({
    mutationKey,
    async mutationFn(request: { question: string; requestId: string }) {
      // The server answers from its own copy of the tickets and favorites.
      const { hasPendingChanges } = await store.flushQueue();
      if (hasPendingChanges) setUnsyncedRequestId(request.requestId);
      const { date, clockOffset } = quota ?? (await fetchQuota());
      const chatTurns = selectChatTurns(history.turns, { chatId, date });
      const previousQuestions = listPreviousQuestions(chatTurns);
      return sendQuestion(firebase, { ...request, gameId, chatId, previousQuestions }, clockOffset);
    },
    async onSuccess(response) {
      await Promise.all([setQuota(response.quota), history.addTurn(response.turn)]);
      AccessibilityInfo.announceForAccessibility(response.turn.answer.text);
    },
    onError() {
      // Only the response may have been lost, or another device may have used up the quota.
      void refreshQuota();
      void history.query.refetch();
    },
  });
  const isAnswered =
    isSuccess || history.turns.some(({ answer }) => answer.requestId === variables?.requestId);
  const openRequest = isAnswered ? undefined : variables;
  const isLimitReached = quota?.remainingCount === 0;

  function askQuestion(question: string): void {
    // The second tap of a double tap can arrive before the next render.
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    const isRetry = openRequest?.question === question;
    mutate(isRetry ? openRequest : { question, requestId: createAskId(firebase) });
  }

  return {
    history,
    quota,
    hasContext: selectChatTurns(history.turns, { chatId, date: quota?.date ?? today }).length > 0,
    unansweredQuestion: openRequest
      ? { text: openRequest.question, status: getQuestionStatus(error) }
      : null,
    isLastTurnUnsynced: history.turns[0]?.answer.requestId === unsyncedRequestId,
    isLimitReached,
    canAsk: isOnline && !isLimitReached && !isPending,
    askQuestion,
  };
}
