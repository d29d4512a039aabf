import { hasFeature } from '@prizetally/domain/access';
import { HELPLINE_NUMBER } from '@prizetally/domain/helpline';
import type { AskAnswer } from './askAnswer';
import { MAX_PREVIOUS_QUESTION_COUNT, type AskQuestion, type AskRequest } from './askRequest';
import { executeQuery } from './execute/executeQuery';
import { assembleAnswer, markBold } from './format/draft';
import { formatAnswer } from './format/formatAnswer';
import { formatLock } from './format/formatProblem';
import { formatRefusal } from './format/formatRefusal';
import type { Turn } from './parse/discourse/conversation';
import { parseFixedAnswer } from './parse/parseFixedAnswer';
import { parseQuestion } from './parse/parseQuestion';
import { TOPIC_TAGS } from './parse/terms/tagGroups';
import { hasTag } from './parse/terms/term';
import { verifyFigure } from './parse/verifyFigure';
import { getDataQuery, type DataQuery } from './query';
import type { RestrictedRecords } from './records/restrictRecords';
import { isPickRequest } from './safety/isPickRequest';
import { showsHarm } from './safety/showsHarm';

const HELPLINE_TEXT = `You are not alone, and help is there for players and for the people close to them. Call or text the problem gambling helpline at ${markBold(HELPLINE_NUMBER)}, any time of day or night.`;

interface AnsweredTurn extends Turn {
  answer: AskAnswer;
}

/** Returns the helpline's answer when `question` shows gambling harm. Needs no records. */
export function findHelplineAnswer(question: string): AskAnswer | null {
  return showsHarm(question) ? assembleAnswer({ outcome: 'helpline', lead: HELPLINE_TEXT }) : null;
}

function answerTurn(
  request: AskRequest,
  previousTurn: Turn | null,
  records: RestrictedRecords,
): AnsweredTurn {
  const { question, today, gameId, favoriteGameIds, tickets } = request;
  const parsedQuestion = parseQuestion(question, {
    names: records.names,
    calendar: { today, asOfDate: records.asOfDate },
    conversation: { previousTurn, gameId: records.names.catalogGamesById.get(gameId ?? '')?.id },
  });
  const { terms, ownTerms, isElliptical } = parsedQuestion;
  const recordQuery = verifyFigure(parsedQuestion);
  const fixedQuery = parseFixedAnswer(parsedQuestion);
  // After "which $5 ticket should I get?", "what about $20?" asks for a pick too.
  const repeatsPickRequest =
    previousTurn?.isRefused && isElliptical && !hasTag(ownTerms, ...TOPIC_TAGS);
  const isRefused = repeatsPickRequest || isPickRequest(parsedQuestion);
  const query = fixedQuery && !isRefused ? fixedQuery : recordQuery;
  const context = { records, favoriteGameIds, tickets };
  const answer = isRefused
    ? assembleAnswer(formatRefusal(query, fixedQuery, context))
    : formatAnswer(executeQuery(query, context), records);
  return { terms, query, citedGameIds: answer.citedGameIds, isRefused, previousTurn, answer };
}

/** Answers the earlier questions again, and returns the last turn that was about records. */
function replayConversation(request: AskRequest, records: RestrictedRecords): Turn | null {
  return request.previousQuestions
    .slice(-MAX_PREVIOUS_QUESTION_COUNT)
    .reduce<Turn | null>((previousTurn, question) => {
      const turn = answerTurn({ ...request, question }, previousTurn, records);
      return getDataQuery(turn.query) ? turn : previousTurn;
    }, null);
}

/** Returns the answer, and the queries that it rests on: "that one" is a result of the previous one. */
function runEngine(
  request: AskRequest,
  records: RestrictedRecords,
): { answer: AskAnswer; queries: DataQuery[] } {
  const helplineAnswer = findHelplineAnswer(request.question);
  if (helplineAnswer) return { answer: helplineAnswer, queries: [] };
  if (!hasFeature(records.access, 'ask')) {
    return { answer: assembleAnswer(formatLock({ reason: 'ask' })), queries: [] };
  }
  const previousTurn = replayConversation(request, records);
  const { answer, query } = answerTurn(request, previousTurn, records);
  const queries = previousTurn ? [previousTurn.query, query] : [query];
  return { answer, queries: queries.flatMap((turnQuery) => getDataQuery(turnQuery) ?? []) };
}

export function answerQuestion(request: AskRequest, records: RestrictedRecords): AskAnswer {
  return runEngine(request, records).answer;
}

/** Tells which of the user's collections answerQuestion needs. `answer` is final when it needs neither. */
export function findRequiredUserData(
  question: AskQuestion,
  records: RestrictedRecords,
): { needsTickets: boolean; needsFavorites: boolean; answer: AskAnswer } {
  const { answer, queries } = runEngine({ ...question, favoriteGameIds: [], tickets: [] }, records);
  return {
    needsTickets: queries.some((query) => query.subject === 'tickets'),
    needsFavorites: queries.some((query) => query.selection.isFavoritesOnly),
    answer,
  };
}
