import { isoDateSchema, type IsoDate } from './dates';

const MINIMUM_AGE = 18;
const EARLIEST_BIRTH_DATE = '1900-01-01';

export const birthDateSchema = isoDateSchema.refine((date) => date >= EARLIEST_BIRTH_DATE);

/** In a common year, a February 29 birthday falls on March 1. */
function calculateAge(birthDate: IsoDate, today: IsoDate): number {
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearCount : yearCount - 1;
}

export function isAdult(birthDate: IsoDate, today: IsoDate): boolean {
  return calculateAge(birthDate, today) >= MINIMUM_AGE;
}
