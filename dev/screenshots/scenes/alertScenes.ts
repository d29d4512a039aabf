import { getAlertRuleId, type AlertCondition } from '@prizetally/domain/alertRule';
import { evaluateAlerts } from '@prizetally/functions/src/alerts/evaluateAlerts';
import type { ImportEvents } from '@prizetally/functions/src/import/importEvents';
import { fakePushSender } from '../../fakes/fakePushSender';
import type { Scene, SceneContext } from '../scene';
import { pressText, waitForText } from '../sceneActions';

/** Gives the Platinum login four rules, and evaluates them on the latest import's events. */
async function seedAlerts({ firestore }: SceneContext): Promise<void> {
  const { docs } = await firestore.collection('importEvents').get();
  const importEvents = { ...(docs[0]?.data() as ImportEvents), importId: crypto.randomUUID() };
  const gameId = importEvents.events[0]?.game.id ?? null;
  const conditions: AlertCondition[] = [
    { type: 'scoreAbove', gameId: null, threshold: 85 },
    { type: 'newGame', gameId: null, threshold: null },
    { type: 'topPrizeClaimed', gameId: null, threshold: null },
    { type: 'lastTopPrize', gameId, threshold: null },
  ];
  for (const condition of conditions) {
    const id = getAlertRuleId(condition);
    const active = condition.type !== 'scoreAbove';
    await firestore
      .doc(`users/platinum/alertRules/${id}`)
      .set({ ...condition, id, active, createdAt: new Date(), lastFiredDate: null });
  }
  await evaluateAlerts({ firestore, pushSender: fakePushSender, importEvents, now: Date.now() });
}

/** Returns steps that open Alerts, press each of `texts` and wait for expectedText. */
function buildSteps(texts: string[], expectedText: string): Scene['run'] {
  return async ({ page }) => {
    for (const text of ['Alerts', ...texts]) await pressText(page, text);
    await waitForText(page, expectedText);
  };
}

export const scenes: Scene[] = [
  {
    name: 'alerts-notifications',
    login: 'platinum',
    prepare: seedAlerts,
    run: buildSteps(['Push notifications'], 'claimed.'),
  },
  {
    name: 'alerts-rules',
    login: 'platinum',
    prepare: seedAlerts,
    run: buildSteps(['My alerts'], '4 of 25 alerts'),
  },
  {
    name: 'alerts-rules-empty',
    login: 'platinum',
    run: buildSteps(['My alerts'], 'no alerts yet'),
  },
  {
    name: 'alerts-rules-locked',
    login: 'gold',
    run: buildSteps(['My alerts'], 'Included in Platinum'),
  },
  {
    name: 'alerts-form-error',
    login: 'platinum',
    run: buildSteps(['New alert', 'A score rises above a number', 'Save alert'], 'whole number'),
  },
  {
    name: 'alerts-form-game',
    login: 'platinum',
    async run({ page }) {
      await pressText(page, /Odds 1 in/);
      await page.getByLabel('Set an alert').click();
      await waitForText(page, 'Tell me when');
    },
  },
  {
    name: 'alerts-permission-denied',
    login: 'gold',
    prepare: ({ page }) =>
      page.addInitScript(() =>
        localStorage.setItem('fakePush/permission', '{"formatVersion":1,"value":"denied"}'),
      ),
    run: buildSteps([], 'No notifications yet.'),
  },
];
