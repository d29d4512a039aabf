import { screen } from '@testing-library/react-native';
import { createTestAccount } from '../../support/createTestAccount';
import { seedMapData } from '../../support/mapScenario';
import { openHub, saveTicket, startTicketByHand } from '../../support/playerActions';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userActions';

function ThrowingMapView() {
  throw new Error('Simulated render error');
}

beforeAll(seedMapData);

test('a render error offers a way back, with the session and the tickets intact', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const account = await createTestAccount({ tier: 'gold' });
  await renderApp({ account, services: { MapView: ThrowingMapView } });
  await screen.findByText('Bluebonnet Bucks');
  await openHub();
  await startTicketByHand();
  await saveTicket();
  await openTab('Map');
  await screen.findByText('Something went wrong.');

  await pressButton('Back to start');

  await screen.findByText('Longhorn Loot');
  await openHub();
  expect(await screen.findByTestId('ticket-row')).toHaveTextContent(/Bluebonnet Bucks/);
});
