import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { ErrorCard } from '../../components/ErrorCard';
import { GameDataGate } from '../../components/GameDataGate';
import { HeaderButton } from '../../components/IconButton';
import { LoadingCards } from '../../components/LoadingCards';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { useClaimData } from '../../hooks/useClaimData';
import type { TabScreenProps } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { useMapState } from './useMapState';
import { WinningStores } from './WinningStores';

export function MapScreen({ route }: TabScreenProps<'Map'>): ReactElement {
  const { claimData, hasRefreshFailed, refreshClaims } = useClaimData();
  const state = useMapState(route.params);
  const isSearching = state.overlay?.type === 'search';

  function renderContent(): ReactElement {
    if (claimData && state.isFilterLoaded) {
      return (
        <WinningStores claimData={claimData} hasRefreshFailed={hasRefreshFailed} state={state} />
      );
    }
    if (hasRefreshFailed) {
      return (
        <ScrollPage>
          <ErrorCard title={translate('map.failed')} onRetry={refreshClaims} />
        </ScrollPage>
      );
    }
    return (
      <>
        <Box height={state.camera.viewport.height} backgroundColor="mapBackground" />
        <ScrollPage>
          <LoadingCards cardCount={3} />
        </ScrollPage>
      </>
    );
  }

  return (
    <Screen
      title={translate('map.title')}
      subtitle={translate(isSearching ? 'map.search.subtitle' : 'map.subtitle')}
      actions={
        claimData && (
          <HeaderButton
            icon={isSearching ? 'close' : 'magnify'}
            label={translate(isSearching ? 'map.search.close' : 'map.search.open')}
            onPress={() => state.setOverlay(isSearching ? null : { type: 'search' })}
          />
        )
      }
    >
      <GameDataGate feature="map">{renderContent()}</GameDataGate>
    </Screen>
  );
}
