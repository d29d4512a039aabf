import type { Position, Store } from '@prizetally/domain/store';
import { normalizeText } from '@prizetally/domain/text';
import zipAreas from '../../../generated/texasZipAreas.json';

const AREAS_BY_ZIP_CODE = new Map(zipAreas.map((area) => [area.zipCode, area]));

/** Ignores spaces, because the table has "Mc Gregor" where the state writes "MCGREGOR". */
function getCityKey(city: string): string {
  return normalizeText(city).replace(/[^a-z]/g, '');
}

function calculateMedian(values: number[]): number {
  const middleValues = values
    .toSorted((first, second) => first - second)
    .slice(Math.ceil(values.length / 2) - 1, Math.floor(values.length / 2) + 1);
  return middleValues.reduce((sum, value) => sum + value) / middleValues.length;
}

/** Returns the centroid of zipCode, else the median of the city's centroids, else null. */
export function findStorePosition(store: Pick<Store, 'zipCode' | 'city'>): Position | null {
  const zipArea = AREAS_BY_ZIP_CODE.get(store.zipCode);
  if (zipArea) return { latitude: zipArea.latitude, longitude: zipArea.longitude };

  const cityKey = getCityKey(store.city);
  const cityAreas = zipAreas.filter((area) => getCityKey(area.city) === cityKey);
  if (cityAreas.length === 0) return null;
  return {
    latitude: calculateMedian(cityAreas.map((area) => area.latitude)),
    longitude: calculateMedian(cityAreas.map((area) => area.longitude)),
  };
}
