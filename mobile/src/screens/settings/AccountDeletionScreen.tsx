import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { BrandScreen } from '../../components/BrandScreen';
import { Button } from '../../components/Button';
import { ProgressMessage } from '../../components/ProgressMessage';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { translate } from '../../translations/translate';

interface AccountDeletionScreenProps {
  userId: string;
  /** False once the server has started the deletion. */
  isCancelable: boolean;
  onClose: () => void;
}

export function AccountDeletionScreen({
  userId,
  isCancelable,
  onClose,
}: AccountDeletionScreenProps): ReactElement {
  const deletion = useAccountDeletion(userId);
  const status = deletion.isError ? 'error' : (deletion.data ?? 'pending');
  return (
    <BrandScreen
      title={translate(`deletion.${status}.title`)}
      description={translate(`deletion.${status}.description`)}
    >
      {status === 'pending' && <ProgressMessage message={translate('deletion.progress')} />}
      {status === 'deleted' && <Button label={translate('account.done')} onPress={onClose} />}
      {status === 'unconfirmed' && (
        <Button label={translate('deletion.unconfirmed.signIn')} onPress={onClose} />
      )}
      {status === 'error' && (
        <Box gap="s">
          <Button label={translate('common.retry')} onPress={deletion.mutate} />
          {isCancelable && (
            <Button variant="secondary" label={translate('common.goBack')} onPress={onClose} />
          )}
        </Box>
      )}
    </BrandScreen>
  );
}
