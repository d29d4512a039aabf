import { usePlayerData } from './usePlayerData';

/** Returns the count of ticket and favorite changes that exist only on this device. */
export function useUnsyncedChangeCount(): number {
  return usePlayerData().queueEntries.length;
}
