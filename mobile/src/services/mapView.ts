import type { Position } from '@prizetally/domain/store';
import type { ReactElement } from 'react';

/** A center, and the spans from edge to edge in degrees. */
export interface Region extends Position {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  /** Must change when `content` does, because a native map draws each marker only once. */
  id: string;
  position: Position;
  accessibilityLabel: string;
  /** Has a fixed size, and is centered on `position`. */
  content: ReactElement;
  /** A marker without onPress lies below the others. */
  onPress?: () => void;
}

export interface MapViewProps {
  /** The region to show whenever the map is created. */
  initialRegion: Region;
  /** The map moves to this region whenever it is a new object. */
  targetRegion: Region;
  markers: readonly MapMarker[];
  isScreenFocused: boolean;
  /** Reports the visible region when the map stops moving. */
  onRegionChange: (region: Region) => void;
}
