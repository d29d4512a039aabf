import { generateSampleSite } from '../../../dev/sample-site/generateSampleSite';
import { answerQuestion } from '../../../functions/src/ask/answerQuestion';
import { restrictRecords } from '../../../functions/src/ask/records/restrictRecords';
import { loadSourceDirectory } from '../../../functions/src/import/loadSourceDirectory';
import { withTemporaryDirectory } from '../withTemporaryDirectory';

const AS_OF_DATE = '2027-01-01';
/** A Saturday. */
const TODAY = '2027-01-02';

const FAVORITE_GAME_IDS = ['3013', '3302', '3045', '3104'];

/** $130 spent and $73 won. */
const TICKETS = [
  ['3045', '2026-11-14', 50, 'loss', 0],
  ['3015', '2026-12-03', 5, 'win', 25],
  ['3015', '2026-12-10', 5, 'loss', 0],
  ['3035', '2026-12-17', 20, 'loss', 0],
  ['3015', '2026-12-20', 5, 'win', 10],
  ['3006', '2026-12-28', 2, 'win', 8],
  ['3024', '2026-12-31', 10, 'win', 30],
  ['3036', '2027-01-01', 20, 'loss', 0],
  ['3012', '2027-01-01', 3, 'loss', 0],
  ['3027', '2027-01-02', 10, 'pending', 0],
].map(([gameId, purchasedAt, cost, result, prizeAmount]) => ({
  gameId,
  purchasedAt,
  cost,
  result,
  prizeAmount,
}));

export function loadSampleRecords() {
  return withTemporaryDirectory(async (outputDirectory) => {
    await generateSampleSite({ outputDirectory, asOfDate: AS_OF_DATE });
    return loadSourceDirectory(outputDirectory, { now: Date.parse(`${TODAY}T18:00Z`) });
  });
}

/** " >> " separates the questions of one chat; the last one is the request's question. */
export function buildAskRequest(chat, overrides = {}) {
  const previousQuestions = chat.split(' >> ');
  const question = previousQuestions.pop();
  return {
    question,
    previousQuestions,
    today: TODAY,
    favoriteGameIds: FAVORITE_GAME_IDS,
    tickets: TICKETS,
    ...overrides,
  };
}

export function answerChat(
  indexedRecords,
  chat,
  { tier = 'platinum', pricePoint = null, ...overrides } = {},
) {
  const records = restrictRecords(indexedRecords, { tier, pricePoint });
  return answerQuestion(buildAskRequest(chat, overrides), records);
}
