// expo-location's JavaScript runs unchanged, on a mock of its native module.
import nativeModule from 'expo-location/build/ExpoLocation';
import { AUSTIN, HOUSTON } from '../../../tests/support/buildMapData';
import { expoLocation } from './expoLocation';

jest.mock('expo-location/build/ExpoLocation', () => ({}));

function mockNativeResult(functionName, result) {
  const nativeFunction = jest.fn().mockResolvedValue(result);
  nativeModule[functionName] = nativeFunction;
  return nativeFunction;
}

test.each([true, false])('reports a permission of %s without a prompt', async (granted) => {
  mockNativeResult('getForegroundPermissionsAsync', { granted });
  const showPrompt = mockNativeResult('requestForegroundPermissionsAsync', { granted: true });

  expect(await expoLocation.hasPermission()).toBe(granted);
  expect(showPrompt).not.toHaveBeenCalled();
});

test('requests the foreground permission', async () => {
  const showPrompt = mockNativeResult('requestForegroundPermissionsAsync', { granted: true });

  await expoLocation.requestPermission();

  expect(showPrompt).toHaveBeenCalledTimes(1);
});

test('reports that location services are off', async () => {
  mockNativeResult('hasServicesEnabledAsync', false);

  expect(await expoLocation.isEnabled()).toBe(false);
});

test('returns only the coordinates of a recent fix', async () => {
  mockNativeResult('getLastKnownPositionAsync', { coords: { ...AUSTIN, speed: 3 } });

  expect(await expoLocation.getPosition()).toEqual(AUSTIN);
});

test('waits for a new fix, with no system dialog, when there is no recent one', async () => {
  mockNativeResult('getLastKnownPositionAsync', null);
  const getFix = mockNativeResult('getCurrentPositionAsync', { coords: HOUSTON });

  expect(await expoLocation.getPosition()).toEqual(HOUSTON);
  expect(getFix).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
