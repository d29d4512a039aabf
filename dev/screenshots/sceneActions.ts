import type { Page } from 'playwright-core';

// Screens below the top of the navigation stack stay in the DOM, so each helper takes the first
// visible match.

export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function pressText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text, { exact: true }).filter({ visible: true }).first().click();
}
