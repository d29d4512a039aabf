import { sumRemainingValue } from '@prizetally/domain/figures';
import type { GameDailySeries } from '@prizetally/domain/gameDaily';
import type { GameState } from './gameState';

/** Adds the day to the series of each game that the report updated, or replaces that day. */
export function appendGameDailies(
  dailySeries: readonly GameDailySeries[],
  { asOfDate, games }: GameState,
): GameDailySeries[] {
  const seriesByGameId = new Map(dailySeries.map((series) => [series.gameId, series]));
  for (const game of games) {
    if (game.asOfDate !== asOfDate) continue;
    const days = seriesByGameId.get(game.id)?.days ?? [];
    const earlierDays = days.at(-1)?.date === asOfDate ? days.slice(0, -1) : days;
    const day = {
      date: asOfDate,
      topPrizesRemaining: game.topPrizesRemaining,
      totalRemainingValue: sumRemainingValue(game),
    };
    seriesByGameId.set(game.id, {
      gameId: game.id,
      price: game.price,
      days: [...earlierDays, day],
    });
  }
  return [...seriesByGameId.values()];
}
