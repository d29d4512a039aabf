import type { Network } from '@prizetally/mobile/src/services/network';

export interface FakeNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    watchConnection(onChange) {
      onChange(isConnected);
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    setConnected(isNowConnected) {
      isConnected = isNowConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}
