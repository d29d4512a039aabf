import { hasFeature } from '@prizetally/domain/access';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { MessageCard } from '../../components/MessageCard';
import { PagedList } from '../../components/PagedList';
import { PushToggle } from '../../components/PushToggle';
import { useAccount } from '../../hooks/useAccount';
import { useNotifications } from '../../hooks/useNotifications';
import { useStackNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { NotificationCard } from './NotificationCard';

export function NotificationList(): ReactElement {
  const navigation = useStackNavigation();
  const hasAlerts = hasFeature(useAccount().access, 'alerts');
  const query = useNotifications();
  return (
    <PagedList
      testID="notifications-list"
      query={query}
      data={query.data?.items}
      renderItem={({ item }) => <NotificationCard notification={item} />}
      errorTitle={translate('notifications.failed')}
      header={
        <Card paddingHorizontal="m" paddingVertical="xs">
          <PushToggle />
        </Card>
      }
      emptyCard={
        <MessageCard
          icon="bell-outline"
          title={translate('notifications.empty')}
          description={translate(
            hasAlerts ? 'notifications.emptyWithAlerts' : 'notifications.emptyWithFavorites',
          )}
          action={{
            label: translate('notifications.browseGames'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Games' }),
          }}
        />
      }
    />
  );
}
