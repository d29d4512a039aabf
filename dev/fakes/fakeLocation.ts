import type { Position } from '@prizetally/domain/store';
import type { DeviceLocation } from '@prizetally/mobile/src/services/location';

const AUSTIN: Position = { latitude: 30.2985, longitude: -97.7003 };

interface FakeLocationState {
  permission: 'undetermined' | 'granted' | 'denied';
  /** The user's answer to the system's prompt. */
  promptAnswer: 'granted' | 'denied';
  areServicesEnabled: boolean;
  /** Null for a fix that never comes. */
  position: Position | null;
}

export interface FakeLocation extends DeviceLocation {
  state: FakeLocationState;
}

export function createFakeLocation(overrides: Partial<FakeLocationState> = {}): FakeLocation {
  const state: FakeLocationState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    areServicesEnabled: true,
    position: AUSTIN,
    ...overrides,
  };
  return {
    state,
    hasPermission: async () => state.permission === 'granted',
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptAnswer;
    },
    isEnabled: async () => state.areServicesEnabled,
    getPosition: () => new Promise((resolve) => state.position && resolve(state.position)),
  };
}
