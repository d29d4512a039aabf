import type { IsoDate } from '@prizetally/domain/dates';
import { useMemo, useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import type { ButtonProps } from '../../components/Button';
import { DataBanners } from '../../components/DataBanners';
import { Text } from '../../components/Text';
import { translate } from '../../translations/translate';
import { ClaimList } from './ClaimList';
import { ClaimListHeader } from './ClaimListHeader';
import { LocationNotice } from './LocationNotice';
import { sortClaims, type ClaimSortOrder, type MapClaim } from './mapClaims';
import { TEXAS_REGION } from './texas';
import type { MapState } from './useMapState';
import { useRegionClaims } from './useRegionClaims';

interface ClaimPanelProps {
  /** The claims that match the filter, newest first. */
  claims: readonly MapClaim[];
  asOfDate: IsoDate;
  hasRefreshFailed: boolean;
  state: MapState;
}

/** Returns the action that fills an empty list. statewideCount counts the filter's claims. */
function getEmptyAction(state: MapState, statewideCount: number): ButtonProps | null {
  const { camera, filter } = state;
  if (statewideCount > 0) {
    return {
      label: translate('map.list.showTexas'),
      onPress: () => camera.showRegion(TEXAS_REGION),
    };
  }
  const label = translate('map.list.clearFilter');
  if (filter.gameId !== null) return { label, onPress: () => state.setGameId(null) };
  return filter.minAmount > 0 ? { label, onPress: () => state.setMinAmount(0) } : null;
}

/** Lists the claims of the visible region. When expanded it covers the map, which keeps its region. */
export function ClaimPanel({
  claims,
  asOfDate,
  hasRefreshFailed,
  state,
}: ClaimPanelProps): ReactElement {
  const [selectedOrder, setSelectedOrder] = useState<ClaimSortOrder>('newest');
  const { locator } = state;
  const isExpanded = state.overlay?.type === 'list';
  const { visibleRegion, viewport } = state.camera;
  const { userPosition, problem } = locator;
  const sortOrder = selectedOrder === 'nearest' && !userPosition ? 'newest' : selectedOrder;
  const sortedClaims = useMemo(
    () => sortClaims(claims, sortOrder, userPosition),
    [claims, sortOrder, userPosition],
  );
  const { claimCount, firstClaims, listKey, showMore } = useRegionClaims(
    sortedClaims,
    visibleRegion,
  );

  function selectSortOrder(order: ClaimSortOrder): void {
    setSelectedOrder(order);
    if (order === 'nearest' && !userPosition) {
      state.camera.cancelCentering();
      locator.locateUser();
    }
  }

  return (
    <Box
      position="absolute"
      top={isExpanded ? 0 : viewport.height}
      right={0}
      bottom={0}
      left={0}
      backgroundColor="cardBackground"
      borderColor="border"
      borderTopWidth={1}
    >
      <ClaimListHeader
        claimCount={claimCount}
        asOfDate={asOfDate}
        sortOrder={sortOrder}
        onSort={selectSortOrder}
        isExpanded={isExpanded}
        onToggleExpanded={() => state.setOverlay(isExpanded ? null : { type: 'list' })}
      />
      <ClaimList
        claims={firstClaims}
        onEndReached={showMore}
        asOfDate={asOfDate}
        userPosition={userPosition}
        resetKey={[listKey, problem].join()}
        emptyAction={getEmptyAction(state, claims.length)}
      >
        {problem && <LocationNotice problem={problem} onDismiss={locator.dismissProblem} />}
        <DataBanners hasFailed={hasRefreshFailed} />
        {sortOrder === 'largest' && <Text variant="caption">{translate('game.storeCaveat')}</Text>}
      </ClaimList>
    </Box>
  );
}
