import zipAreas from '@prizetally/functions/generated/texasZipAreas.json';
import type { Retailer } from '../claimRow';
import { createRandom, type Random } from './createRandom';
import {
  CHAIN_NAMES,
  STORE_NAME_PREFIXES,
  STORE_NAME_SUFFIXES,
  STREET_NAMES,
} from './retailerVocabulary';

const RETAILER_COUNT = 3000;
const CHAIN_PERCENT = 35;
const CHAIN_STORE_NUMBER_RANGE = { min: 1, max: 999 };
const STREET_NUMBER_RANGE = { min: 100, max: 19_999 };
/** The weight of each ZIP code of a city. Any other ZIP code has a weight of 1. */
const WEIGHT_BY_CITY: Record<string, number> = {
  HOUSTON: 4,
  'SAN ANTONIO': 4,
  DALLAS: 3,
  AUSTIN: 3,
  'FORT WORTH': 3,
  'CORPUS CHRISTI': 3,
  ARLINGTON: 3,
  LAREDO: 5,
  MCALLEN: 5,
  PLANO: 4,
};

function generateStoreName(random: Random): string {
  return random.bool({ likelihood: CHAIN_PERCENT })
    ? `${random.pickone(CHAIN_NAMES)} #${random.integer(CHAIN_STORE_NUMBER_RANGE)}`
    : `${random.pickone(STORE_NAME_PREFIXES)} ${random.pickone(STORE_NAME_SUFFIXES)}`;
}

/** Returns invented stores in real Texas ZIP codes. */
export function generateRetailers(): Retailer[] {
  const random = createRandom('retailers');
  const locations = zipAreas
    .map(({ zipCode, city }) => ({ zipCode, city: city.toUpperCase() }))
    .sort((first, second) => first.zipCode.localeCompare(second.zipCode));
  const weights = locations.map(({ city }) => WEIGHT_BY_CITY[city] ?? 1);
  return Array.from({ length: RETAILER_COUNT }, () => ({
    storeName: generateStoreName(random),
    address: `${random.integer(STREET_NUMBER_RANGE)} ${random.pickone(STREET_NAMES)}`,
    ...random.weighted(locations, weights),
  }));
}
