import type { Position } from '@prizetally/domain/store';
import { isPointInPolygon } from 'geolib';
import type { Region } from '../../services/mapView';
import { isInBounds, type Bounds } from './regions';

/** The whole state, with room for the markers on its border. */
export const TEXAS_REGION: Region = {
  latitude: 31,
  longitude: -100,
  latitudeDelta: 11.8,
  longitudeDelta: 15,
};

/** The border as [longitude, latitude], simplified outward so that it contains all of Texas. */
// prettier-ignore
const TEXAS_BORDER: [number, number][] = [
  [-106.7, 32.03], [-103.1, 32.03], [-103.08, 36.53], [-99.97, 36.53], [-99.97, 34.62],
  [-99.3, 34.5], [-99.1, 34.26], [-96.8, 34.05], [-95.2, 34], [-94.01, 33.62],
  [-94.01, 32], [-93.75, 31.75], [-93.47, 31.05], [-93.66, 30.05], [-93.75, 29.55],
  [-96.9, 27.7], [-97.05, 25.9], [-97.4, 25.8], [-98.25, 26.02], [-99.15, 26.38],
  [-99.5, 27], [-99.58, 27.55], [-99.92, 27.75], [-100.6, 28.62], [-100.75, 29.1],
  [-101.5, 29.66], [-102.55, 29.66], [-103.05, 28.85], [-104.55, 29.55], [-105, 30.55],
  [-106.25, 31.42], [-106.45, 31.73], [-106.68, 31.78],
];

export function isInTexas(position: Position): boolean {
  return isPointInPolygon(position, TEXAS_BORDER);
}

export function isTexasInBounds(bounds: Bounds): boolean {
  return TEXAS_BORDER.every(([longitude, latitude]) => isInBounds({ latitude, longitude }, bounds));
}
