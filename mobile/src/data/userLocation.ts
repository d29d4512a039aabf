import type { Position } from '@prizetally/domain/store';
import pTimeout from 'p-timeout';
import type { DeviceLocation } from '../services/location';

const FIX_TIMEOUT_MILLISECONDS = 12_000;

export type LocationFailure = 'denied' | 'servicesOff' | 'noFix';
export type UserLocation =
  { status: 'found'; position: Position } | { status: LocationFailure; position: null };

/** Never prompts and never rejects. The result is kept in memory only. */
export async function findUserLocation(location: DeviceLocation): Promise<UserLocation> {
  try {
    // With location services off, iOS also reports the permission as denied.
    if (!(await location.isEnabled())) return { status: 'servicesOff', position: null };
    if (!(await location.hasPermission())) return { status: 'denied', position: null };
    const position = await pTimeout(location.getPosition(), {
      milliseconds: FIX_TIMEOUT_MILLISECONDS,
    });
    return { status: 'found', position };
  } catch {
    return { status: 'noFix', position: null };
  }
}
