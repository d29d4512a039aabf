import type { Claim } from '@prizetally/domain/claim';
import type { Game } from '@prizetally/domain/game';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { fetchGameClaims, GAME_CLAIMS_PAGE_SIZE } from '../data/gameClaims';
import { useGameData } from './useGameData';
import { useServices } from './useServices';

export function useGameClaims(game: Game): UseInfiniteQueryResult<Claim[]> {
  const { firebase } = useServices();
  const { importQueryKey } = useGameData();

  return useInfiniteQuery({
    queryKey: [...importQueryKey, 'gameClaims', game.id],
    queryFn: ({ pageParam }: { pageParam: Claim | null }) =>
      fetchGameClaims(firebase, game, pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage[GAME_CLAIMS_PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
  });
}
