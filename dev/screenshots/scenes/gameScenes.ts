import type { Page } from 'playwright-core';
import type { Scene } from '../scene';
import { pressText, waitForText } from '../sceneActions';

/** Matches "3 of 5" but not "5 of 5". */
const SOME_TOP_PRIZES_CLAIMED = /^(\d+) of (?!\1$)\d+$/;

function waitForGames(page: Page): Promise<void> {
  return waitForText(page, /Odds 1 in/);
}

async function searchGames(page: Page, searchQuery: string): Promise<void> {
  await page.getByRole('searchbox').fill(searchQuery);
}

/** Opens the first search result whose card holds cardText. */
async function openGame(page: Page, cardText: string | RegExp): Promise<void> {
  await searchGames(page, 'loteria');
  await page
    .getByTestId(/^game-/)
    .filter({ has: page.getByText(cardText) })
    .first()
    .click();
  await waitForText(page, 'Game facts');
}

async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

function buildDetailScene(name: string, login: Scene['login'], firstText: string | RegExp): Scene {
  return {
    name,
    login,
    async run({ page }) {
      await openGame(page, SOME_TOP_PRIZES_CLAIMED);
      await waitForText(page, 'See on map');
      await scrollToText(page, firstText);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'games', login: 'platinum', run: ({ page }) => waitForGames(page) },
  { name: 'games-search', login: 'platinum', run: ({ page }) => searchGames(page, 'loteria') },
  {
    name: 'games-silver',
    login: 'silver',
    async run({ page }) {
      await page.getByLabel('$10', { exact: true }).click();
      await page.getByTestId('ad-banner').first().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'games-sort',
    login: 'platinum',
    async run({ page }) {
      await page.getByLabel('Sort games').click();
      await waitForText(page, 'Highest score');
    },
  },
  { name: 'games-empty', login: 'gold', run: ({ page }) => searchGames(page, 'powerball') },
  {
    name: 'games-offline',
    login: 'gold',
    prepare: ({ firestore }) => firestore.doc('catalog/current').update({ staleAt: 0 }),
    async run({ page, goOffline }) {
      await waitForGames(page);
      await goOffline();
      await waitForText(page, "You're offline");
    },
  },
  {
    name: 'games-no-import',
    login: 'gold',
    prepare: ({ firestore }) => firestore.doc('catalog/current').delete(),
    run: ({ page }) => waitForText(page, 'No game data has been published yet.'),
  },
  {
    name: 'games-error',
    login: 'gold',
    prepare: ({ firestore }) => firestore.doc('catalog/current').update({ games: null }),
    run: ({ page }) => waitForText(page, 'Could not load the games.'),
  },
  {
    name: 'game-detail',
    login: 'platinum',
    async run({ page }) {
      await openGame(page, SOME_TOP_PRIZES_CLAIMED);
      await page.getByTestId('history-plot').waitFor();
    },
  },
  buildDetailScene('game-detail-score', 'platinum', /^Winning .* or more/),
  buildDetailScene('game-detail-stores', 'gold', 'Game facts'),
  {
    name: 'game-detail-closing',
    login: 'gold',
    async run({ page }) {
      await openGame(page, 'No top prizes left');
      await page.getByTestId('history-plot').waitFor();
    },
  },
  {
    name: 'game-detail-method',
    login: 'gold',
    async run({ page }) {
      await openGame(page, 'Odds');
      await pressText(page, 'How we calculate this');
      await waitForText(page, 'Tickets left and sold');
    },
  },
  {
    name: 'game-detail-offline',
    login: 'gold',
    async run({ page, goOffline }) {
      await waitForGames(page);
      await goOffline();
      await openGame(page, 'Odds');
      await waitForText(page, 'Could not load the history');
    },
  },
  {
    name: 'game-detail-locked',
    login: 'silver',
    async run({ page }) {
      await searchGames(page, 'loteria');
      await pressText(page, /Unlock with Gold/);
      await waitForText(page, 'Included in Gold');
    },
  },
];
