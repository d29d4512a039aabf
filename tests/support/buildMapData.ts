import type { ClaimSummary } from '@prizetally/domain/claim';
import type { Store } from '@prizetally/domain/store';
import { buildMapClaims, type MapClaim } from '@prizetally/mobile/src/screens/map/mapClaims';

export const HOUSTON = { latitude: 29.76, longitude: -95.37 };
export const AUSTIN = { latitude: 30.27, longitude: -97.74 };
export const EL_PASO = { latitude: 31.76, longitude: -106.49 };
export const OKLAHOMA_CITY = { latitude: 35.47, longitude: -97.52 };

/** id follows name. */
export function buildStore(overrides: Partial<Store> = {}): Store {
  const { name = 'Sunrise Food Mart' } = overrides;
  return {
    id: name,
    name,
    address: '100 Main St',
    city: 'Houston',
    zipCode: '77002',
    position: HOUSTON,
    winnerCount: 1,
    ...overrides,
  };
}

/** Returns the map's claims as of 2026-06-01. Each entry overrides the fields of one claim. */
export function buildClaims(entries: (Partial<ClaimSummary> & { store?: Store })[]): MapClaim[] {
  const stores = entries.map(({ store = buildStore() }) => store);
  const claims = entries.map((entry, index) => ({
    gameId: '1001',
    amount: 500,
    claimDate: '2026-05-20',
    storeId: stores[index].id,
    ...entry,
  }));
  return buildMapClaims({ stores, claims }, '2026-06-01');
}
