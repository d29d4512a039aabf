import {
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Notice } from '../components/Notice';
import type { PlayerStore } from '../data/player/playerStore';
import { PlayerDataContext } from '../hooks/usePlayerData';
import { usePlayerStore } from '../hooks/usePlayerStore';
import { SheetModal } from '../modals/SheetModal';
import { LaunchScreen } from '../screens/LaunchScreen';
import { translate } from '../translations/translate';

function PlayerStateProvider({
  store,
  children,
}: PropsWithChildren<{ store: PlayerStore }>): ReactElement {
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const value = useMemo(
    () => ({ ...state, store, showSaveFailure: () => setHasSaveFailed(true) }),
    [state, store],
  );

  return (
    <PlayerDataContext value={value}>
      {children}
      {hasSaveFailed && (
        <SheetModal
          title={translate('sync.saveFailedTitle')}
          onClose={() => setHasSaveFailed(false)}
        >
          <Notice tone="error" message={translate('sync.saveFailed')} />
        </SheetModal>
      )}
    </PlayerDataContext>
  );
}

export function PlayerDataProvider({ children }: PropsWithChildren): ReactElement {
  const store = usePlayerStore();
  if (!store) return <LaunchScreen />;
  return <PlayerStateProvider store={store}>{children}</PlayerStateProvider>;
}
