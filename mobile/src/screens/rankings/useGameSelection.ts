import { isGameOnSale } from '@prizetally/domain/game';
import { useCallback, useState } from 'react';
import { useGameData } from '../../hooks/useGameData';

const MAX_COMPARED_GAME_COUNT = 3;

export interface GameSelection {
  gameIds: string[];
  isFull: boolean;
  toggleGame: (gameId: string) => void;
  clearSelection: () => void;
}

/** The games checked for comparison. One that leaves the rankings also leaves the selection. */
export function useGameSelection(): GameSelection {
  const { gamesById } = useGameData();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const gameIds = checkedIds
    .flatMap((id) => gamesById.get(id) ?? [])
    .filter(isGameOnSale)
    .map(({ id }) => id);

  const toggleGame = useCallback((gameId: string) => {
    setCheckedIds((ids) =>
      ids.includes(gameId) ? ids.filter((id) => id !== gameId) : [...ids, gameId],
    );
  }, []);

  return {
    gameIds,
    isFull: gameIds.length >= MAX_COMPARED_GAME_COUNT,
    toggleGame,
    clearSelection: () => setCheckedIds([]),
  };
}
