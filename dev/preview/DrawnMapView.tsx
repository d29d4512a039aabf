import type { Position } from '@prizetally/domain/store';
import { Box } from '@prizetally/mobile/src/components/Box';
import { CARD_SURFACE } from '@prizetally/mobile/src/components/Card';
import { IconButton } from '@prizetally/mobile/src/components/IconButton';
import { fitRegion, scaleRegion } from '@prizetally/mobile/src/screens/map/regions';
import type { MapViewProps, Region } from '@prizetally/mobile/src/services/mapView';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { TexasDrawing } from './TexasDrawing';

/** A stand-in for the native map. A button zooms out, in place of gestures. */
export function DrawnMapView({
  targetRegion,
  markers,
  onRegionChange,
}: MapViewProps): ReactElement {
  const [viewport, setViewport] = useState({ width: 1, height: 1 });
  const [zoomedOut, setZoomedOut] = useState<{ from: Region; to: Region }>();
  const region = fitRegion(
    zoomedOut?.from === targetRegion ? zoomedOut.to : targetRegion,
    viewport,
  );

  function projectPosition({ latitude, longitude }: Position): { x: number; y: number } {
    return {
      x: viewport.width * (0.5 + (longitude - region.longitude) / region.longitudeDelta),
      y: viewport.height * (0.5 - (latitude - region.latitude) / region.latitudeDelta),
    };
  }

  function zoomOut(): void {
    const widerRegion = scaleRegion(region, 2);
    setZoomedOut({ from: targetRegion, to: widerRegion });
    onRegionChange(widerRegion);
  }

  return (
    <Box
      testID="map-view"
      flex={1}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setViewport(layout)}
    >
      <TexasDrawing
        projectPosition={projectPosition}
        markerPositions={markers.map((marker) => marker.position)}
      />
      {markers.map(({ id, position, accessibilityLabel, content, onPress }) => {
        const { x, y } = projectPosition(position);
        return (
          <Box
            key={id}
            position="absolute"
            left={x}
            top={y}
            width={0}
            height={0}
            alignItems="center"
            justifyContent="center"
          >
            <Pressable
              role={onPress ? 'button' : 'img'}
              aria-label={accessibilityLabel}
              onPress={onPress}
            >
              {content}
            </Pressable>
          </Box>
        );
      })}
      <Box {...CARD_SURFACE} position="absolute" left={0} bottom={0} margin="m">
        <IconButton icon="minus" label="Zoom out" onPress={zoomOut} />
      </Box>
    </Box>
  );
}
