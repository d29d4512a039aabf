import { screen } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import { getListedGameIds } from '../support/gameList';
import { renderApp } from '../support/renderApp';
import { seedGameData } from '../support/seedGameData';
import { openGame } from '../support/userActions';

const FIVE_DOLLAR_GAME_NUMBERS = [1051, 1052, 1053, 1054, 1055, 1056, 1057];

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({
    games: [
      buildGame({ gameNumber: 1010, name: 'Ten Gallon', price: 10 }),
      buildGame({ gameNumber: 1011, name: 'Pocket Change', price: 1 }),
      ...FIVE_DOLLAR_GAME_NUMBERS.map((gameNumber) => buildGame({ gameNumber, price: 5 })),
    ],
  });
});

beforeEach(async () => {
  await renderApp({ account: await createTestAccount({ tier: 'silver', pricePoint: 5 }) });
  await screen.findByText('Pocket Change');
});

test.each([
  ['$1', 'game-1011'],
  ['$5', 'game-1051'],
])('unlocks the figures of a %s game', (_price, testId) => {
  expect(screen.getByTestId(testId)).toHaveTextContent(/2 of 2 \$500 top prizes left/);
});

test('shows a $10 game as locked, with no figure', () => {
  const card = screen.getByTestId('game-1010');

  expect(card).toHaveTextContent(/Unlock with Gold/);
  expect(card).not.toHaveTextContent(/top prizes|1 in/);
});

test('lists the locked game after the unlocked games', () => {
  expect(getListedGameIds().at(-1)).toBe('1010');
});

test('shows an ad after eight games', () => {
  const rows = screen.getAllByTestId(/^(game-\d+|ad-banner)$/);

  expect(rows.findIndex((row) => row.props.testID === 'ad-banner')).toBe(8);
});

test('opens the upgrade prompt from a locked game', async () => {
  await openGame('Ten Gallon');

  expect(await screen.findByText('Included in Gold')).toBeVisible();
});
