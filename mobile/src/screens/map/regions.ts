import type { Position } from '@prizetally/domain/store';
import { getBounds } from 'geolib';
import type { Region } from '../../services/mapView';

/** The width in points of the whole world at zoom 0. */
export const WORLD_SIZE = 256;
/** About 10 miles: a few ZIP codes of a city. */
const NEIGHBORHOOD_DELTA = 0.15;
/** Keeps the markers of the outermost positions clear of the map's edges. */
const ENCLOSING_SCALE = 1.3;

/** The size of the map in points. */
export interface Viewport {
  width: number;
  height: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function getRegionBounds(region: Region): Bounds {
  return {
    west: region.longitude - region.longitudeDelta / 2,
    south: region.latitude - region.latitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
  };
}

export function isInBounds({ latitude, longitude }: Position, bounds: Bounds): boolean {
  return (
    latitude >= bounds.south &&
    latitude <= bounds.north &&
    longitude >= bounds.west &&
    longitude <= bounds.east
  );
}

export function getZoom(region: Region, viewport: Viewport): number {
  return Math.log2((360 * viewport.width) / (WORLD_SIZE * region.longitudeDelta));
}

export function scaleRegion(region: Region, scale: number): Region {
  return {
    ...region,
    latitudeDelta: region.latitudeDelta * scale,
    longitudeDelta: region.longitudeDelta * scale,
  };
}

/** Extends one span of `region` to the viewport's aspect ratio, as a Mercator map does. */
export function fitRegion(region: Region, { width, height }: Viewport): Region {
  const deltaRatio = (height / width) * Math.cos((region.latitude * Math.PI) / 180);
  const longitudeDelta = Math.max(region.longitudeDelta, region.latitudeDelta / deltaRatio);
  return { ...region, latitudeDelta: longitudeDelta * deltaRatio, longitudeDelta };
}

/** `positions` must not be empty. Each span is at least minDelta degrees. */
export function enclosePositions(positions: Position[], minDelta = NEIGHBORHOOD_DELTA): Region {
  const { minLat, maxLat, minLng, maxLng } = getBounds(positions);
  return {
    latitude: (minLat + maxLat) / 2,
    longitude: (minLng + maxLng) / 2,
    latitudeDelta: Math.max((maxLat - minLat) * ENCLOSING_SCALE, minDelta),
    longitudeDelta: Math.max((maxLng - minLng) * ENCLOSING_SCALE, minDelta),
  };
}
