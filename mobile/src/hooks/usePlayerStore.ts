import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { createPlayerServer } from '../data/player/playerServer';
import { PlayerStore } from '../data/player/playerStore';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Returns null while storage is being read. Syncs on start, foreground and reconnection. */
export function usePlayerStore(): PlayerStore | null {
  const { firebase } = useServices();
  const { userId } = useAccount();
  const { showBoundary } = useErrorBoundary();
  const [store, setStore] = useState<PlayerStore | null>(null);

  useEffect(() => {
    const opening = PlayerStore.open(userId, createPlayerServer(firebase, userId));

    function runWhenOpen(action: (openedStore: PlayerStore) => unknown): void {
      opening.then(action).catch(showBoundary);
    }

    function resumeSyncIf(isActive: boolean): void {
      if (isActive) runWhenOpen((openedStore) => openedStore.resumeSync());
    }

    runWhenOpen((openedStore) => {
      setStore(openedStore);
      return openedStore.resumeSync();
    });
    const unsubscribeOnline = onlineManager.subscribe(resumeSyncIf);
    const unsubscribeFocus = focusManager.subscribe(resumeSyncIf);
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      runWhenOpen((openedStore) => openedStore.close());
    };
  }, [firebase, userId, showBoundary]);

  return store;
}
