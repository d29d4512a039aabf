import { toIsoDate, type IsoDate } from '@prizetally/domain/dates';
import { useSyncExternalStore } from 'react';
import { subscribeToClock } from './useHasPassed';

/** Returns the device's date, and renders again at midnight. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, () => toIsoDate(new Date()));
}
