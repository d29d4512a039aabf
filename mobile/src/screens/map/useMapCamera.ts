import type { Position } from '@prizetally/domain/store';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Region } from '../../services/mapView';
import { enclosePositions, fitRegion, type Viewport } from './regions';
import { isInTexas, TEXAS_REGION } from './texas';

/** A share of the window, so that the keyboard cannot resize the map and change its region. */
const MAP_HEIGHT_RATIO = 0.41;

export interface MapCamera {
  targetRegion: Region;
  /** The map's last report, or an estimate from targetRegion, so the list needs no working map. */
  visibleRegion: Region;
  viewport: Viewport;
  showRegion: (region: Region) => void;
  reportRegion: (region: Region) => void;
  /** Keeps the map from moving to the user's position when that arrives. */
  cancelCentering: () => void;
}

/** Starts on Texas, and moves to a user in Texas unless the map has been used by then. */
export function useMapCamera(userPosition: Position | null): MapCamera {
  const { width, height } = useWindowDimensions();
  const viewport = useMemo(
    () => ({ width, height: Math.round(height * MAP_HEIGHT_RATIO) }),
    [width, height],
  );
  const [targetRegion, setTargetRegion] = useState(TEXAS_REGION);
  const [reportedRegion, setReportedRegion] = useState<Region | null>(null);
  const [hasBeenUsed, setHasBeenUsed] = useState(false);
  const estimatedRegion = useMemo(
    () => fitRegion(targetRegion, viewport),
    [targetRegion, viewport],
  );

  function showRegion(region: Region): void {
    // The copy also moves the map back to a region that it has shown before.
    setTargetRegion({ ...region });
    setReportedRegion(null);
    setHasBeenUsed(true);
  }

  if (!hasBeenUsed && userPosition && isInTexas(userPosition)) {
    showRegion(enclosePositions([userPosition]));
  }

  return {
    targetRegion,
    visibleRegion: reportedRegion ?? estimatedRegion,
    viewport,
    showRegion,
    reportRegion: setReportedRegion,
    cancelCentering: () => setHasBeenUsed(true),
  };
}
