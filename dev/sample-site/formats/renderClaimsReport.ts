import type { ClaimRow } from '../claimRow';
import { formatSiteDate, renderCsv } from './siteText';

const HEADERS = [
  'Date Claimed',
  'Selling Retailer',
  'Selling Retailer Address',
  'Selling Retailer City',
  'Selling Retailer Zip Code',
  'Pack Number',
  'Ticket Number',
];

/** Returns the claims file of one game, newest claim first. */
export function renderClaimsReport(claims: readonly ClaimRow[]): string {
  const rows = claims
    .toSorted((first, second) => second.claimDate.localeCompare(first.claimDate))
    .map((claim) => [
      formatSiteDate(claim.claimDate, 'MM/dd/yy'),
      claim.storeName,
      claim.address,
      claim.city,
      claim.zipCode,
      claim.packNumber,
      claim.ticketNumber,
    ]);
  return renderCsv([HEADERS, ...rows]);
}
