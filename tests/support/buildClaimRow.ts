import type { ClaimRow } from '../../dev/sample-site/claimRow';

let nextPackNumber = 1;

/** Returns a claim on buildGame's default game. Each call has a new packNumber, hence a new id. */
export function buildClaimRow(overrides: Partial<ClaimRow> = {}): ClaimRow {
  return {
    gameNumber: 1001,
    claimDate: '2026-05-20',
    storeName: 'SUNRISE FOOD MART',
    address: '100 MAIN ST',
    city: 'HOUSTON',
    zipCode: '77002',
    packNumber: nextPackNumber++,
    ticketNumber: 1,
    ...overrides,
  };
}
