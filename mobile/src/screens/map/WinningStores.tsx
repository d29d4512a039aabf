import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import type { ImportedClaimData } from '../../data/claimData';
import { useBackButton } from '../../hooks/useBackButton';
import { useStackNavigation } from '../../navigation/routes';
import { listPinStores, type Pin } from './claimClusters';
import { ClaimMap } from './ClaimMap';
import { ClaimPanel } from './ClaimPanel';
import { buildMapClaims, filterClaims } from './mapClaims';
import { MapFilterBar } from './MapFilterBar';
import { PinStoresModal } from './PinStoresModal';
import { enclosePositions } from './regions';
import type { AreaEntry } from './searchIndex';
import { createStoreSearch } from './storeSearch';
import { StoreSearchPanel } from './StoreSearchPanel';
import type { MapState } from './useMapState';

interface WinningStoresProps {
  claimData: ImportedClaimData;
  hasRefreshFailed: boolean;
  state: MapState;
}

export function WinningStores({
  claimData,
  hasRefreshFailed,
  state,
}: WinningStoresProps): ReactElement {
  const navigation = useStackNavigation();
  const isScreenFocused = useIsFocused();
  const { camera, locator, filter, overlay, setOverlay } = state;
  const recentClaims = useMemo(() => buildMapClaims(claimData, claimData.asOfDate), [claimData]);
  const claims = useMemo(() => filterClaims(recentClaims, filter), [recentClaims, filter]);
  const searchStores = useMemo(() => createStoreSearch(claimData.stores), [claimData]);
  const closeOverlay = useCallback(() => setOverlay(null), [setOverlay]);
  useBackButton(overlay && closeOverlay);

  function openPin(pin: Pin): void {
    const [store, ...otherStores] = listPinStores(pin);
    if (store && otherStores.length === 0)
      navigation.navigate('StoreDetail', { storeId: store.id });
    else setOverlay(pin);
  }

  function showArea(area: AreaEntry): void {
    camera.showRegion(enclosePositions(area.positions));
    closeOverlay();
  }

  return (
    <>
      <Box flex={1} backgroundColor="mapBackground" aria-hidden={overlay?.type === 'search'}>
        <MapFilterBar
          filter={filter}
          onSelectAmount={state.setMinAmount}
          onSelectGame={state.setGameId}
        />
        <Box flex={1}>
          <Box aria-hidden={overlay?.type === 'list'}>
            <ClaimMap claims={claims} camera={camera} locator={locator} onPressPin={openPin} />
          </Box>
          <ClaimPanel
            claims={claims}
            asOfDate={claimData.asOfDate}
            hasRefreshFailed={hasRefreshFailed}
            state={state}
          />
        </Box>
      </Box>
      {overlay?.type === 'search' && (
        <StoreSearchPanel
          searchStores={searchStores}
          userPosition={locator.userPosition}
          onSelectArea={showArea}
        />
      )}
      {/* A modal would also cover Store Detail. It reopens when the user comes back. */}
      {overlay?.type === 'pin' && isScreenFocused && (
        <PinStoresModal pin={overlay} onClose={closeOverlay} />
      )}
    </>
  );
}
