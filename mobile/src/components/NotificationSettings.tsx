import { hasFeature } from '@prizetally/domain/access';
import type { ReactElement } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useUpdateSettings } from '../hooks/useUpdateSettings';
import { LockedFeatureItem } from '../listitems/LockedFeatureItem';
import { SwitchItem } from '../listitems/SwitchItem';
import { translate } from '../translations/translate';
import { Box } from './Box';
import { Card } from './Card';
import { DividedList } from './Divider';
import { IconTile } from './IconTile';
import { Notice } from './Notice';
import { PushToggle } from './PushToggle';

function FavoriteNotificationToggle(): ReactElement {
  const { user } = useAccount();
  const update = useUpdateSettings();
  const { favoriteNotificationsEnabled } = { ...user, ...(update.isPending && update.variables) };
  return (
    <Box>
      <SwitchItem
        title={translate('notifications.favoritesTitle')}
        subtitle={translate('notifications.favoritesDescription')}
        leading={<IconTile icon="star-outline" />}
        isOn={favoriteNotificationsEnabled}
        onChange={(isOn) => update.mutate({ favoriteNotificationsEnabled: isOn })}
      />
      {update.isError && <Notice tone="error" message={translate('alerts.saveFailed')} />}
    </Box>
  );
}

export function NotificationSettings(): ReactElement {
  const { access } = useAccount();
  return (
    <Card title={translate('notifications.title')} gap="xs" paddingBottom="s">
      {hasFeature(access, 'notifications') ? (
        <DividedList>
          <PushToggle />
          <FavoriteNotificationToggle />
        </DividedList>
      ) : (
        <LockedFeatureItem
          title={translate('notifications.favoritesDescription')}
          feature="notifications"
        />
      )}
    </Card>
  );
}
