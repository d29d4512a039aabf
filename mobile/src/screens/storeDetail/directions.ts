import type { Store } from '@prizetally/domain/store';
import { Platform } from 'react-native';

/** "Austin, TX 78701" */
export function formatCityLine({ city, zipCode }: Store): string {
  return `${city}, TX ${zipCode}`.trim();
}

/** Returns a link for the system's maps app. It names the address, since positions are approximate. */
export function buildDirectionsUrl(store: Store): string {
  // A geo: query reads text in parentheses as a label, and encodeURIComponent leaves them as is.
  const address = `${store.address}, ${formatCityLine(store)}`.replace(/[()]/g, '');
  const destination = encodeURIComponent(address);
  return Platform.OS === 'android'
    ? `geo:0,0?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}
