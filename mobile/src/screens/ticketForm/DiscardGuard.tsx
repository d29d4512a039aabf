import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmModal } from '../../modals/ConfirmModal';
import { translate } from '../../translations/translate';

/** While isEnabled, asks before the back button or gesture closes the screen. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmModal
      title={translate('ticketForm.discard.title')}
      message={translate('ticketForm.discard.message')}
      cancelLabel={translate('ticketForm.discard.cancel')}
      confirmAction={{
        variant: 'destructive',
        label: translate('ticketForm.discard.confirm'),
        onPress: () => navigation.dispatch(blockedAction),
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
