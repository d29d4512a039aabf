import { createContext } from 'react';
import type { PlayerState, PlayerStore } from '../data/player/playerStore';
import { useRequiredContext } from './useRequiredContext';

interface PlayerDataContextValue extends PlayerState {
  store: PlayerStore;
  /** Reports a failed storage write for an action that has no form to show the error in. */
  showSaveFailure: () => void;
}

export const PlayerDataContext = createContext<PlayerDataContextValue | null>(null);

export function usePlayerData(): PlayerDataContextValue {
  return useRequiredContext(PlayerDataContext, 'PlayerDataProvider');
}
