import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { EMULATOR_PROJECT_ID } from '../../dev/emulators/projectId';
import { seedAccount, type AccountOptions } from '../../dev/emulators/seedAccount';
import { ROOT_DIRECTORY } from '../../dev/paths';
import { adminFirestore, resetEmulators } from '../support/emulators';

export const CALLER_ID = 'caller';

const ACCOUNTS: Record<string, AccountOptions> = {
  none: { tier: 'none' },
  silver: { tier: 'silver', pricePoint: 5 },
  gold: { tier: 'gold' },
  platinum: { tier: 'platinum' },
  'expired silver': { tier: 'silver', pricePoint: 5, isExpired: true },
  'expired gold': { tier: 'gold', isExpired: true },
  'expired platinum': { tier: 'platinum', isExpired: true },
};

export const ACCOUNT_CALLERS = Object.keys(ACCOUNTS);
export const ALL_CALLERS = ['signed out', 'no account', ...ACCOUNT_CALLERS];

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8') },
  });
});
beforeEach(resetEmulators);
afterAll(() => environment.cleanup());

/** Seeds the account of `caller`, one of ALL_CALLERS, and returns that caller's client. */
export async function createClient(caller: string) {
  if (caller === 'signed out') return environment.unauthenticatedContext().firestore();
  if (caller !== 'no account') await seedAccount({ userId: CALLER_ID, ...ACCOUNTS[caller] });
  return environment.authenticatedContext(CALLER_ID).firestore();
}

type Client = Awaited<ReturnType<typeof createClient>>;

/** Returns false for permission-denied, and rethrows any other failure. */
export async function isAllowed(request: Promise<unknown>) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** Tries each operation on documentPath with `data`, and returns the names of the allowed ones. */
export async function listAllowedOperations(client: Client, documentPath: string, data: object) {
  const reference = client.doc(documentPath);
  const isCreateAllowed = await isAllowed(reference.set(data));
  await adminFirestore.doc(documentPath).set(data);
  const results = {
    get: await isAllowed(reference.get({ source: 'server' })),
    list: await isAllowed(reference.parent.get({ source: 'server' })),
    create: isCreateAllowed,
    update: await isAllowed(reference.update(data)),
    delete: await isAllowed(reference.delete()),
  };
  return Object.entries(results).flatMap(([operation, result]) => (result ? [operation] : []));
}
