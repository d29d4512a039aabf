import { unavailablePush } from '@prizetally/mobile/src/adapters/unavailablePush';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { importTopPrizeCounts, pressText, waitForTokenCount } from '../support/alertActions';
import { createSubscriber, listUserDocuments } from '../support/alertData';
import { adminFirestore, resetEmulators } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const LAST_PRIZE_TEXT = 'The last $500 top prize was claimed.';

beforeEach(async () => {
  await resetEmulators();
  await importTopPrizeCounts('2026-06-01', 1);
});

test("a Gold user follows a new favorite's alert from the open list to the game", async () => {
  const account = await createSubscriber({ tier: 'gold', tokens: [] });
  const app = await renderApp({ account });
  await pressButton('Add Bluebonnet Bucks to favorites');
  await waitForTokenCount(account.userId, 1);
  await waitFor(async () =>
    expect(await listUserDocuments(account.userId, 'favorites')).toHaveLength(1),
  );
  await pressText('Alerts');
  await screen.findByText('No notifications yet.');

  await importTopPrizeCounts('2026-06-02', 0);
  await pressText(LAST_PRIZE_TEXT);

  await screen.findByText(/Every \$500 prize has been claimed/);
  expect(app.services.push.receivedPushes).toHaveLength(1);
});

test.each([
  ['1001', 'Ask about this game'],
  [null, 'No notifications yet.'],
])('a tap on a push with gameId %s shows "%s"', async (gameId, expectedText) => {
  const app = await renderApp({ account: await createSubscriber() });
  await screen.findByText('Bluebonnet Bucks');

  act(() => app.services.push.openPush({ gameId }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('without a push vendor, says that notifications are in the app only and lists them offline', async () => {
  const account = await createSubscriber({ tier: 'gold', favoriteGameIds: ['1001'], tokens: [] });
  await importTopPrizeCounts('2026-06-02', 0);
  const app = await renderApp({ account, services: { push: unavailablePush } });
  await pressText('Alerts');
  await screen.findByText(LAST_PRIZE_TEXT);

  await app.setAirplaneMode(true);
  await app.restart();
  await pressText('Alerts');

  await screen.findByText(LAST_PRIZE_TEXT);
  expect(screen.getByText('In the app only')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('pages through notifications with equal createdAt without a gap or a duplicate', async () => {
  const account = await createSubscriber();
  const ids = Array.from({ length: 20 }, (_, index) => `import-${99 - index}`);
  const fields = { asOfDate: '2026-06-01', createdAt: new Date(), entries: [] };
  const notifications = adminFirestore.collection(`users/${account.userId}/notifications`);
  await Promise.all(ids.map((id) => notifications.doc(id).set({ id, ...fields })));
  await renderApp({ account });
  await pressText('Alerts');
  await screen.findAllByTestId('notification');

  fireEvent(screen.getByTestId('notifications-list'), 'endReached');

  await waitFor(() =>
    expect(screen.getByTestId('notifications-list').props.data.map(({ id }) => id)).toEqual(ids),
  );
});
