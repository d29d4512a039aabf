import type { ClaimSummary } from './claim';

type DatedClaim = Pick<ClaimSummary, 'claimDate'>;

/** Avoids localeCompare, which Hermes runs through the platform's slow collator. */
export function compareNewestFirst(first: DatedClaim, second: DatedClaim): number {
  if (first.claimDate === second.claimDate) return 0;
  return first.claimDate > second.claimDate ? -1 : 1;
}

export function sumClaimAmounts(claims: readonly Pick<ClaimSummary, 'amount'>[]): number {
  return claims.reduce((total, claim) => total + claim.amount, 0);
}
