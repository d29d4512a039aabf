import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { fakePushSender } from '../../dev/fakes/fakePushSender';
import { startSiteServer } from '../../dev/sample-site/siteServer';
import { evaluateAlerts } from '../../functions/src/alerts/evaluateAlerts';
import { loadSourceDirectory } from '../../functions/src/import/loadSourceDirectory';
import { runImport } from '../../functions/src/import/runImport';
import { getEndOfTexasDay } from '../../functions/src/texasTime';
import {
  createSubscriber,
  listSentPushes,
  listUserDocuments,
  waitForEvaluations,
} from '../support/alertData';
import { adminFirestore as firestore, resetEmulators } from '../support/emulators';
import { describeWithLotteryData, getLotteryDataPath } from '../support/lotteryData';
import { withTemporaryDirectory } from '../support/withTemporaryDirectory';

/** Only a game list of a report's own date marks a game as promotional, and history has none. */
const PROMOTIONAL_GAME_ID = '1878';

function importRealReport(asOfDate) {
  return withTemporaryDirectory(async (directory) => {
    const reportPath = getLotteryDataPath('site', 'history', `scratchoff-${asOfDate}.csv`);
    await copyFile(reportPath, path.join(directory, 'scratchoff.csv'));
    const { baseUrl, close } = await startSiteServer({ directory });
    const now = getEndOfTexasDay(asOfDate);
    await runImport({ firestore, baseUrl, sourceName: 'Texas Lottery', now }).finally(close);
  });
}

describeWithLotteryData('alerts on the real reports', () => {
  beforeEach(resetEmulators);

  test('game 2659 sends one push with a rule, a favorite and a repeated import', async () => {
    const { userId } = await createSubscriber({
      rules: [{ type: 'lastTopPrize', gameId: '2659' }],
      favoriteGameIds: ['2659'],
    });

    for (const asOfDate of ['2026-12-30', '2026-12-31', '2026-12-31'])
      await importRealReport(asOfDate);
    await waitForEvaluations();

    expect(await listSentPushes(userId)).toMatchObject([
      { title: '500X Loteria Spectacular #2659', gameId: '2659' },
    ]);
  });

  test('a replay of every day notifies 13 last top prizes', async () => {
    const { userId } = await createSubscriber({
      rules: [{ type: 'lastTopPrize' }],
      entitlementExpiresAt: Date.parse('2100-01-01'),
    });
    const source = await loadSourceDirectory(getLotteryDataPath('site'), {
      now: getEndOfTexasDay('2027-01-01'),
    });

    for (const { date } of source.snapshots) {
      const events = source.events.filter(
        ({ asOfDate, game }) => asOfDate === date && game.id !== PROMOTIONAL_GAME_ID,
      );
      const importEvents = { importId: date, asOfDate: date, events };
      await evaluateAlerts({
        firestore,
        pushSender: fakePushSender,
        importEvents,
        now: getEndOfTexasDay(date),
      });
    }

    const notifications = await listUserDocuments(userId, 'notifications');
    expect(notifications.flatMap(({ entries }) => entries)).toHaveLength(13);
    // Games 2599 and 2693 share the report of 2026-03-02.
    expect(await listSentPushes(userId)).toHaveLength(12);
  });
});
