import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { MapMarker } from '../services/mapView';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Returns nextMarkers with the mounted ones first, in their mounted order. */
function appendNewMarkers(
  mountedMarkers: readonly MapMarker[],
  nextMarkers: readonly MapMarker[],
): MapMarker[] {
  const indexesById = new Map(mountedMarkers.map((marker, index) => [marker.id, index]));
  const getIndex = ({ id }: MapMarker): number => indexesById.get(id) ?? mountedMarkers.length;
  return [...nextMarkers].sort((first, second) => getIndex(first) - getIndex(second));
}

/**
 * Returns `markers` as react-native-maps can mount them. On Android it loses track of a marker,
 * which then stays on the map, when a child is inserted before it or while the app is paused.
 */
export function useNativeMarkers(markers: readonly MapMarker[]): readonly MapMarker[] {
  const isPaused = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const [state, setState] = useState({ markers, mountedMarkers: markers });
  if (markers !== state.markers && !isPaused) {
    setState({ markers, mountedMarkers: appendNewMarkers(state.mountedMarkers, markers) });
  }
  return state.mountedMarkers;
}
