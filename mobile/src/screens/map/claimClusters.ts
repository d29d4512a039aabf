import type { Position, Store } from '@prizetally/domain/store';
import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';
import type { Region } from '../../services/mapView';
import { groupByPosition } from './groupByPosition';
import type { MapClaim } from './mapClaims';
import {
  enclosePositions,
  fitRegion,
  getRegionBounds,
  getZoom,
  scaleRegion,
  WORLD_SIZE,
  type Viewport,
} from './regions';

/** With the marker of the user's position, at most 80 are mounted. */
const MAX_POINT_COUNT = 79;
const CLUSTER_RADIUS = 40;
/** Without a JIT, the index builds faster with small tree nodes than with the default of 64. */
const TREE_NODE_SIZE = 8;
/** About 300 feet: narrow enough to lie beyond the last zoom that has clusters. */
const MIN_EXPANSION_DELTA = 0.001;
/** Includes the markers that the map's edge cuts. */
const MARKER_MARGIN_SCALE = 1.1;

/** The claims at one position. */
export type Pin = { type: 'pin'; position: Position; claimCount: number; claims: MapClaim[] };
/** The claims at several positions that are too close to draw apart. */
export type Cluster = {
  type: 'cluster';
  position: Position;
  claimCount: number;
  clusterId: number;
};
export type MapPoint = Pin | Cluster;

type ClusterTotals = { claimCount: number };
export type ClusterIndex = Supercluster<Pin, ClusterTotals>;

/** Indexes one point per position, so that the index does not grow with the count of claims. */
export function buildClusterIndex(claims: readonly MapClaim[]): ClusterIndex {
  const features = groupByPosition(claims).map(({ position, items }): PointFeature<Pin> => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [position.longitude, position.latitude] },
    properties: { type: 'pin', position, claimCount: items.length, claims: items },
  }));
  return new Supercluster<Pin, ClusterTotals>({
    extent: WORLD_SIZE,
    radius: CLUSTER_RADIUS,
    nodeSize: TREE_NODE_SIZE,
    map: ({ claimCount }) => ({ claimCount }),
    reduce: (totals, { claimCount }) => {
      totals.claimCount += claimCount;
    },
  }).load(features);
}

function toMapPoint({
  properties,
  geometry,
}: ClusterFeature<ClusterTotals> | PointFeature<Pin>): MapPoint {
  if (!('cluster' in properties)) return properties;
  const [longitude = 0, latitude = 0] = geometry.coordinates;
  const { claimCount, cluster_id: clusterId } = properties;
  return { type: 'cluster', position: { latitude, longitude }, claimCount, clusterId };
}

/** Uses the clusters of a lower zoom where those of the region's zoom would be too many. */
export function findMapPoints(index: ClusterIndex, region: Region, viewport: Viewport): MapPoint[] {
  const { west, south, east, north } = getRegionBounds(scaleRegion(region, MARKER_MARGIN_SCALE));
  function findPointsAtZoom(zoom: number): MapPoint[] {
    const features = index.getClusters([west, south, east, north], zoom);
    return features.length > MAX_POINT_COUNT
      ? findPointsAtZoom(zoom - 1)
      : features.map(toMapPoint);
  }
  return findPointsAtZoom(getZoom(region, viewport));
}

/** Returns the region around the cluster's positions, at least one zoom above currentRegion. */
export function getExpansionRegion(
  index: ClusterIndex,
  { clusterId }: Cluster,
  currentRegion: Region,
  viewport: Viewport,
): Region {
  const positions = index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.position);
  const region = fitRegion(enclosePositions(positions, MIN_EXPANSION_DELTA), viewport);
  return scaleRegion(region, Math.min(1, currentRegion.longitudeDelta / 2 / region.longitudeDelta));
}

/** Returns the pin's stores, the one with the newest claim first. */
export function listPinStores({ claims }: Pin): Store[] {
  return [...new Set(claims.map((claim) => claim.store))];
}
