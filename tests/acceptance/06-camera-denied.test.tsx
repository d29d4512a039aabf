import { screen } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { resetEmulators } from '../support/emulators';
import { launchScanner, saveTicket } from '../support/playerActions';
import { seedGameData } from '../support/seedGameData';
import { enterText, pressButton } from '../support/userActions';

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({ games: [buildGame()] });
});

test('with the camera denied, a typed game number can be logged', async () => {
  await launchScanner({ permission: 'undetermined', permissionAnswer: 'blocked' });

  await pressButton('Use camera');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
  await enterText('Game number', '1001');
  await pressButton('Find game');
  await pressButton('Log ticket');
  await saveTicket();
  await pressButton('Back');

  expect(await screen.findByTestId('ticket-row')).toHaveTextContent(/Bluebonnet Bucks/);
});
