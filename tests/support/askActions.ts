import { screen } from '@testing-library/react-native';
import { createTestAccount, type TestAccount } from './createTestAccount';
import { renderApp } from './renderApp';
import { enterText, pressButton } from './userActions';

export function waitForQuota(remainingCount: number) {
  return screen.findByText(`${remainingCount} of 20 questions left today`);
}

/** Opens Ask from Games and waits for the quota. The default account is a new Gold one. */
export async function launchAsk(account?: TestAccount) {
  const app = await renderApp({ account: account ?? (await createTestAccount({ tier: 'gold' })) });
  await screen.findByText('Bluebonnet Bucks');
  await pressButton('Ask');
  await screen.findByText(/questions left today/);
  return app;
}

export async function sendQuestion(question: string) {
  await enterText('Your question', question);
  await pressButton('Send');
}
