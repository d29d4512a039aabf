import type { DeviceLocation } from '../services/location';

export const expoLocation: DeviceLocation = {};
