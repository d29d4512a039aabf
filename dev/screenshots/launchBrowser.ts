import { chromium, type Browser } from 'playwright-core';
import { LOOPBACK_HOST } from '../ports';
import { requireExecutable } from '../prerequisites';

/** Launches a headless Chromium that resolves no outside host. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? requireExecutable('chromium'),
    args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`, '--disable-gpu'],
  });
}
