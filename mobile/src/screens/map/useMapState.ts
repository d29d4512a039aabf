import { useMemo, useState } from 'react';
import { z } from 'zod';
import { usePreference } from '../../hooks/usePreference';
import type { TabParamList } from '../../navigation/routes';
import type { Pin } from './claimClusters';
import type { ClaimFilter } from './mapClaims';
import { TEXAS_REGION } from './texas';
import { useLocateUser, type UserLocator } from './useLocateUser';
import { useMapCamera, type MapCamera } from './useMapCamera';

const MIN_AMOUNT_PREFERENCE = { name: 'mapMinAmount', schema: z.number(), defaultValue: 0 };

/** What covers the map: the search, the expanded list or the stores of a pin. */
type MapOverlay = { type: 'search' } | { type: 'list' } | Pin;

export interface MapState {
  camera: MapCamera;
  locator: UserLocator;
  filter: ClaimFilter;
  isFilterLoaded: boolean;
  setMinAmount: (minAmount: number) => void;
  setGameId: (gameId: string | null) => void;
  overlay: MapOverlay | null;
  setOverlay: (overlay: MapOverlay | null) => void;
}

/** Each navigation with a gameId in `params` uncovers the map and shows that game in all of Texas. */
export function useMapState(params: TabParamList['Map']): MapState {
  const locator = useLocateUser();
  const camera = useMapCamera(locator.userPosition);
  const {
    value: minAmount,
    setValue: setMinAmount,
    isLoaded,
  } = usePreference(MIN_AMOUNT_PREFERENCE);
  const [gameId, setGameId] = useState<string | null>(null);
  const [overlay, setOverlay] = useState<MapOverlay | null>(null);
  const [appliedParams, setAppliedParams] = useState<TabParamList['Map']>();
  const filter = useMemo(() => ({ minAmount, gameId }), [minAmount, gameId]);

  if (params?.gameId !== undefined && params !== appliedParams) {
    setAppliedParams(params);
    setGameId(params.gameId);
    setOverlay(null);
    camera.showRegion(TEXAS_REGION);
  }

  return {
    camera,
    locator,
    filter,
    isFilterLoaded: isLoaded,
    setMinAmount,
    setGameId,
    overlay,
    setOverlay,
  };
}
