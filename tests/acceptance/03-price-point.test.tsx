import { screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { openSetting } from '../support/accountActions';
import { DAY_MS, readUser } from '../support/accountData';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

beforeEach(resetEmulators);

test('refuses a second price point change on one day, with the next allowed date', async () => {
  const account = await createTestAccount({ tier: 'silver', pricePoint: 5 });
  await renderApp({ account });
  await openSetting('Ticket price');
  await pressButton('$10');
  await pressButton('Switch to $10 games');
  await waitFor(() => expect(screen.queryByLabelText('Close')).not.toBeOnTheScreen());

  await openSetting('Ticket price');

  const { pricePointChangedAt } = await readUser(account.userId);
  const nextDate = format(pricePointChangedAt + 30 * DAY_MS, 'MMM d, yyyy');
  const message = `Your price stays at $10 for now. You can change it again on ${nextDate}`;
  expect(await screen.findByText(message, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByLabelText('$20')).toBeNull();
});
