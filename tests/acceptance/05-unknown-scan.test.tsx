import { screen } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { resetEmulators } from '../support/emulators';
import { launchScanner, scanBarcode } from '../support/playerActions';
import { seedGameData } from '../support/seedGameData';

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({ games: [buildGame()] });
});

test('a scan of an unknown game says that the game was not found', async () => {
  const { camera } = await launchScanner();

  await scanBarcode(camera, '99990012345007');

  expect(screen.getByText('Game not found in current data.')).toBeOnTheScreen();
  expect(screen.queryByText('Log ticket')).not.toBeOnTheScreen();
});
