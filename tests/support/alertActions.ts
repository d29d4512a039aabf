import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listUserDocuments, waitForEvaluations } from './alertData';
import { buildTopPrizeGame } from './buildTopPrizeGame';
import { seedGameData } from './seedGameData';

const SECOND_GAME = { gameNumber: 1002, name: 'Cactus Cash' };

/** Imports Bluebonnet Bucks (1001) and Cactus Cash (1002) with the given top prizes remaining. */
export async function importTopPrizeCounts(asOfDate: string, firstCount: number, secondCount = 1) {
  const games = [buildTopPrizeGame(firstCount), buildTopPrizeGame(secondCount, SECOND_GAME)];
  await seedGameData({ games, asOfDate });
  await waitForEvaluations();
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

export function waitForTokenCount(userId: string, tokenCount: number) {
  return waitFor(async () =>
    expect(await listUserDocuments(userId, 'pushTokens')).toHaveLength(tokenCount),
  );
}
