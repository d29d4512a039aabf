import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useStartDeletion } from '../../hooks/useAccountDeletion';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConfirmModal } from '../../modals/ConfirmModal';
import { translate } from '../../translations/translate';

export function DeleteAccountModal({ onClose }: { onClose: () => void }): ReactElement {
  const { userId, access } = useAccount();
  const startDeletion = useStartDeletion();
  const isOnline = useIsOnline();
  return (
    <ConfirmModal
      title={translate('deletion.confirmTitle')}
      message={translate('deletion.confirmMessage')}
      confirmAction={{
        label: translate('deletion.confirm'),
        variant: 'destructive',
        isDisabled: !isOnline,
        onPress: () => startDeletion(userId),
      }}
      onClose={onClose}
    >
      {!isOnline && <Notice tone="error" message={translate('errors.offline')} />}
      {access.tier !== 'none' && (
        <Notice tone="warning" message={translate('deletion.subscriptionWarning')} />
      )}
    </ConfirmModal>
  );
}
