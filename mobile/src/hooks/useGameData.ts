import type { Catalog } from '@prizetally/domain/catalog';
import type { CatalogGame, Game } from '@prizetally/domain/game';
import type { Score } from '@prizetally/domain/score';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface GameDataState {
  /** "empty" means that the server has no import yet. */
  status: 'loading' | 'failed' | 'empty' | 'ready';
  /** Can be present before status is "ready", because it does not depend on the tier. */
  catalog: Catalog | null;
  /** Every game, locked and closed ones included. */
  catalogGamesById: ReadonlyMap<string, CatalogGame>;
  /** The games that the user's tier unlocks. */
  gamesById: ReadonlyMap<string, Game>;
  /** Empty below Platinum. */
  scoresByGameId: Readonly<Record<string, Score>>;
  /** The prefix for the query key of any imported data. It changes with the access and the import. */
  importQueryKey: readonly string[];
  /** True when the device has no connection or the last refresh failed. */
  isOffline: boolean;
  isStale: boolean;
  refreshGames: () => Promise<unknown>;
}

export const GameDataContext = createContext<GameDataState | null>(null);

export function useGameData(): GameDataState {
  return useRequiredContext(GameDataContext, 'GameDataProvider');
}
