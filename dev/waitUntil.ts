import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

/** Polls a starting server. Returns false on a timeout, or as soon as `hasFailed` is true. */
export async function waitUntil(
  isReady: () => boolean | Promise<boolean>,
  hasFailed: () => boolean,
): Promise<boolean> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!hasFailed() && Date.now() < deadline) {
    if (await isReady()) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
