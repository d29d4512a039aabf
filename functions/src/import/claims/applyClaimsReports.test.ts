import fc from 'fast-check';
import { buildGame } from '../../../../tests/support/buildGame';
import { applyClaimsReports, EMPTY_CLAIM_STATE } from './applyClaimsReports';

function buildClaim(ticketNumber, { claimDate = '2026-05-30', ...overrides } = {}) {
  const retailer = {
    name: 'SUPER K',
    address: '101 15TH ST',
    city: 'WACO',
    zipCode: '76701',
    ...overrides,
  };
  return { claimDate, retailer, packNumber: 7, ticketNumber };
}

/** Each argument is the content of one download of the game's claims file. */
function applyDownloads(...downloads) {
  return downloads.reduce(
    (state, claims) => applyClaimsReports(state, [{ game: buildGame(), claims }]),
    EMPTY_CLAIM_STATE,
  );
}

test("creates a claim of the game's top prize at a readable store", () => {
  const { stores, claims } = applyDownloads([buildClaim(1)]);

  expect(stores).toMatchObject([
    { name: 'Super K', address: '101 15th St', city: 'Waco', winnerCount: 1 },
  ]);
  expect(claims).toEqual([
    { id: '1001-7-1', gameId: '1001', amount: 500, claimDate: '2026-05-30', storeId: stores[0].id },
  ]);
});

test('counts a repeated claim once', () => {
  expect(applyDownloads([buildClaim(1), buildClaim(1)], [buildClaim(1)])).toEqual(
    applyDownloads([buildClaim(1)]),
  );
});

test('keeps a claim that a later file lacks', () => {
  expect(applyDownloads([buildClaim(1)], [buildClaim(2)]).claims).toHaveLength(2);
});

describe('a file that is cut inside its last ticket number', () => {
  test.each([
    [6, 60],
    [60, 6],
  ])('gives one claim when ticket %d is later read as %d', (firstNumber, secondNumber) => {
    const { stores } = applyDownloads([buildClaim(firstNumber)], [buildClaim(secondNumber)]);

    expect(stores).toMatchObject([{ winnerCount: 1 }]);
  });

  test.each([
    [6, 60],
    [60, 61],
  ])('hides neither ticket %d nor %d of the complete file', (firstNumber, secondNumber) => {
    const completeFile = [buildClaim(firstNumber), buildClaim(secondNumber)];

    expect(applyDownloads([buildClaim(6)], completeFile, completeFile).claims).toHaveLength(2);
  });
});

test("keeps a claim that precedes the game's start date", () => {
  expect(applyDownloads([buildClaim(1, { claimDate: '2025-05-31' })]).claims).toHaveLength(1);
});

test('creates no store for a claim that the lottery issued', () => {
  const state = applyDownloads([{ ...buildClaim(1), retailer: null }]);

  expect(state).toMatchObject({ stores: [], claims: [{ storeId: null }] });
});

test.each([
  [{ address: '101 15TH ST' }, { address: '101 15th St' }, 1],
  [{ address: '7602 A S W MAIN' }, { address: '7602A SW MAIN' }, 1],
  [{ address: "5 I-20 O'HARA" }, { address: '5 I–20 O’HARA' }, 1],
  [{ name: 'SUPER K' }, { name: 'CORNER STORE', city: 'BELLMEAD' }, 1],
  [{ address: '101 15TH ST' }, { address: '1011 5TH ST' }, 2],
  [{ zipCode: '76701' }, { zipCode: '76704' }, 2],
])('%j and %j give a store count of %d', (first, second, expectedCount) => {
  expect(applyDownloads([buildClaim(1, first), buildClaim(2, second)]).stores).toHaveLength(
    expectedCount,
  );
});

test('gives a valid document id to an address with a slash', () => {
  const { stores } = applyDownloads([buildClaim(1, { address: '12 1/2 MAIN ST' })]);

  expect(stores[0].id).toMatch(/^[0-9a-f]+$/);
});

test('names a store after its newest claim, in any order of downloads', () => {
  const claims = [
    buildClaim(3, { name: 'OLD NAME', claimDate: '2026-05-01' }),
    buildClaim(1, { name: 'SAME DAY NAME' }),
    buildClaim(2, { name: 'NEW NAME' }),
  ];
  const property = fc.property(fc.shuffledSubarray(claims, { minLength: 3 }), (shuffledClaims) => {
    const { stores } = applyDownloads(...shuffledClaims.map((claim) => [claim]));

    expect(stores).toMatchObject([{ name: 'New Name', winnerCount: 3 }]);
  });

  fc.assert(property, { seed: 1, numRuns: 30 });
});
