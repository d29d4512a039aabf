import type { Game } from '@prizetally/domain/game';
import type { GameDaily } from '@prizetally/domain/gameDaily';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchGameDailies } from '../data/gameDailies';
import { useGameData } from './useGameData';
import { useServices } from './useServices';

export function useGameDailies(game: Game): UseQueryResult<GameDaily[]> {
  const { firebase } = useServices();
  const { importQueryKey } = useGameData();
  return useQuery({
    queryKey: [...importQueryKey, 'gameDailies', game.id],
    queryFn: () => fetchGameDailies(firebase, game),
  });
}
