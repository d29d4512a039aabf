import {
  ACCOUNT_CALLERS,
  ALL_CALLERS,
  createClient,
  isAllowed,
  listAllowedOperations,
} from './rulesEnvironment';

const PAID_CALLERS = ['silver', 'gold', 'platinum'];
const ALL_GAMES_CALLERS = ['gold', 'platinum'];
const PRICED_COLLECTIONS = ['games', 'gameDailies', 'claims'];
const READ_OPERATIONS = ['get', 'list'];

describe.each([
  { path: 'catalog/current', readers: ACCOUNT_CALLERS, operations: ['get'] },
  { path: 'games/1001', readers: ALL_GAMES_CALLERS, operations: READ_OPERATIONS },
  { path: 'gameDailies/1001', readers: ALL_GAMES_CALLERS, operations: READ_OPERATIONS },
  { path: 'claims/1001-1-1', readers: ALL_GAMES_CALLERS, operations: READ_OPERATIONS },
  { path: 'stores/store', readers: PAID_CALLERS, operations: ['get'] },
  { path: 'claimPages/0', readers: ALL_GAMES_CALLERS, operations: READ_OPERATIONS },
  { path: 'snapshots/2026-06-01', readers: PAID_CALLERS, operations: READ_OPERATIONS },
  { path: 'snapshotDetails/2026-06-01', readers: ALL_GAMES_CALLERS, operations: READ_OPERATIONS },
  { path: 'scores/2026-06-01', readers: ['platinum'], operations: READ_OPERATIONS },
])('$path with a price of 10', ({ path, readers, operations }) => {
  test.each(readers)(`allows only ${operations.join(' and ')} for %s`, async (caller) => {
    const client = await createClient(caller);

    expect(await listAllowedOperations(client, path, { price: 10 })).toEqual(operations);
  });

  test.each(ALL_CALLERS.filter((caller) => !readers.includes(caller)))(
    'denies every operation for %s',
    async (caller) => {
      const client = await createClient(caller);

      expect(await listAllowedOperations(client, path, { price: 10 })).toEqual([]);
    },
  );

  test.each(readers)('reports a missing document to %s', async (caller) => {
    const client = await createClient(caller);

    expect((await client.doc(path).get()).exists).toBe(false);
  });
});

describe.each(PRICED_COLLECTIONS)('%s for Silver with pricePoint 5', (collectionId) => {
  test.each([1, 5])('allows only get of a document with a price of %d', async (price) => {
    const client = await createClient('silver');

    expect(await listAllowedOperations(client, `${collectionId}/1`, { price })).toEqual(['get']);
  });

  test.each([1, 5])('denies a price of %d after the expiry', async (price) => {
    const client = await createClient('expired silver');

    expect(await listAllowedOperations(client, `${collectionId}/1`, { price })).toEqual([]);
  });

  test.each([
    { prices: [5], expected: true },
    { prices: [1, 5], expected: true },
    { prices: [10], expected: false },
    { prices: [1, 5, 10], expected: false },
  ])('a query for the prices $prices is allowed: $expected', async ({ prices, expected }) => {
    const client = await createClient('silver');
    const query = client.collection(collectionId).where('price', 'in', prices);

    expect(await isAllowed(query.get())).toBe(expected);
  });

  test('reports a missing document', async () => {
    const client = await createClient('silver');

    expect((await client.doc(`${collectionId}/missing`).get()).exists).toBe(false);
  });
});
