import type { Page } from 'playwright-core';
import type { Scene } from '../scene';
import { pressText, waitForText } from '../sceneActions';

const LIST_TITLE = /top prizes? in view/;

async function pressLabel(page: Page, label: string | RegExp): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).first().click();
}

async function openMap(page: Page): Promise<void> {
  await pressLabel(page, 'Map tab');
  await waitForText(page, LIST_TITLE);
}

async function searchStores(page: Page, searchQuery: string): Promise<void> {
  await pressLabel(page, 'Search stores');
  await page.getByPlaceholder('City, ZIP code or store').fill(searchQuery);
}

async function locateUser(page: Page): Promise<void> {
  await pressLabel(page, 'Show my location');
  await waitForText(page, /About.\d+.mi/);
}

function buildMapScene(name: string, runSteps: Scene['run']): Scene {
  return {
    name,
    login: 'gold',
    async run(context) {
      await openMap(context.page);
      await runSteps(context);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'map', login: 'gold', run: ({ page }) => openMap(page) },
  buildMapScene('map-large-prizes', ({ page }) => pressText(page, '$10K+')),
  buildMapScene('map-near-user', ({ page }) => locateUser(page)),
  buildMapScene('map-pin-stores', async ({ page }) => {
    await locateUser(page);
    await page
      .getByLabel(/at \d+ stores/)
      .last()
      .dispatchEvent('click');
    await waitForText(page, /stores in this area/);
  }),
  buildMapScene('map-list-largest', async ({ page }) => {
    await pressLabel(page, 'Expand the list');
    await pressLabel(page, 'Sort top prizes');
    await pressText(page, 'Largest');
  }),
  buildMapScene('map-search', async ({ page }) => {
    await searchStores(page, 'san');
    await waitForText(page, 'Show on map');
  }),
  buildMapScene('map-game-empty', async ({ page }) => {
    await locateUser(page);
    await pressLabel(page, 'Game');
    await page.getByRole('dialog').getByText('$100', { exact: true }).first().click();
    await waitForText(page, LIST_TITLE);
  }),
  buildMapScene('map-offline', async ({ page, goOffline }) => {
    await goOffline();
    await page
      .getByTestId('claim-list')
      .getByText(/offline/)
      .waitFor();
  }),
  buildMapScene('store-detail', async ({ page }) => {
    await locateUser(page);
    await page.getByTestId('claim-list').getByRole('button').first().click();
    await waitForText(page, 'Total won');
  }),
  {
    name: 'store-detail-silver',
    login: 'silver',
    async run({ page, firestore }) {
      const claims = await firestore
        .collection('claims')
        .orderBy('claimDate', 'desc')
        .limit(500)
        .get();
      const claim = claims.docs.find((document) => document.get('price') === 5);
      await page.getByRole('searchbox').fill(claim?.get('gameId'));
      await page.getByText(`#${claim?.get('gameId')}`).click();
      await pressText(page, claim?.get('storeName'));
      await waitForText(page, 'In your $1 and $5 games only');
    },
  },
  {
    name: 'map-failed',
    login: 'gold',
    async run({ page, goOffline }) {
      await page.getByTestId('games-list').waitFor();
      await goOffline();
      await pressLabel(page, 'Map tab');
      await waitForText(page, 'Could not load the winning stores.');
    },
  },
  {
    name: 'map-locked',
    login: 'silver',
    async run({ page }) {
      await pressLabel(page, 'Map tab');
      await waitForText(page, 'Included in Gold');
    },
  },
];
