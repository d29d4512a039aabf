import type { IsoDate } from '@prizetally/domain/dates';

/** A seller as the state's claims files write it. */
export interface Retailer {
  storeName: string;
  address: string;
  city: string;
  zipCode: string;
}

/** One claimed top prize. gameNumber, packNumber and ticketNumber identify it. */
export interface ClaimRow extends Retailer {
  gameNumber: number;
  claimDate: IsoDate;
  packNumber: number;
  ticketNumber: number;
}
