import type { IsoDate } from '@prizetally/domain/dates';
import { isGameOnSale, isOpenGame, type Game } from '@prizetally/domain/game';
import { indexById } from '@prizetally/domain/indexById';
import type { DailyScores } from '@prizetally/domain/score';
import type { Snapshot, SnapshotDetail } from '@prizetally/domain/snapshot';
import {
  countNewTopPrizeClaims,
  type GameState,
  type PreviousGame,
} from '../import/games/gameState';
import { calculateDailyScores } from './calculateDailyScores';

const TOP_GAME_COUNT = 5;

/** The three documents that are keyed by one date. */
export interface DaySummary {
  scores: DailyScores;
  snapshot: Snapshot;
  snapshotDetail: SnapshotDetail;
}

function toTopPrizeCounts(game: Game): SnapshotDetail['topGames'][number] {
  const { id: gameId, topPrizeAmount, topPrizesTotal, topPrizesRemaining } = game;
  return { gameId, topPrizeAmount, topPrizesTotal, topPrizesRemaining };
}

function findTopGames(games: Game[]): SnapshotDetail['topGames'] {
  return games
    .filter((game) => isGameOnSale(game) && game.topPrizesRemaining > 0)
    .sort((first, second) => second.topPrizesRemaining - first.topPrizesRemaining)
    .slice(0, TOP_GAME_COUNT)
    .map(toTopPrizeCounts);
}

function findClaimedTopPrizes(
  games: Game[],
  previousGamesById: Map<string, PreviousGame>,
  previousDate: IsoDate,
): SnapshotDetail['claimedTopPrizes'] {
  return games
    .flatMap((game) => {
      const claimedCount = countNewTopPrizeClaims(
        previousGamesById.get(game.id),
        game,
        previousDate,
      );
      return claimedCount > 0 ? { ...toTopPrizeCounts(game), claimedCount } : [];
    })
    .sort((first, second) => second.topPrizeAmount - first.topPrizeAmount);
}

/** Promotional games are in no count. Ties keep the order of gameNumber. */
export function summarizeDay(gameState: GameState): DaySummary {
  const { asOfDate: date, previousDay } = gameState;
  const previousDate = previousDay?.asOfDate ?? null;
  const games = gameState.games.filter((game) => !game.isPromotional);
  // The baseline is compared with itself, so it launches, closes and claims nothing.
  const previousGamesById = indexById(previousDay?.games ?? games);
  const claimedTopPrizes = findClaimedTopPrizes(games, previousGamesById, previousDate ?? date);
  const topGames = findTopGames(games);
  const launchedGames = games.filter((game) => !previousGamesById.has(game.id));
  const closedGames = games.filter(
    (game) => !isOpenGame(game) && previousGamesById.get(game.id)?.status !== 'closed',
  );

  return {
    scores: calculateDailyScores(gameState),
    snapshot: {
      date,
      previousDate,
      claimsCount: claimedTopPrizes.reduce((sum, prize) => sum + prize.claimedCount, 0),
      launchedGameIds: launchedGames.map((game) => game.id),
      closedGameIds: closedGames.map((game) => game.id),
      topGameIds: topGames
        .map((game) => game.gameId)
        .sort((first, second) => Number(first) - Number(second)),
    },
    snapshotDetail: { date, previousDate, claimedTopPrizes, topGames },
  };
}
