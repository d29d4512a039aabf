import type { Firestore } from 'firebase-admin/firestore';
import type { Page } from 'playwright-core';
import type { SmtpInbox } from '../smtpInbox';
import type { TEST_ACCOUNTS } from '../testAccounts';

export interface NetworkControls {
  /** The device reports no connection, and every request fails. */
  goOffline(): Promise<void>;
  /** The device stays online, and every new request to `service` fails. */
  failRequests(service: 'auth' | 'firestore' | 'functions'): Promise<void>;
  /** Accepts the console errors of failed requests, such as a call that the server refuses. */
  allowRequestErrors(): void;
}

export interface SceneContext extends NetworkControls {
  page: Page;
  /** The Admin SDK. */
  firestore: Firestore;
  inbox: SmtpInbox;
}

/** One state of one screen. Each file scenes/<feature>Scenes.ts exports `scenes: Scene[]`. */
export interface Scene {
  /** In kebab case. It starts the screenshot's file name. */
  name: string;
  /** The userId of a test login, or null to stay signed out. */
  login: (typeof TEST_ACCOUNTS)[number]['userId'] | null;
  /** Runs before the app opens. Of the imported data, it may change only catalog/current. */
  prepare?(context: SceneContext): Promise<unknown>;
  /** Runs after sign-in, and ends by waiting for the content that the screenshot must show. */
  run(context: SceneContext): Promise<unknown>;
}
