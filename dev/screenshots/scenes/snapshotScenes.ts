import { addDays } from '@prizetally/domain/dates';
import { formatDate } from '@prizetally/domain/format';
import { snapshotSchema, type Snapshot } from '@prizetally/domain/snapshot';
import type { Page } from 'playwright-core';
import type { Scene, SceneContext } from '../scene';
import { pressText, waitForText } from '../sceneActions';

async function openSnapshots(page: Page): Promise<void> {
  await pressText(page, 'Snapshots');
  await waitForText(page, 'Top 5 by top prizes left');
}

/** Browses to the newest snapshot that satisfies `predicate`. */
async function browseToSnapshot(
  { page, firestore }: SceneContext,
  predicate: (snapshot: Snapshot) => boolean,
): Promise<void> {
  const { docs } = await firestore.collection('snapshots').orderBy('date', 'desc').get();
  const snapshot = docs.map((document) => snapshotSchema.parse(document.data())).find(predicate);
  if (!snapshot) throw new Error('No snapshot satisfies the predicate');

  await openSnapshots(page);
  await pressText(page, 'Choose a date');
  const previousMonthArrow = page.getByTestId('calendar.header.leftArrow');
  await previousMonthArrow.waitFor();
  const day = page.getByLabel(formatDate(snapshot.date));
  while (!(await day.isVisible())) await previousMonthArrow.click();
  await day.click();
  await page.getByTestId(`snapshot-${snapshot.date}`).waitFor();
}

export const scenes: Scene[] = [
  { name: 'snapshots', login: 'gold', run: ({ page }) => openSnapshots(page) },
  { name: 'snapshots-silver', login: 'silver', run: ({ page }) => openSnapshots(page) },
  {
    name: 'snapshots-calendar',
    login: 'gold',
    async run({ page }) {
      await openSnapshots(page);
      await pressText(page, 'Choose a date');
      await waitForText(page, /^Wed$/);
    },
  },
  {
    name: 'snapshots-launch',
    login: 'gold',
    async run(context) {
      await browseToSnapshot(context, (day) => day.launchedGameIds.length > 0);
      await context.page.getByText('Launched').first().scrollIntoViewIfNeeded();
    },
  },
  {
    // A source without a missing report shows its first day.
    name: 'snapshots-missing-day',
    login: 'gold',
    async run(context) {
      await browseToSnapshot(context, (day) => day.previousDate !== addDays(day.date, -1));
      await pressText(context.page, 'Top 5 by top prizes left');
    },
  },
  {
    name: 'snapshots-failed',
    login: 'gold',
    async run({ page, goOffline }) {
      await waitForText(page, 'Snapshots');
      await goOffline();
      await pressText(page, 'Snapshots');
      await waitForText(page, 'Could not load the snapshots.');
    },
  },
];
