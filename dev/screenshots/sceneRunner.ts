import { getFirestore } from 'firebase-admin/firestore';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { getEmulatorAdminApp } from '../emulators/adminApp';
import { startExpoServer } from '../expoServer';
import { BUILD_DIRECTORY } from '../paths';
import { findFreePort } from '../ports';
import type { SmtpInbox } from '../smtpInbox';
import { TEST_ACCOUNTS } from '../testAccounts';
import { launchBrowser } from './launchBrowser';
import { monitorPage } from './monitorPage';
import type { Scene, SceneContext } from './scene';
import { createDataReset } from './sceneData';

export const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
] as const;

/** The first page load includes Metro's build of the bundle. */
export const PAGE_LOAD_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 45_000;
const PHONE_OPTIONS: BrowserContextOptions = {
  deviceScaleFactor: 2,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
};
/** Expo's overlays would cover the tab bar. monitorPage reports the same errors. */
const HIDE_OVERLAYS_CSS =
  '#error-overlay, #error-toast, .__expo_fast_refresh { display: none !important }';

export interface SceneRunner {
  /**
   * Runs `scene` on reset data in a new browser profile, then `capturePage`, even if a step failed.
   * Returns the messages of the failed step, of uncaught exceptions and of console errors.
   */
  runScene(
    scene: Scene,
    options: BrowserContextOptions,
    capturePage?: (page: Page) => Promise<void>,
  ): Promise<string[]>;
  stop(): Promise<unknown>;
}

async function runSteps(scene: Scene, context: SceneContext, previewUrl: string): Promise<void> {
  const { page } = context;
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await scene.prepare?.(context);
  await page.goto(previewUrl, { timeout: PAGE_LOAD_TIMEOUT_MS });
  await page.addStyleTag({ content: HIDE_OVERLAYS_CSS });

  const loginBar = page.getByTestId('test-logins');
  const login = TEST_ACCOUNTS.find(({ userId }) => userId === scene.login);
  await loginBar.getByText(login?.label ?? 'Hide', { exact: true }).click();
  await loginBar.waitFor({ state: 'hidden' });
  await scene.run(context);
}

/** Starts the preview and a browser. The emulators must be running and hold the imported data. */
export async function startSceneRunner(inbox: SmtpInbox): Promise<SceneRunner> {
  const firestore = getFirestore(getEmulatorAdminApp());
  const resetData = await createDataReset(firestore);
  const browser = await launchBrowser();
  const preview = await startExpoServer({
    entryPoint: 'preview',
    port: await findFreePort(),
    outputStream: createWriteStream(path.join(BUILD_DIRECTORY, 'preview.log')),
  });

  return {
    async runScene(scene, options, capturePage) {
      await resetData();
      const page = await browser.newPage({ ...PHONE_OPTIONS, ...options });
      const { errors, networkControls } = monitorPage(page);
      const context = { page, firestore, inbox, ...networkControls };
      await runSteps(scene, context, preview.url).catch((error) => errors.push(String(error)));
      await capturePage?.(page);
      await page.close();
      return errors;
    },
    stop: () => Promise.all([browser.close(), preview.stop()]),
  };
}
