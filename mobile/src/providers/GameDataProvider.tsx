import { indexById } from '@prizetally/domain/indexById';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { GameDataContext, type GameDataState } from '../hooks/useGameData';
import { useGameDataQuery } from '../hooks/useGameDataQuery';
import { useHasPassed } from '../hooks/useHasPassed';
import { useImportQueryKey } from '../hooks/useImportQueryKey';
import { useIsOnline } from '../hooks/useIsOnline';

export function GameDataProvider({ children }: PropsWithChildren): ReactElement {
  const { status, gameData, hasRefreshFailed, refreshGames } = useGameDataQuery();
  const catalog = gameData?.catalog ?? null;
  const unlockedData = status === 'ready' ? gameData : null;
  const importQueryKey = useImportQueryKey(catalog?.importId);
  const isOffline = !useIsOnline() || hasRefreshFailed;
  const isStale = useHasPassed(catalog?.staleAt ?? null);

  const indexes = useMemo(
    () => ({
      catalogGamesById: indexById(catalog?.games ?? []),
      gamesById: indexById(unlockedData?.games ?? []),
      scoresByGameId: unlockedData?.scoresByGameId ?? {},
    }),
    [catalog, unlockedData],
  );
  const state = useMemo<GameDataState>(
    () => ({ status, catalog, ...indexes, importQueryKey, isOffline, isStale, refreshGames }),
    [status, catalog, indexes, importQueryKey, isOffline, isStale, refreshGames],
  );

  return <GameDataContext value={state}>{children}</GameDataContext>;
}
