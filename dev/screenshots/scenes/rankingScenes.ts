import type { Page } from 'playwright-core';
import type { Scene } from '../scene';
import { pressText, waitForText } from '../sceneActions';

async function selectRankedGames(page: Page, rowIndexes: number[]): Promise<void> {
  await pressText(page, 'Rankings');
  for (const rowIndex of rowIndexes) await page.getByRole('checkbox').nth(rowIndex).click();
}

async function showComparedFigure(page: Page, name: string): Promise<void> {
  await selectRankedGames(page, [0, 1, 2]);
  await pressText(page, 'Compare 3 games');
  await page.getByRole('heading', { name, exact: true }).scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: 'rankings', login: 'platinum', run: ({ page }) => selectRankedGames(page, [0, 3]) },
  {
    name: 'rankings-by-value-offline',
    login: 'platinum',
    async run({ page, goOffline }) {
      await pressText(page, 'Rankings');
      await pressText(page, 'Prize money left');
      await goOffline();
      await waitForText(page, /offline/);
    },
  },
  {
    name: 'rankings-locked',
    login: 'gold',
    async run({ page }) {
      await pressText(page, 'Rankings');
      await waitForText(page, 'Included in Platinum');
    },
  },
  { name: 'compare', login: 'platinum', run: ({ page }) => showComparedFigure(page, 'Top prize') },
  {
    name: 'compare-odds',
    login: 'platinum',
    run: ({ page }) => showComparedFigure(page, 'Back per $1 (est.)'),
  },
];
