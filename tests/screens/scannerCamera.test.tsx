import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { buildGame } from '../support/buildGame';
import { resetEmulators } from '../support/emulators';
import { launchScanner, scanBarcode, waitForCamera } from '../support/playerActions';
import { TICKET_BARCODE } from '../support/playerFixtures';
import { seedGameData } from '../support/seedGameData';
import { pressButton } from '../support/userActions';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({ games: [buildGame()] });
});

test('starts the camera once the user allows it', async () => {
  const { camera } = await launchScanner({ permission: 'undetermined' });
  expect(await screen.findByLabelText('Game number')).toBeOnTheScreen();
  expect(camera.viewProps).toBeNull();

  await pressButton('Use camera');

  await waitForCamera(camera);
});

test('asks again after a denial that is not permanent', async () => {
  const { camera } = await launchScanner({ permission: 'denied' });

  await pressButton('Use camera');

  await waitForCamera(camera);
});

test('points to the settings when a request shows that the denial is permanent', async () => {
  await launchScanner({ permission: 'denied', requestPermission: async () => 'blocked' });

  await pressButton('Use camera');

  expect(await screen.findByText(/Turn it on in Settings/)).toBeOnTheScreen();
});

test('starts the camera on return from the settings', async () => {
  const { app, camera } = await launchScanner({ permission: 'blocked' });
  await pressButton('Open Settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(screen.queryByText('Use camera')).not.toBeOnTheScreen();

  camera.permission = 'granted';
  await app.returnToForeground();

  await waitForCamera(camera);
});

test('a camera that fails offers manual entry and a retry', async () => {
  const { camera } = await launchScanner();
  await waitForCamera(camera);

  await act(async () => camera.viewProps?.onError());

  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  expect(screen.getByLabelText('Game number')).toBeOnTheScreen();
  await pressButton('Try again');
  await waitForCamera(camera);
});

test('turns the torch on and off', async () => {
  const { camera } = await launchScanner();
  await waitForCamera(camera);

  await pressButton('Turn flashlight on');
  expect(camera.viewProps?.isTorchOn).toBe(true);
  await pressButton('Turn flashlight off');
  expect(camera.viewProps?.isTorchOn).toBe(false);
});

test('stops the camera while another screen has the focus', async () => {
  const { camera } = await launchScanner();
  await scanBarcode(camera, TICKET_BARCODE);

  await pressButton('View game');
  await screen.findByText('Game facts');
  expect(camera.viewProps).toBeNull();

  await pressButton('Back');
  await waitForCamera(camera);
});
