import { useSyncExternalStore } from 'react';

const CLOCK_INTERVAL_MILLISECONDS = 1000;

/** Polls, because one long timeout drifts while the app is suspended or the clock is changed. */
export function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, CLOCK_INTERVAL_MILLISECONDS);
  return () => clearInterval(interval);
}

/** Renders again when the clock reaches `instant` (epoch milliseconds). Null never passes. */
export function useHasPassed(instant: number | null): boolean {
  return useSyncExternalStore(subscribeToClock, () => instant !== null && Date.now() >= instant);
}
