import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useAccount } from '../hooks/useAccount';
import { usePushPermission } from '../hooks/usePushPermission';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { ListItem } from '../listitems/ListItem';
import { SwitchItem } from '../listitems/SwitchItem';
import { translate } from '../translations/translate';
import { Box } from './Box';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Notice } from './Notice';

/** The pushEnabled switch together with the device's permission. */
export function PushToggle(): ReactElement | null {
  const { user } = useAccount();
  const update = useUpdateSettings();
  const { permission, requestPermission } = usePushPermission();
  const { pushEnabled } = { ...user, ...(update.isPending && update.variables) };

  function setPushEnabled(isOn: boolean): void {
    if (isOn) requestPermission();
    if (isOn !== pushEnabled) update.mutate({ pushEnabled: isOn });
  }

  if (permission === undefined) return null;
  if (permission === 'unavailable') {
    return (
      <ListItem
        title={translate('push.unavailableTitle')}
        subtitle={translate('push.unavailableDescription')}
        leading={<IconTile icon="bell-off-outline" tone="neutral" />}
      />
    );
  }
  return (
    <Box>
      <SwitchItem
        title={translate('push.title')}
        subtitle={translate('push.description')}
        leading={<IconTile icon="bell-ring-outline" />}
        isOn={pushEnabled && permission !== 'undetermined'}
        onChange={setPushEnabled}
      />
      {update.isError && (
        <Box paddingBottom="s">
          <Notice tone="error" message={translate('alerts.saveFailed')} />
        </Box>
      )}
      {pushEnabled && permission === 'denied' && (
        <Box paddingBottom="s">
          <Notice tone="warning" message={translate('push.denied')}>
            <Button
              variant="secondary"
              label={translate('push.openSettings')}
              onPress={openSettings}
            />
          </Notice>
        </Box>
      )}
    </Box>
  );
}
