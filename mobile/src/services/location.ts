import type { Position } from '@prizetally/domain/store';

export interface DeviceLocation {
  /** Never prompts the user. */
  hasPermission(): Promise<boolean>;
  /** Resolves when the user has answered, or at once when the system does not ask again. */
  requestPermission(): Promise<void>;
  /** Whether the device's location services are on. */
  isEnabled(): Promise<boolean>;
  /** Can stay pending forever when the device gets no fix. */
  getPosition(): Promise<Position>;
}
