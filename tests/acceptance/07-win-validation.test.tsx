import { screen } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import { launchHub, startTicketByHand } from '../support/playerActions';
import { seedGameData } from '../support/seedGameData';
import { pressButton, selectOption } from '../support/userActions';

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({ games: [buildGame()] });
});

test('a win with no amount is not saved, and the amount field shows the error', async () => {
  await launchHub(await createTestAccount({ tier: 'gold' }));
  await startTicketByHand();

  await selectOption('Win');
  await pressButton('Save ticket');

  expect(await screen.findByText('Enter the amount you won.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Prize amount')).toHaveProp(
    'accessibilityHint',
    'Enter the amount you won.',
  );
  await pressButton('Back');
  await pressButton('Discard');
  expect(await screen.findByText('Scan or add your first ticket.')).toBeOnTheScreen();
});
