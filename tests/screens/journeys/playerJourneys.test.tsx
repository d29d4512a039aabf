import { screen, within } from '@testing-library/react-native';
import { startSiteServer } from '../../../dev/sample-site/siteServer';
import { runBackfill } from '../../../functions/src/import/runBackfill';
import { runImport } from '../../../functions/src/import/runImport';
import { getEndOfTexasDay } from '../../../functions/src/texasTime';
import { pressText } from '../../support/alertActions';
import { createSubscriber, listSentPushes, waitForEvaluations } from '../../support/alertData';
import { sendQuestion, waitForQuota } from '../../support/askActions';
import { createTestAccount } from '../../support/createTestAccount';
import { adminFirestore, resetEmulators } from '../../support/emulators';
import { getListedGameIds } from '../../support/gameList';
import { describeWithLotteryData } from '../../support/lotteryData';
import {
  openFirstTicket,
  openHub,
  saveTicket,
  scanBarcode,
  waitForTotals,
} from '../../support/playerActions';
import { waitForServerDocuments } from '../../support/playerFixtures';
import { renderApp } from '../../support/renderApp';
import { enterText, openGame, openTab, pressButton, selectOption } from '../../support/userActions';
import { withTemporaryDirectory } from '../../support/withTemporaryDirectory';
import { REAL_SOURCE, SAMPLE_SOURCE } from './journeySources';

const IMPORT_TIMEOUT_MS = 600_000;

/** Backfills the source's history, and imports its newest report over HTTP, which fires alerts. */
function importSource({ writeSite, asOfDate }) {
  const options = {
    firestore: adminFirestore,
    sourceName: 'Test',
    now: getEndOfTexasDay(asOfDate),
  };
  return withTemporaryDirectory(async (directory) => {
    await writeSite(directory);
    await runBackfill({ ...options, directory, isHistoryOnly: true });
    const { baseUrl, close } = await startSiteServer({ directory });
    await runImport({ ...options, baseUrl }).finally(close);
    await waitForEvaluations();
  });
}

function expectFirstRanking({ gameId, figures }) {
  const [firstRow] = screen.getAllByTestId(/^ranking-/);
  expect(firstRow).toHaveProp('testID', `ranking-${gameId}`);
  expect(firstRow).toHaveTextContent(figures);
}

function defineJourneys(source: typeof SAMPLE_SOURCE) {
  let regularAccount;

  beforeAll(async () => {
    await resetEmulators();
    regularAccount = await createSubscriber({
      tier: 'gold',
      favoriteGameIds: [source.favorite.id],
    });
    await importSource(source);
  }, IMPORT_TIMEOUT_MS);

  test('a casual player finds a $20 game with top prizes left, reads its odds and asks', async () => {
    const { name, gameIds, topPrizeCount, odds, topPrizeOdds } = source.namesakes;
    await renderApp({ account: await createTestAccount({ tier: 'silver', pricePoint: 20 }) });

    await pressButton('$20');
    await enterText('Search name or number', name);
    expect(getListedGameIds()).toEqual(gameIds);
    await pressText('Top prizes left');
    expect(getListedGameIds()).toEqual([gameIds[0]]);

    await openGame(name);
    const topPrizeCard = await screen.findByTestId('top-prize-card');
    expect(topPrizeCard).toHaveTextContent(`$1,000,000 top prizes left${topPrizeCount}`, {
      exact: false,
    });
    expect(topPrizeCard).toHaveTextContent(odds);
    expect(screen.getByTestId('prize-tier-1000000')).toHaveTextContent(new RegExp(topPrizeOdds));

    await pressButton('Ask about this game');
    await waitForQuota(20);
    await sendQuestion('what are the odds of the top prize?');
    expect(await screen.findByText(topPrizeOdds)).toBeOnTheScreen();
  });

  test('a regular player hears of a favorite, stars a game, scans a ticket and logs its win', async () => {
    const { favorite, ticket } = source;
    const notificationText = `The last ${favorite.topPrize} top prize was claimed.`;
    const app = await renderApp({ account: regularAccount });

    expect(await listSentPushes(regularAccount.userId)).toMatchObject([
      { title: `${favorite.name} #${favorite.id}`, body: notificationText },
    ]);
    await pressText('Alerts');
    await screen.findByText(notificationText);
    await pressButton('Back');

    await enterText('Search name or number', ticket.gameId);
    await pressButton(`Add ${ticket.name} to favorites`);
    await waitForServerDocuments(
      regularAccount,
      'favorites',
      [favorite.id, ticket.gameId].sort().map((gameId) => ({ gameId })),
    );

    await openHub();
    await pressButton('Scan a ticket');
    await scanBarcode(app.services.camera, `${ticket.gameId}0012345007`);
    expect(screen.getByText(ticket.topPrizeCount)).toBeOnTheScreen();
    await pressButton('Log ticket');
    await saveTicket();
    await pressButton('Back');
    await waitForTotals({ net: '−$5.00', spent: '$5.00', won: '$0.00', count: '1' });

    await openFirstTicket();
    await selectOption('Win');
    await enterText('Prize amount', '20');
    await saveTicket();
    await waitForTotals({ net: '+$15.00', spent: '$5.00', won: '$20.00', count: '1' });
    await waitForServerDocuments(regularAccount, 'tickets', [
      { gameId: ticket.gameId, prizeAmount: 20 },
    ]);
  });

  test('a serious player ranks the games, reads a snapshot and finds a store on the map', async () => {
    const { claimCounts, store } = source;
    await renderApp({ account: await createTestAccount({ tier: 'platinum' }) });

    await pressText('Rankings');
    expectFirstRanking(source.bestScore);
    await pressButton('Sort by prize money left');
    expectFirstRanking(source.bestValue);
    await pressButton('Back');

    await pressText('Snapshots');
    expect(await screen.findByTestId(`snapshot-${source.asOfDate}`)).toHaveTextContent(
      source.snapshot,
    );
    await pressButton('Back');

    await openTab('Map');
    await screen.findByText(`${claimCounts.all} top prizes in view`);
    await pressButton('$10K+');
    await screen.findByText(`${claimCounts.atLeast10000} top prizes in view`);

    await pressButton('Search stores');
    await enterText('City, ZIP code or store', `${store.name} ${store.city}`);
    await pressText(store.name);
    const summary = within(await screen.findByTestId('store-summary'));
    expect(summary.getByText(store.claimCount)).toBeOnTheScreen();
    expect(summary.getByText(store.total)).toBeOnTheScreen();
  });
}

describe('on the sample site', () => defineJourneys(SAMPLE_SOURCE));
describeWithLotteryData("on the state's files", () => defineJourneys(REAL_SOURCE));
