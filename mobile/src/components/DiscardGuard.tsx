import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmModal } from '../modals/ConfirmModal';
import { translate } from '../translations/translate';

/** While isEnabled, asks before the back button or gesture closes the screen. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmModal
      title={translate('discardGuard.title')}
      message={translate('discardGuard.message')}
      cancelLabel={translate('discardGuard.cancel')}
      confirmAction={{
        variant: 'destructive',
        label: translate('discardGuard.confirm'),
        onPress: () => navigation.dispatch(blockedAction),
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
