import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Marker, type Provider } from 'react-native-maps';
import type { MapMarker, MapViewProps } from '../services/mapView';
import { useNativeMarkers } from './useNativeMarkers';

const ANIMATION_MILLISECONDS = 300;
/** While tracksViewChanges is on, the map redraws the marker's bitmap continuously. */
const MARKER_DRAW_MILLISECONDS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsDrawn(true), MARKER_DRAW_MILLISECONDS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Marker
      coordinate={marker.position}
      anchor={CENTER_ANCHOR}
      zIndex={marker.onPress ? 1 : 0}
      tracksViewChanges={!isDrawn}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
    >
      {/* Android sizes the bitmap by the first native child, which flattening would remove. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

function NativeMap({
  provider,
  initialRegion,
  targetRegion,
  markers,
  onRegionChange,
}: MapViewProps & { provider: Provider }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [regionsAtMount] = useState({ initialRegion, targetRegion });
  const nativeMarkers = useNativeMarkers(markers);

  useEffect(() => {
    // The map ignores a command that arrives before it is ready.
    if (isReady && targetRegion !== regionsAtMount.targetRegion) {
      mapRef.current?.animateToRegion(targetRegion, ANIMATION_MILLISECONDS);
    }
  }, [isReady, targetRegion, regionsAtMount]);

  return (
    <MapView
      ref={mapRef}
      testID="map-view"
      provider={provider}
      style={StyleSheet.absoluteFill}
      initialRegion={regionsAtMount.initialRegion}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange(region)}
      // A rotated or tilted map would show an area that no Region describes.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      // Android's toolbar would give directions to the ZIP code's centroid.
      toolbarEnabled={false}
    >
      {nativeMarkers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

export function createNativeMapView(provider: Provider): ComponentType<MapViewProps> {
  return function NativeMapView(props) {
    const colorScheme = useColorScheme();
    // Android detaches the map of a hidden screen, and a detached map cannot remove markers.
    if (Platform.OS === 'android' && !props.isScreenFocused) return null;
    // The tiles on Android and every marker's bitmap take their colors only when they are created.
    return <NativeMap key={colorScheme} provider={provider} {...props} />;
  };
}
