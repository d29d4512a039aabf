import { ALL_CALLERS, CALLER_ID, createClient, listAllowedOperations } from './rulesEnvironment';

const SERVER_COLLECTIONS = [
  'alertRuns',
  'entitlements',
  'importClaimIds',
  'importEvents',
  'importRuns',
  'importState',
  'pendingDeletions',
  'rateLimits',
  'signInCodes',
  `users/${CALLER_ID}/askCounters`,
];

test.each(ALL_CALLERS)(
  "denies every operation on the server's collections for %s",
  async (caller) => {
    const client = await createClient(caller);

    const allowedOperations = await Promise.all(
      SERVER_COLLECTIONS.map(async (path) => {
        const operations = await listAllowedOperations(client, `${path}/${CALLER_ID}`, {
          userId: CALLER_ID,
        });
        return operations.map((operation) => `${operation} ${path}`);
      }),
    );

    expect(allowedOperations.flat()).toEqual([]);
  },
);
