import type { DeviceLocation } from '@prizetally/mobile/src/services/location';

export function createFakeLocation(): DeviceLocation {
  return {};
}
