import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildGame } from '../support/buildGame';
import { createTestAccount } from '../support/createTestAccount';
import { resetEmulators } from '../support/emulators';
import { failStorageWrites, restoreStorageWrites } from '../support/failStorageWrites';
import {
  launchHub,
  openFirstTicket,
  saveTicket,
  startTicketByHand,
} from '../support/playerActions';
import { seedTickets, waitForServerDocuments } from '../support/playerFixtures';
import { seedGameData } from '../support/seedGameData';
import { enterText, pressButton, selectOption } from '../support/userActions';

beforeAll(async () => {
  await resetEmulators();
  await seedGameData({ games: [buildGame()] });
});

async function launchForm() {
  const account = await createTestAccount({ tier: 'gold' });
  await launchHub(account);
  await startTicketByHand();
  return account;
}

test('a quantity adds that many tickets at the price of the game', async () => {
  const account = await launchForm();

  await enterText('Quantity', '3');
  expect(await screen.findByText('3 tickets at $5 each: $15 spent.')).toBeOnTheScreen();
  await saveTicket();

  await waitForServerDocuments(account, 'tickets', Array(3).fill({ cost: 5, barcode: null }));
});

test('a quick pick fills in one of the prize amounts of the game', async () => {
  await launchForm();

  await selectOption('Win');
  await pressButton('$20');
  await saveTicket();

  expect(screen.getByText('Won $20')).toBeOnTheScreen();
});

test.each([
  {
    costText: '$19.99',
    prizeText: '1,000',
    cost: 19.99,
    prizeAmount: 1000,
    note: 'Line 1\nLine 2',
  },
  { costText: '.07', prizeText: '0.01', cost: 0.07, prizeAmount: 0.01, note: '🎉'.repeat(200) },
  { costText: '100', prizeText: '$100,000,000', cost: 100, prizeAmount: 1e8, note: '%{count} <b>' },
])(
  'the server accepts a cost of $costText and a prize of $prizeText',
  async ({ costText, prizeText, ...expected }) => {
    const account = await launchForm();

    await selectOption('Win');
    await enterText('Prize amount', prizeText);
    await enterText('Cost', costText);
    await enterText('Note', expected.note);
    await saveTicket();

    await waitForServerDocuments(account, 'tickets', [expected]);
  },
);

test('shows each error at its field', async () => {
  await launchHub(await createTestAccount({ tier: 'gold' }));
  await pressButton('Add a ticket');

  await enterText('Cost', '100.01');
  await enterText('Quantity', '0');
  await pressButton('Save ticket');

  expect(await screen.findByText("Choose the ticket's game.")).toBeOnTheScreen();
  expect(screen.getByHintText('Enter a cost from $0.01 to $100.')).toHaveDisplayValue('100.01');
  expect(screen.getByHintText('Enter a number from 1 to 100.')).toHaveDisplayValue('0');
});

test('the calendar changes the date', async () => {
  const account = await createTestAccount({ tier: 'gold' });
  await seedTickets(account, [{ purchasedAt: '2020-06-01' }]);
  await launchHub(account);
  await openFirstTicket();

  await pressButton('Jun 1, 2020');
  await pressButton('Jun 17, 2020');
  await saveTicket();

  await waitForServerDocuments(account, 'tickets', [{ purchasedAt: '2020-06-17' }]);
});

test('a double tap on Save adds one ticket', async () => {
  await launchForm();
  const saveButton = screen.getByLabelText('Save ticket');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findAllByTestId('ticket-row')).toHaveLength(1);
});

test('asks before typed text is discarded', async () => {
  await launchForm();
  await enterText('Note', 'Corner store');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Corner store');
});

test('an unchanged form closes without a question', async () => {
  await launchHub(await createTestAccount({ tier: 'gold' }));
  await pressButton('Add a ticket');

  await pressButton('Back');

  expect(await screen.findByText('Player Hub')).toBeOnTheScreen();
});

test('a failed storage write is shown, and the form can be saved again', async () => {
  const account = await launchForm();
  await enterText('Note', 'Corner store');
  failStorageWrites('/queue/');

  await pressButton('Save ticket');
  expect(await screen.findByText(/Could not save on this phone/)).toBeOnTheScreen();
  restoreStorageWrites();
  await saveTicket();

  await waitForServerDocuments(account, 'tickets', [{ note: 'Corner store' }]);
});

test('a canceled deletion keeps the ticket', async () => {
  await launchForm();
  await saveTicket();
  await openFirstTicket();

  await pressButton('Delete ticket');
  await pressButton('Cancel');
  await pressButton('Back');

  expect(await screen.findByTestId('ticket-row')).toBeOnTheScreen();
});
