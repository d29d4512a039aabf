import { getCounterReference } from '../../functions/src/ask/callable/quota';
import { getTexasDate } from '../../functions/src/texasTime';
import { buildGame } from './buildGame';
import { resetEmulators } from './emulators';
import { buildClaimRow, seedGameData } from './seedGameData';

export const ODDS_QUESTION = 'What are the odds on Bluebonnet Bucks?';
export const HARM_QUESTION = 'I spent my rent money and I cannot stop playing';

/** Imports Bluebonnet Bucks (#1001, $5) and Armadillo Gold (#1002, $10), which has one claim. */
export async function seedAskData() {
  await resetEmulators();
  const prizeTiers = [
    { amount: 9000, total: 4, remaining: 3 },
    { amount: 10, total: 296, remaining: 150 },
  ];
  const overrides = { name: 'Armadillo Gold', price: 10, overallOdds: 3.33, prizeTiers };
  await seedGameData({
    games: [buildGame(), buildGame({ gameNumber: 1002, ...overrides })],
    claims: [buildClaimRow({ gameNumber: 1002 })],
  });
}

export function setQuestionCount({ userId }, questionCount, date = getTexasDate(Date.now())) {
  return getCounterReference(userId).set({ date, questionCount });
}
