import { isGameOnSale } from '@prizetally/domain/game';
import { calculateScore, type DailyScores } from '@prizetally/domain/score';
import type { GameState } from '../import/games/gameState';

export function calculateDailyScores({ asOfDate, games }: GameState): DailyScores {
  const entries = games.filter(isGameOnSale).flatMap((game) => {
    const score = calculateScore(game, asOfDate);
    return score ? [[game.id, score] as const] : [];
  });
  return { date: asOfDate, scoresByGameId: Object.fromEntries(entries) };
}
