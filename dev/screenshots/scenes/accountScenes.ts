import { Timestamp } from 'firebase-admin/firestore';
import type { Page } from 'playwright-core';
import type { Scene } from '../scene';
import { pressText, waitForText } from '../sceneActions';

const ADULT_BIRTH_DATE = '04091985';
const MINOR_BIRTH_DATE = `0409${new Date().getFullYear() - 15}`;

async function submitBirthDate(page: Page, digits: string): Promise<void> {
  await page.getByLabel('Birth date').pressSequentially(digits);
  await pressText(page, 'Continue');
}

async function requestCode(page: Page): Promise<void> {
  await submitBirthDate(page, ADULT_BIRTH_DATE);
  await page.getByLabel('Email address').fill('maria.gonzalez@example.com');
  await pressText(page, 'Send code');
}

/** Presses each of `labels` in order, then waits for expectedText. */
function buildPressScene(
  name: string,
  login: Scene['login'],
  labels: string[],
  expectedText: string,
): Scene {
  return {
    name,
    login,
    async run({ page }) {
      for (const label of labels) await pressText(page, label);
      await waitForText(page, expectedText);
    },
  };
}

function buildBirthDateScene(name: string, digits: string, expectedText: string): Scene {
  return {
    name,
    login: null,
    async run({ page }) {
      await submitBirthDate(page, digits);
      await waitForText(page, expectedText);
    },
  };
}

export const scenes: Scene[] = [
  buildPressScene('age-gate', null, [], 'Birth date'),
  buildBirthDateScene('age-gate-invalid', '02301990', 'Enter a real date'),
  buildBirthDateScene('age-gate-confirm', MINOR_BIRTH_DATE, 'That makes you under 18'),
  {
    name: 'age-gate-blocked',
    login: null,
    async run({ page }) {
      await submitBirthDate(page, MINOR_BIRTH_DATE);
      await pressText(page, "Yes, that's my birth date");
      await waitForText(page, 'for adults only');
    },
  },
  buildBirthDateScene('sign-in', ADULT_BIRTH_DATE, 'Send code'),
  {
    name: 'sign-in-failed',
    login: null,
    async run({ page, failRequests }) {
      await failRequests('functions');
      await requestCode(page);
      await waitForText(page, 'Could not send the code');
    },
  },
  {
    name: 'sign-in-wrong-code',
    login: null,
    async run({ page, inbox, allowRequestErrors }) {
      allowRequestErrors();
      await requestCode(page);
      await waitForText(page, 'Check your email');
      const wrongCode = inbox.messages.at(-1)?.signInCode === '482913' ? '482914' : '482913';
      await page.getByLabel('6-digit code').fill(wrongCode);
      await waitForText(page, '2 tries left');
    },
  },
  buildPressScene('tier-picker', 'no-plan', [], '$4.99'),
  buildPressScene('tier-picker-silver', 'no-plan', ['Silver', '$5'], 'Continue with Silver'),
  buildPressScene('tier-picker-current', 'gold', ['Settings', 'Change plan'], '$4.99'),
  {
    name: 'tier-picker-expired-offline',
    login: 'expired',
    async run({ page, goOffline }) {
      await waitForText(page, '$4.99');
      await goOffline();
      await waitForText(page, "You're offline");
    },
  },
  buildPressScene('settings', 'platinum', ['Settings'], 'Active until'),
  buildPressScene('settings-no-plan', 'no-plan', ['Not now', 'Settings'], 'No plan'),
  buildPressScene('settings-price', 'silver', ['Settings', 'Ticket price'], 'once every 30 days'),
  {
    ...buildPressScene('settings-price-locked', 'silver', ['Settings', 'Ticket price'], 'again on'),
    prepare: ({ firestore }) =>
      firestore.doc('users/silver').update({ pricePointChangedAt: Timestamp.now() }),
  },
  buildPressScene('settings-responsible', 'gold', ['Settings', 'Responsible play'], 'Save limit'),
  buildPressScene('settings-about', 'gold', ['Settings', 'About PrizeTally'], 'GeoNames'),
  buildPressScene('settings-sign-out', 'gold', ['Settings', 'Sign out'], 'Sign out?'),
  buildPressScene('settings-delete', 'gold', ['Settings', 'Delete account'], 'This erases'),
  buildPressScene(
    'settings-deleted',
    'gold',
    ['Settings', 'Delete account', 'Delete my account', 'Hide'],
    'Your account is deleted',
  ),
  {
    ...buildPressScene('settings-deletion-unconfirmed', null, [], 'may still exist'),
    prepare: ({ page }) =>
      page.addInitScript(
        (text) => localStorage.setItem('device/deletingUserId', text),
        JSON.stringify({ formatVersion: 1, value: 'gold' }),
      ),
  },
];
