import fc from 'fast-check';
import { packClaimPages, unpackClaimPages } from './claimPages';

const HEADER = { importId: 'import-1', asOfDate: '2026-06-01' };
const FIRESTORE_MAX_FIELD_BYTES = 1_048_487;

function buildStore(id, name) {
  return {
    id,
    name,
    address: '1 Main St',
    city: 'Waco',
    zipCode: '76701',
    position: null,
    winnerCount: 1,
  };
}

function buildClaim(storeId) {
  return { gameId: '1001', amount: 500, claimDate: '2026-05-30', storeId };
}

const LARGE_DATA = { stores: [buildStore('store-1', '😀'.repeat(600_000))], claims: [] };

test('unpacks what it packed, in the same order', () => {
  const storeArbitrary = fc.record({
    id: fc.string(),
    name: fc.string({ unit: 'binary' }),
    address: fc.string(),
    city: fc.constantFrom('Waco', 'Tyler'),
    zipCode: fc.constantFrom('76701', '75701'),
    position: fc.option(fc.record({ latitude: fc.integer(), longitude: fc.integer() })),
    winnerCount: fc.nat(),
  });
  const dataArbitrary = fc
    .uniqueArray(storeArbitrary, { selector: ({ id }) => id })
    .chain((stores) => {
      const claimArbitrary = fc.record({
        gameId: fc.constantFrom('1001', '1002'),
        amount: fc.constantFrom(500, 1_000_000),
        claimDate: fc.constantFrom('2026-05-30', '2026-06-01'),
        storeId: fc.constantFrom(null, ...stores.map(({ id }) => id)),
      });
      return fc.array(claimArbitrary).map((claims) => ({ stores, claims }));
    });

  fc.assert(
    fc.property(dataArbitrary, (data) => {
      expect(unpackClaimPages(packClaimPages(data, HEADER))).toEqual(data);
    }),
    { seed: 1 },
  );
});

test('keeps each page of 4-byte characters well-formed and under the size limit', () => {
  const pages = packClaimPages(LARGE_DATA, HEADER);

  expect(pages).toHaveLength(3);
  for (const { payload } of pages) {
    expect(payload.isWellFormed()).toBe(true);
    expect(Buffer.byteLength(payload)).toBeLessThan(FIRESTORE_MAX_FIELD_BYTES);
  }
});

test('accepts pages in any order', () => {
  expect(unpackClaimPages(packClaimPages(LARGE_DATA, HEADER).reverse())).toEqual(LARGE_DATA);
});

test('refuses pages of two imports', () => {
  const [firstPage, ...otherPages] = packClaimPages(LARGE_DATA, HEADER);
  const mixedPages = [{ ...firstPage, importId: 'import-2' }, ...otherPages];

  expect(() => unpackClaimPages(mixedPages)).toThrow('must share one importId');
});

test.each([[[]], [[0, 1]], [[1, 2]], [[0, 1, 1]]])(
  'refuses the page indexes %j of 3',
  (indexes) => {
    const pages = packClaimPages(LARGE_DATA, HEADER);

    expect(() => unpackClaimPages(indexes.map((index) => pages[index]))).toThrow('incomplete');
  },
);

test('refuses to pack a claim of an unknown store', () => {
  const data = { stores: [], claims: [buildClaim('store-9')] };

  expect(() => packClaimPages(data, HEADER)).toThrow('"store-9" is not in stores');
});
