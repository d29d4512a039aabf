import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import {
  launchHub,
  openFirstTicket,
  saveTicket,
  startTicketByHand,
  waitForTotals,
} from '../support/playerActions';
import { seedTickets, waitForServerDocuments } from '../support/playerFixtures';
import { seedGameData } from '../support/seedGameData';
import { enterText, pressButton } from '../support/userActions';

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({ games: [buildGame()] });
});

test('editing a cost updates the net, and deleting the ticket restores the totals', async () => {
  const initialTotals = { net: '+$15.00', spent: '$5.00', won: '$20.00', count: '1' };
  const account = await createTestAccount({ tier: 'gold' });
  await seedTickets(account, [{ result: 'win', prizeAmount: 20 }]);
  await launchHub(account);
  await waitForTotals(initialTotals);
  await startTicketByHand();
  await saveTicket();
  await waitForTotals({ net: '+$10.00', spent: '$10.00', won: '$20.00', count: '2' });

  await openFirstTicket();
  await enterText('Cost', '10');
  await saveTicket();
  await waitForTotals({ net: '+$5.00', spent: '$15.00', won: '$20.00', count: '2' });

  await openFirstTicket();
  await pressButton('Delete ticket');
  await pressButton('Delete');
  await waitForTotals(initialTotals);
  await waitForServerDocuments(account, 'tickets', [{ result: 'win' }]);
});
