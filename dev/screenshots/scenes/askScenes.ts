import { DAILY_QUESTION_LIMIT, MAX_QUESTION_LENGTH } from '@prizetally/domain/ask';
import { getCounterReference } from '@prizetally/functions/src/ask/callable/quota';
import { getTexasDate } from '@prizetally/functions/src/texasTime';
import type { Page } from 'playwright-core';
import type { Scene } from '../scene';
import { pressText, waitForText } from '../sceneActions';

const RANKING_QUESTION = 'which $5 games have the best odds';

async function openAsk(page: Page): Promise<void> {
  await page.getByLabel('Ask', { exact: true }).click();
  await waitForText(page, /questions left today/);
}

async function sendQuestion(page: Page, question: string): Promise<void> {
  await page.getByLabel('Your question').fill(question);
  await page.getByLabel('Send', { exact: true }).click();
  await waitForText(page, question);
}

async function askQuestion(page: Page, question: string): Promise<void> {
  await sendQuestion(page, question);
  await page.getByText('Checking the data').waitFor({ state: 'hidden' });
}

function buildChatScene(name: string, login: Scene['login'], questions: string[]): Scene {
  return {
    name,
    login,
    async run({ page }) {
      await openAsk(page);
      for (const question of questions) await askQuestion(page, question);
    },
  };
}

export const scenes: Scene[] = [
  buildChatScene('ask-starters', 'gold', []),
  buildChatScene('ask-ranking', 'gold', [RANKING_QUESTION]),
  buildChatScene('ask-stores', 'gold', ['latest top prizes sold in houston']),
  buildChatScene('ask-refusal', 'gold', ['which ticket will win tomorrow']),
  buildChatScene('ask-clarification', 'gold', ['powerball numbers', 'winning stores near me']),
  buildChatScene('ask-helpline', 'silver', ['best odds on $20 games', 'I cannot stop playing']),
  {
    ...buildChatScene('ask-limit', 'gold', [RANKING_QUESTION]),
    prepare: () =>
      getCounterReference('gold').set({
        date: getTexasDate(Date.now()),
        questionCount: DAILY_QUESTION_LIMIT - 1,
      }),
  },
  {
    name: 'ask-game',
    login: 'gold',
    async run({ page }) {
      await page.getByRole('searchbox').fill('loteria');
      await page
        .getByTestId(/^game-/)
        .filter({ hasText: '$1M' })
        .first()
        .click();
      await pressText(page, 'Ask about this game');
      await askQuestion(page, 'any jackpots left');
      await askQuestion(page, 'where were they sold');
    },
  },
  {
    name: 'ask-pending',
    login: 'gold',
    async run({ page }) {
      await openAsk(page);
      // A handler that neither continues nor fulfills the request leaves it pending.
      await page.route('**/ask', () => undefined);
      await sendQuestion(page, RANKING_QUESTION);
      await page.getByLabel('Your question').fill('and '.repeat(MAX_QUESTION_LENGTH / 2));
      await waitForText(page, /Too long by/);
    },
  },
  {
    name: 'ask-failed',
    login: 'gold',
    async run({ page, failRequests }) {
      await openAsk(page);
      await failRequests('functions');
      await askQuestion(page, RANKING_QUESTION);
    },
  },
  {
    name: 'ask-locked',
    login: 'gold',
    async run({ page, firestore }) {
      await openAsk(page);
      await firestore.doc('users/gold').update({ tier: 'none' });
      await waitForText(page, /Choose a plan to ask/);
    },
  },
  {
    name: 'ask-offline',
    login: 'gold',
    async run({ page, goOffline }) {
      await openAsk(page);
      await goOffline();
      await waitForText(page, 'Needs a connection.');
    },
  },
];
