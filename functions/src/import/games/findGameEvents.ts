import { isGameOnSale, type Game } from '@prizetally/domain/game';
import { indexById } from '@prizetally/domain/indexById';
import { calculateDailyScores } from '../../scores/calculateDailyScores';
import type { EventGame, GameEvent } from '../importEvents';
import { countNewTopPrizeClaims, type GameState } from './gameState';

function toEventGame(game: Game): EventGame {
  const { id, gameNumber, name, price, topPrizeAmount, topPrizesTotal, topPrizesRemaining } = game;
  return { id, gameNumber, name, price, topPrizeAmount, topPrizesTotal, topPrizesRemaining };
}

/** Returns the changes to the games that are on sale in `next`. */
export function findGameEvents(previous: GameState, next: GameState): GameEvent[] {
  const previousGamesById = indexById(previous.games);
  const previousScores = calculateDailyScores(previous).scoresByGameId;
  const scores = calculateDailyScores(next).scoresByGameId;
  const events: GameEvent[] = [];

  for (const nextGame of next.games.filter(isGameOnSale)) {
    const game = toEventGame(nextGame);
    const previousGame = previousGamesById.get(game.id);
    if (!previousGame) events.push({ type: 'newGame', game });

    const claimedCount = countNewTopPrizeClaims(previousGame, nextGame, previous.asOfDate);
    if (claimedCount > 0) events.push({ type: 'topPrizeClaimed', game, claimedCount });
    if (previousGame && previousGame.topPrizesRemaining > 0 && game.topPrizesRemaining === 0) {
      events.push({ type: 'lastTopPrize', game });
    }

    const previousScore = previousScores[game.id]?.total ?? null;
    const score = scores[game.id]?.total;
    if (score !== undefined && (previousScore === null || score > previousScore)) {
      events.push({ type: 'scoreIncreased', game, previousScore, score });
    }
  }
  return events;
}
