import { createHash } from 'node:crypto';
import type { Claim, ClaimSummary } from '@prizetally/domain/claim';
import type { Game } from '@prizetally/domain/game';
import { indexById } from '@prizetally/domain/indexById';
import type { Store } from '@prizetally/domain/store';
import type { ReportedClaim, Retailer } from '../parse/parseClaimsReport';
import { findStorePosition } from './findStorePosition';
import { toReadableCase } from './toReadableCase';

/** 48 bits: short in the claim pages, and a collision among 30,000 stores is 1 in 600,000. */
const STORE_ID_LENGTH = 12;

type IdentifiedClaim = ClaimSummary & Pick<Claim, 'id'>;

/** Both arrays only grow, and keep their order. */
export interface ClaimState {
  stores: Store[];
  claims: IdentifiedClaim[];
}

export const EMPTY_CLAIM_STATE: ClaimState = { stores: [], claims: [] };

export interface ClaimsReport {
  game: Game;
  claims: ReportedClaim[];
}

type NewClaim = Pick<Claim, 'id'> & Pick<ReportedClaim, 'claimDate' | 'retailer'>;

interface StoreClaims {
  winnerCount: number;
  newestClaim: IdentifiedClaim;
}

/** Ignores case and spaces, except between digits: "101 15TH ST" is not "1011 5TH ST". */
function getStoreId({ address, zipCode }: Retailer): string {
  const addressKey = address
    .toUpperCase()
    .replace(/\p{Pd}/gu, '-')
    .replace(/[‘’]/g, "'")
    .replace(/(?<!\d) | (?!\d)/g, '');
  const hash = createHash('sha256').update(`${zipCode} ${addressKey}`);
  return hash.digest('hex').slice(0, STORE_ID_LENGTH);
}

function buildStore(id: string, retailer: Retailer, winnerCount: number): Store {
  return {
    id,
    name: toReadableCase(retailer.name),
    address: toReadableCase(retailer.address),
    city: toReadableCase(retailer.city),
    zipCode: retailer.zipCode,
    position: findStorePosition(retailer),
    winnerCount,
  };
}

/** The id breaks a tie, so that a store's name does not depend on the order of downloads. */
function isNewerClaim(claim: IdentifiedClaim, other: IdentifiedClaim): boolean {
  return claim.claimDate === other.claimDate
    ? claim.id > other.id
    : claim.claimDate > other.claimDate;
}

function summarizeStoreClaims(claims: readonly IdentifiedClaim[]): Map<string, StoreClaims> {
  const summaries = new Map<string, StoreClaims>();
  for (const claim of claims) {
    if (claim.storeId === null) continue;
    const summary = summaries.get(claim.storeId) ?? { winnerCount: 0, newestClaim: claim };
    summary.winnerCount += 1;
    if (isNewerClaim(claim, summary.newestClaim)) summary.newestClaim = claim;
    summaries.set(claim.storeId, summary);
  }
  return summaries;
}

/** A file that is cut inside its last ticket number, which ends the id, reads ticket 60 as 6. */
function isSameClaimTruncated(first: NewClaim, second: IdentifiedClaim): boolean {
  const isPrefix = first.id.startsWith(second.id) || second.id.startsWith(first.id);
  return isPrefix && first.claimDate === second.claimDate;
}

/** A stored claim that the report lacks accounts for at most one row with a truncated id. */
function findNewClaims(
  { game, claims }: ClaimsReport,
  storedClaims: readonly IdentifiedClaim[],
): NewClaim[] {
  const newClaimsById = indexById(
    claims.map(({ claimDate, retailer, packNumber, ticketNumber }) => ({
      id: `${game.id}-${packNumber}-${ticketNumber}`,
      claimDate,
      retailer,
    })),
  );
  const gameClaims = storedClaims.filter((claim) => claim.gameId === game.id);
  const absentClaims = gameClaims.filter((claim) => !newClaimsById.has(claim.id));
  for (const { id } of gameClaims) newClaimsById.delete(id);
  for (const absentClaim of absentClaims) {
    const match = [...newClaimsById.values()].find((claim) =>
      isSameClaimTruncated(claim, absentClaim),
    );
    if (match) newClaimsById.delete(match.id);
  }
  return [...newClaimsById.values()];
}

/** Adds the claims that `previous` lacks. A stored claim is never changed or removed. */
export function applyClaimsReports(
  previous: ClaimState,
  reports: readonly ClaimsReport[],
): ClaimState {
  const claimsById = indexById(previous.claims);
  const newRetailersByClaimId = new Map<string, Retailer | null>();
  for (const report of reports) {
    const { game } = report;
    for (const { id, claimDate, retailer } of findNewClaims(report, previous.claims)) {
      const storeId = retailer && getStoreId(retailer);
      claimsById.set(id, { id, gameId: game.id, amount: game.topPrizeAmount, claimDate, storeId });
      newRetailersByClaimId.set(id, retailer);
    }
  }

  const claims = [...claimsById.values()];
  const storesById = indexById(previous.stores);
  for (const [storeId, { winnerCount, newestClaim }] of summarizeStoreClaims(claims)) {
    const retailer = newRetailersByClaimId.get(newestClaim.id);
    const store = storesById.get(storeId);
    if (retailer) storesById.set(storeId, buildStore(storeId, retailer, winnerCount));
    else if (store) storesById.set(storeId, { ...store, winnerCount });
  }
  return { stores: [...storesById.values()], claims };
}
