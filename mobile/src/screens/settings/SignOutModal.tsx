import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { usePlayerData } from '../../hooks/usePlayerData';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { ConfirmModal } from '../../modals/ConfirmModal';
import { translate } from '../../translations/translate';

export function SignOutModal({ onClose }: { onClose: () => void }): ReactElement {
  const signOut = useSignOut();
  const { unreadableChangeCount } = usePlayerData();
  const { pendingEntries, refusedEntries } = useSyncStatus();
  const pendingCount = pendingEntries.length;
  const unsendableCount = refusedEntries.length + unreadableChangeCount;
  const unsyncedCount = pendingCount + unsendableCount;
  return (
    <ConfirmModal
      title={translate('signOut.title')}
      message={translate('signOut.message')}
      confirmAction={{
        label: translate(unsyncedCount > 0 ? 'signOut.confirmUnsynced' : 'signOut.confirm'),
        isBusy: signOut.isPending,
        onPress: signOut.mutate,
      }}
      onClose={onClose}
    >
      {pendingCount > 0 && (
        <Notice tone="warning" message={translate('signOut.pending', { count: pendingCount })} />
      )}
      {unsendableCount > 0 && (
        <Notice
          tone="error"
          message={translate('signOut.unsendable', { count: unsendableCount })}
        />
      )}
      {signOut.isError && <Notice tone="error" message={translate('signOut.failed')} />}
    </ConfirmModal>
  );
}
