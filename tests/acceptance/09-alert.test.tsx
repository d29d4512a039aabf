import { screen, waitFor } from '@testing-library/react-native';
import { importTopPrizeCounts, waitForTokenCount } from '../support/alertActions';
import { listSentPushes } from '../support/alertData';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { openGame, pressButton } from '../support/userActions';

beforeEach(resetEmulators);

test('a lastTopPrize alert sends exactly one push when the game goes from 1 to 0', async () => {
  await importTopPrizeCounts('2026-06-01', 1);
  const account = await createTestAccount({ tier: 'platinum' });
  const app = await renderApp({ account });
  await openGame('Bluebonnet Bucks');
  await pressButton('Set an alert');
  await pressButton('Save alert');
  await screen.findByText('Bluebonnet Bucks · #1001');
  await waitForTokenCount(account.userId, 1);

  await importTopPrizeCounts('2026-06-02', 0);

  const expected = [
    { title: 'Bluebonnet Bucks #1001', body: 'The last $500 top prize was claimed.' },
  ];
  expect(await listSentPushes(account.userId)).toMatchObject(expected);
  await waitFor(() => expect(app.services.push.receivedPushes).toMatchObject(expected));
});
