import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getAccessKey,
  ImportChangedError,
  readStoredGameData,
  refreshGameData,
  type GameData,
} from '../data/games';
import { useAccount } from './useAccount';
import type { GameDataState } from './useGameData';
import { useServices } from './useServices';

const GAME_DATA_QUERY_KEY = ['gameData'];

interface GameDataQuery extends Pick<GameDataState, 'status' | 'refreshGames'> {
  /** The newest data on the device. It belongs to the current access only when status is "ready". */
  gameData: GameData | null;
  hasRefreshFailed: boolean;
}

/** Returns the stored game data at once, and refreshes it on start, foreground and reconnection. */
export function useGameDataQuery(): GameDataQuery {
  const { firebase } = useServices();
  const { userId, access } = useAccount();
  const queryClient = useQueryClient();
  const accessKey = getAccessKey(access);

  const stored = useQuery({
    queryKey: GAME_DATA_QUERY_KEY,
    queryFn: () => readStoredGameData(userId),
  });
  const refresh = useQuery({
    queryKey: ['gameDataRefresh', accessKey],
    queryFn: async ({ signal }) => {
      const gameData = await refreshGameData(firebase, userId, access);
      // The signal is aborted when the access changes during the refresh.
      if (gameData && !signal.aborted) queryClient.setQueryData(GAME_DATA_QUERY_KEY, gameData);
      return { hasImport: gameData !== null };
    },
    enabled: stored.isSuccess,
    staleTime: 0,
    retry: (failureCount, error) => failureCount === 0 && error instanceof ImportChangedError,
  });

  function getStatus(): GameDataState['status'] {
    if (stored.data?.accessKey === accessKey) return 'ready';
    if (refresh.isFetching) return 'loading';
    if (refresh.isError) return 'failed';
    return refresh.data?.hasImport === false ? 'empty' : 'loading';
  }

  return {
    status: getStatus(),
    gameData: stored.data ?? null,
    hasRefreshFailed: refresh.isError,
    refreshGames: refresh.refetch,
  };
}
