import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { usePlayerData } from '../../hooks/usePlayerData';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { translate } from '../../translations/translate';
import { RefusedChangesNotice } from './RefusedChangesNotice';

/** Everything that makes the Hub differ from what the user's account holds. */
export function SyncNotices(): ReactElement {
  const { store, isComplete, unreadableChangeCount, showSaveFailure } = usePlayerData();
  const { isDisconnected, waitingEntries, refusedEntries } = useSyncStatus();
  const waitingCount = waitingEntries.length;
  return (
    <>
      {isDisconnected && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={
            waitingCount > 0
              ? translate('sync.waiting', { count: waitingCount })
              : translate('banners.offline')
          }
        />
      )}
      {!isComplete && <Notice tone="neutral" message={translate('hub.incomplete')} />}
      {refusedEntries.length > 0 && <RefusedChangesNotice entries={refusedEntries} />}
      {unreadableChangeCount > 0 && (
        <Notice
          tone="error"
          message={translate('sync.unreadable', { count: unreadableChangeCount })}
        >
          <Button
            variant="secondary"
            label={translate('sync.discard.open')}
            onPress={() => store.discardUnreadableChanges().catch(showSaveFailure)}
          />
        </Notice>
      )}
    </>
  );
}
