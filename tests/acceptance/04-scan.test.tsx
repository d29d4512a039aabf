import { screen } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { resetEmulators } from '../support/emulators';
import { launchScanner, saveTicket, scanBarcode } from '../support/playerActions';
import { TICKET_BARCODE, TICKET_NUMBER, waitForServerDocuments } from '../support/playerFixtures';
import { seedGameData } from '../support/seedGameData';
import { pressButton } from '../support/userActions';

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({ games: [buildGame()] });
});

test('a scan shows the name and price of the game, and "Log ticket" adds a row to the Hub', async () => {
  const { camera, account } = await launchScanner();

  await scanBarcode(camera, TICKET_BARCODE);
  expect(screen.getByTestId('game-1001')).toHaveTextContent(/^\$5Bluebonnet Bucks#1001/);
  await pressButton('Log ticket');
  await saveTicket();
  await pressButton('Back');

  expect(await screen.findByTestId('ticket-row')).toHaveTextContent(
    '$5Bluebonnet Bucks#1001 · TodayPending',
  );
  await waitForServerDocuments(account, 'tickets', [
    { gameId: '1001', barcode: TICKET_NUMBER, cost: 5 },
  ]);
});
