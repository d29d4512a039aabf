import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useSignOut } from '../../hooks/useSignOut';
import { useUnsyncedChangeCount } from '../../hooks/useUnsyncedChangeCount';
import { ConfirmModal } from '../../modals/ConfirmModal';
import { translate } from '../../translations/translate';

export function SignOutModal({ onClose }: { onClose: () => void }): ReactElement {
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedChangeCount();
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
      {unsyncedCount > 0 && (
        <Notice tone="warning" message={translate('signOut.unsynced', { count: unsyncedCount })} />
      )}
      {signOut.isError && <Notice tone="error" message={translate('signOut.failed')} />}
    </ConfirmModal>
  );
}
