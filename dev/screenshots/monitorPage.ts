import type { Page } from 'playwright-core';
import type { NetworkControls } from './scene';

/** What Chromium and the Firestore SDK log when a request fails. */
const REQUEST_ERROR_PATTERN =
  /Failed to load resource|WebSocket connection|Could not reach Cloud Firestore/;

interface PageMonitor {
  /** Every uncaught exception and unexpected console error so far. */
  errors: string[];
  networkControls: NetworkControls;
}

export function monitorPage(page: Page): PageMonitor {
  const errors: string[] = [];
  let isRequestErrorAllowed = false;
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    const isAllowed = isRequestErrorAllowed && REQUEST_ERROR_PATTERN.test(message.text());
    if (message.type() === 'error' && !isAllowed) errors.push(message.text());
  });

  function allowRequestErrors(): void {
    isRequestErrorAllowed = true;
  }

  const networkControls: NetworkControls = {
    allowRequestErrors,
    async goOffline() {
      allowRequestErrors();
      await page.context().setOffline(true);
    },
    async failRequests(service) {
      allowRequestErrors();
      const port = process.env[`EXPO_PUBLIC_${service.toUpperCase()}_PORT`];
      await page.route(
        (url) => url.port === port,
        (route) => route.abort('connectionrefused'),
      );
    },
  };
  return { errors, networkControls };
}
