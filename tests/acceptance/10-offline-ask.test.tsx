import { screen } from '@testing-library/react-native';
import { ODDS_QUESTION, seedAskData } from '../support/askFixtures';
import { createTestAccount } from '../support/createTestAccount';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

beforeAll(seedAskData);

test('in airplane mode Ask says that it needs a connection', async () => {
  const app = await renderApp({ account: await createTestAccount({ tier: 'gold' }) });
  await screen.findByText('Bluebonnet Bucks');
  await app.setAirplaneMode(true);

  await pressButton('Ask');
  await enterText('Your question', ODDS_QUESTION);

  expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});
