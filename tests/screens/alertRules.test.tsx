import { screen, waitFor } from '@testing-library/react-native';
import { importTopPrizeCounts, pressText } from '../support/alertActions';
import { buildScoreConditions, createSubscriber, listUserDocuments } from '../support/alertData';
import { resetEmulators } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton } from '../support/userActions';

const rules = [{ type: 'newGame' }];

async function openRuleList() {
  await pressText('Alerts');
  await pressText('My alerts');
}

async function renderRuleList(options = {}) {
  const account = await createSubscriber(options);
  const app = await renderApp({ account });
  await openRuleList();
  return { app, listRules: () => listUserDocuments(account.userId, 'alertRules') };
}

beforeAll(async () => {
  await resetEmulators();
  await importTopPrizeCounts('2026-06-01', 2, 0);
});

test('creates a scoreAbove rule on a picked game after a corrected threshold', async () => {
  const { listRules } = await renderRuleList();
  await pressButton('New alert');
  await pressText('One game');
  await pressText('Bluebonnet Bucks');
  await pressText('A score rises above a number');
  await enterText('Score above', '100');
  await pressButton('Save alert');
  await screen.findByText('Enter a whole number from 1 to 99.');

  await enterText('Score above', '85');
  await pressButton('Save alert');

  await screen.findByText('Score rises above 85');
  expect(await listRules()).toMatchObject([{ type: 'scoreAbove', gameId: '1001', threshold: 85 }]);
});

test('toggles a rule', async () => {
  const { listRules } = await renderRuleList({ rules });

  await pressText('New game launched');

  await waitFor(async () => expect(await listRules()).toMatchObject([{ active: false }]));
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('deletes a rule after confirmation', async () => {
  const { listRules } = await renderRuleList({ rules });

  await pressButton('Delete alert: New game launched · Any game');
  await pressButton('Delete alert');

  await screen.findByText('You have no alerts yet.');
  expect(await listRules()).toEqual([]);
});

test('explains the limit when the server refuses a 26th rule', async () => {
  await renderRuleList({ rules: buildScoreConditions(25) });

  await pressButton('New alert');
  await pressButton('Save alert');

  expect(await screen.findByText(/You can have up to 25 alerts/)).toBeOnTheScreen();
});

test('marks a rule whose game has no top prizes left', async () => {
  await renderRuleList({ rules: [{ type: 'lastTopPrize', gameId: '1002' }] });

  expect(await screen.findByText('Cactus Cash · #1002 · No top prizes left')).toBeOnTheScreen();
});

test('lists the stored rules after an offline restart', async () => {
  const { app } = await renderRuleList({ rules });
  await screen.findByText('New game launched');
  await app.setAirplaneMode(true);

  await app.restart();
  await openRuleList();

  expect(await screen.findByText('New game launched')).toBeOnTheScreen();
});

test('reverts a failed toggle', async () => {
  const { app } = await renderRuleList({ rules });
  await screen.findByText('New game launched');
  await app.setAirplaneMode(true);

  await pressText('New game launched');

  await screen.findByText(/Could not save/);
  expect(screen.getByRole('switch')).toBeChecked();
});

test('shows Gold the upgrade prompt instead of rules', async () => {
  await renderRuleList({ tier: 'gold', rules });

  await screen.findByText('Included in Platinum');
  expect(screen.queryByText('New alert')).toBeNull();
});
