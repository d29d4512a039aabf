import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { translate } from '../../translations/translate';
import {
  buildClusterIndex,
  findMapPoints,
  getExpansionRegion,
  type MapPoint,
  type Pin,
} from './claimClusters';
import { LocateButton } from './LocateButton';
import type { MapClaim } from './mapClaims';
import { MAX_FIXED_TEXT_SCALE } from './mapLayout';
import { buildPointMarker, buildUserMarker } from './mapMarkers';
import { enclosePositions } from './regions';
import type { UserLocator } from './useLocateUser';
import type { MapCamera } from './useMapCamera';

interface ClaimMapProps {
  claims: readonly MapClaim[];
  camera: MapCamera;
  locator: UserLocator;
  onPressPin: (pin: Pin) => void;
}

export function ClaimMap({ claims, camera, locator, onPressPin }: ClaimMapProps): ReactElement {
  const { MapView } = useServices();
  const isScreenFocused = useIsFocused();
  const { visibleRegion, viewport } = camera;
  const clusterIndex = useMemo(() => buildClusterIndex(claims), [claims]);

  function openPoint(point: MapPoint): void {
    if (point.type === 'pin') onPressPin(point);
    else camera.showRegion(getExpansionRegion(clusterIndex, point, visibleRegion, viewport));
  }

  const pointMarkers = findMapPoints(clusterIndex, visibleRegion, viewport).map((point) =>
    buildPointMarker(point, () => openPoint(point)),
  );
  const userMarkers = locator.userPosition ? [buildUserMarker(locator.userPosition)] : [];

  return (
    <Box height={viewport.height} overflow="hidden" onTouchStart={camera.cancelCentering}>
      <MapView
        initialRegion={visibleRegion}
        targetRegion={camera.targetRegion}
        markers={[...userMarkers, ...pointMarkers]}
        isScreenFocused={isScreenFocused}
        onRegionChange={camera.reportRegion}
      />
      {/* The bottom left corner stays free for Google's logo, which must not be covered. */}
      <Box
        position="absolute"
        top={0}
        right={0}
        paddingHorizontal="m"
        paddingBottom="xxs"
        backgroundColor="mapBackground"
        borderBottomLeftRadius="m"
      >
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
          {translate('map.approximatePins')}
        </Text>
      </Box>
      <Box position="absolute" right={0} bottom={0} margin="m">
        <LocateButton
          isBusy={locator.isLocating}
          onPress={() =>
            locator.locateUser((position) => camera.showRegion(enclosePositions([position])))
          }
        />
      </Box>
    </Box>
  );
}
