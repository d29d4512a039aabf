import { screen } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { seedGameData } from '../support/seedGameData';

test('shows the cached games and the offline banner after a launch in airplane mode', async () => {
  await resetEmulators();
  await seedGameData({ games: [buildGame({ name: 'Bluebonnet Bucks' })] });
  const app = await renderApp({ account: await createTestAccount({ tier: 'gold' }) });
  await screen.findByText('Bluebonnet Bucks');

  await app.setAirplaneMode(true);
  await app.restart();

  expect(await screen.findByText('Bluebonnet Bucks')).toBeVisible();
  expect(screen.getByText("You're offline. Showing saved data.")).toBeVisible();
});
