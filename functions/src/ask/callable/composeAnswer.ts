import {
  citedGameSchema,
  citedStoreSchema,
  type AnswerMessage,
  type AskCall,
  type CitationBlock,
} from '@prizetally/domain/ask';
import { loggedTicketSchema } from '@prizetally/domain/ticket';
import { getUserReference } from '../../accounts/userDocuments';
import type { Caller } from '../../callableRequest';
import { getTexasDate } from '../../texasTime';
import { answerQuestion, findHelplineAnswer, findRequiredUserData } from '../answerQuestion';
import type { AskAnswer } from '../askAnswer';
import type { AskUserData } from '../askRequest';
import { restrictRecords } from '../records/restrictRecords';
import { buildAnswerBlocks } from './answerBlocks';
import type { LoadedRecords } from './loadRecords';

export type AnswerContent = Omit<
  AnswerMessage,
  'id' | 'role' | 'userId' | 'requestId' | 'createdAt'
>;

async function loadUserData(
  userId: string,
  { needsTickets, needsFavorites }: ReturnType<typeof findRequiredUserData>,
): Promise<AskUserData> {
  const user = getUserReference(userId);
  const [tickets, favorites] = await Promise.all([
    needsTickets ? user.collection('tickets').get() : { docs: [] },
    needsFavorites ? user.collection('favorites').get() : { docs: [] },
  ]);
  return {
    tickets: tickets.docs.map((ticket) =>
      loggedTicketSchema.parse({ ...ticket.data(), id: ticket.id }),
    ),
    favoriteGameIds: favorites.docs.map((favorite) => favorite.id),
  };
}

function buildContent(
  answer: AskAnswer,
  citations: CitationBlock[],
  source: AnswerContent['source'],
): AnswerContent {
  const { outcome, text, citedGameIds, citedStoreIds, suggestions } = answer;
  const blocks = buildAnswerBlocks(answer, citations);
  return { outcome, text, citedGameIds, citedStoreIds, suggestions, blocks, source };
}

/** Returns null unless `question` calls for the helpline. */
export function composeHelplineAnswer(question: string): AnswerContent | null {
  const answer = findHelplineAnswer(question);
  return answer && buildContent(answer, [], null);
}

export async function composeAnswer(
  call: AskCall,
  { userId, access }: Caller,
  { indexedRecords, storesById, source }: LoadedRecords,
): Promise<AnswerContent> {
  const records = restrictRecords(indexedRecords, access);
  const question = {
    question: call.question,
    previousQuestions: call.previousQuestions,
    gameId: call.gameId ?? undefined,
    today: getTexasDate(Date.now()),
  };
  const firstRun = findRequiredUserData(question, records);
  const answer =
    firstRun.needsTickets || firstRun.needsFavorites
      ? answerQuestion({ ...question, ...(await loadUserData(userId, firstRun)) }, records)
      : firstRun.answer;
  const games = answer.citedGameIds.flatMap((id) => records.gamesById.get(id) ?? []);
  const stores = answer.citedStoreIds.flatMap((id) => storesById.get(id) ?? []);
  const citations = [
    ...games.map((game): CitationBlock => ({
      type: 'game',
      game: citedGameSchema.parse(game),
      spans: [],
    })),
    ...stores.map((store): CitationBlock => ({
      type: 'store',
      store: citedStoreSchema.parse(store),
      spans: [],
    })),
  ];
  const hasFigures = answer.outcome === 'answer' || answer.outcome === 'refusal';
  return buildContent(answer, citations, hasFigures ? source : null);
}
