import { addDays } from '@prizetally/domain/dates';
import type { Game } from '@prizetally/domain/game';
import type { LoggedTicket } from '@prizetally/domain/ticket';
import { getTexasDate } from '@prizetally/functions/src/texasTime';
import type { Page } from 'playwright-core';
import type { Scene, SceneContext } from '../scene';
import { waitForText } from '../sceneActions';

const USER_ID = 'gold';

function buildTicket(fields: Partial<LoggedTicket>, ageDays: number): LoggedTicket {
  return {
    id: 'sample',
    userId: USER_ID,
    gameId: '3013',
    barcode: null,
    purchasedAt: addDays(getTexasDate(Date.now()), -ageDays),
    cost: 5,
    result: 'pending',
    prizeAmount: 0,
    note: '',
    createdAt: 0,
    ...fields,
  };
}

async function seedPlayerData({ firestore }: SceneContext, weeklyLimit = 50): Promise<void> {
  async function findGameId(price: number, status: Game['status']): Promise<string> {
    const games = firestore.collection('games').where('price', '==', price);
    const [game] = (await games.where('status', '==', status).limit(1).get()).docs;
    if (!game) throw new Error(`No game has price ${price} and status "${status}".`);
    return game.id;
  }
  const gameIds = {
    cheap: await findGameId(5, 'active'),
    expensive: await findGameId(20, 'active'),
    closing: await findGameId(20, 'closing'),
  };
  const tickets = [
    buildTicket({ gameId: gameIds.expensive, cost: 20 }, 0),
    buildTicket(
      { gameId: gameIds.cheap, result: 'win', prizeAmount: 10, note: 'Caprock Corner Store' },
      0,
    ),
    buildTicket({ gameId: gameIds.cheap, result: 'loss' }, 8),
    buildTicket({ gameId: gameIds.closing, cost: 20, result: 'win', prizeAmount: 20 }, 9),
    buildTicket({ gameId: gameIds.cheap, result: 'loss' }, 20),
  ];
  const user = firestore.doc(`users/${USER_ID}`);
  await user.update({ weeklyLimit });
  for (const [index, { id, ...fields }] of tickets.entries()) {
    await user.collection('tickets').doc(`${id}-${index}`).set(fields);
  }
  for (const gameId of Object.values(gameIds)) {
    await user.collection('favorites').doc(gameId).set({ userId: USER_ID, gameId });
  }
}

/** In the preview, AsyncStorage is the browser's localStorage. */
async function queueInvalidTicket({ page }: SceneContext): Promise<void> {
  const change = { type: 'saveTicket', ticket: buildTicket({ barcode: 'invalid' }, 0) };
  const value = { sequenceNumber: 1, change, refusalCode: null };
  await page.addInitScript(({ key, text }) => localStorage.setItem(key, text), {
    key: `users/${USER_ID}/queue/tickets/${change.ticket.id}`,
    text: JSON.stringify({ formatVersion: 1, value }),
  });
}

async function pressControls(page: Page, names: string[]): Promise<void> {
  for (const name of names) {
    const control = page
      .getByLabel(name, { exact: true })
      .or(page.getByText(name, { exact: true }));
    await control.filter({ visible: true }).last().click();
  }
}

/** A scene that presses the controls in order and then waits for expectedText. */
function buildScene(
  name: string,
  controlNames: string[],
  expectedText: string,
  overrides: Partial<Scene> = {},
): Scene {
  return {
    name,
    login: USER_ID,
    prepare: seedPlayerData,
    async run({ page }) {
      await pressControls(page, controlNames);
      await waitForText(page, expectedText);
    },
    ...overrides,
  };
}

const OPEN_SCANNER = 'Scan a ticket';
const OPEN_HUB = 'Hub tab';
const LOG_SAMPLE_TICKET = [OPEN_SCANNER, 'Sample ticket', 'Log ticket'];

export const scenes: Scene[] = [
  buildScene('scanner-result', [OPEN_SCANNER, 'Sample ticket'], 'Log ticket'),
  buildScene('scanner-closing', [OPEN_SCANNER, 'Closing game'], 'Claim prizes by'),
  buildScene('scanner-unknown', [OPEN_SCANNER, 'Unknown game'], 'Game not found'),
  buildScene('scanner-wrong-barcode', [OPEN_SCANNER, 'Retail UPC'], 'Scan the long one'),
  buildScene('scanner-manual', [OPEN_SCANNER, 'Enter game number'], 'Find game'),
  buildScene(
    'scanner-denied',
    [OPEN_SCANNER, 'Deny permission', 'Back', OPEN_SCANNER],
    'Camera access is off',
  ),
  buildScene('scanner-logged', [...LOG_SAMPLE_TICKET, 'Save ticket'], 'Saved to your'),
  buildScene('scanner-locked', [OPEN_SCANNER], 'Included in Gold', { login: 'silver' }),
  buildScene('ticket-form-error', [...LOG_SAMPLE_TICKET, 'Win', 'Save ticket'], 'amount you won'),
  buildScene('ticket-form-new', [OPEN_HUB, 'Add a ticket'], 'Choose a game'),
  buildScene('ticket-form-delete', [OPEN_HUB, 'Won $10', 'Delete ticket'], 'Delete this ticket?'),
  buildScene('hub-tickets', [OPEN_HUB], 'Claim by'),
  buildScene('hub-favorites', [OPEN_HUB, 'Favorites'], 'Closes'),
  buildScene('hub-empty', [OPEN_HUB], 'your first ticket', { prepare: undefined }),
  buildScene('hub-limit', [OPEN_HUB], 'time for a break', {
    prepare: (context) => seedPlayerData(context, 20),
  }),
  buildScene('hub-refused', [OPEN_HUB], 'did not allow it', { prepare: queueInvalidTicket }),
  buildScene('settings-sign-out-refused', ['Settings tab', 'Sign out'], 'will not be sent', {
    prepare: queueInvalidTicket,
  }),
  buildScene('ask-unsynced', ['Ask', 'How much have I spent this month?'], 'You spent', {
    prepare: (context) => Promise.all([seedPlayerData(context), queueInvalidTicket(context)]),
  }),
  {
    name: 'hub-offline',
    login: USER_ID,
    prepare: seedPlayerData,
    async run({ page, goOffline }) {
      await pressControls(page, [OPEN_HUB, 'Won $10', 'Loss']);
      await goOffline();
      await pressControls(page, ['Save ticket']);
      await waitForText(page, 'Waiting to sync');
    },
  },
];
