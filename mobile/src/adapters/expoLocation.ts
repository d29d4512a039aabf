import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { DeviceLocation } from '../services/location';

const MAX_FIX_AGE_MILLISECONDS = 60_000;

export const expoLocation: DeviceLocation = {
  async hasPermission() {
    return (await getForegroundPermissionsAsync()).granted;
  },
  async requestPermission() {
    await requestForegroundPermissionsAsync();
  },
  isEnabled: hasServicesEnabledAsync,
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MILLISECONDS })) ??
      (await getCurrentPositionAsync({
        accuracy: Accuracy.Balanced,
        // Android's default opens a system dialog, also for a lookup that the user did not start.
        mayShowUserSettingsDialog: false,
      }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
