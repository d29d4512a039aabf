import { formatDollars } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { NotificationSettings } from '../../components/NotificationSettings';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useAccountEmail } from '../../hooks/useAccountEmail';
import { ListItem } from '../../listitems/ListItem';
import type { TabScreenProps } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { AccountCard } from './AccountCard';
import { PlanCard } from './PlanCard';

function describeWeeklyLimit(weeklyLimit: number | null): string {
  if (weeklyLimit === null) return translate('settings.noWeeklyLimit');
  return translate('settings.weeklyLimit', { amount: formatDollars(weeklyLimit) });
}

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { user } = useAccount();
  const email = useAccountEmail();
  return (
    <Screen title={translate('tabs.settings')} subtitle={email}>
      <ScrollPage>
        <PlanCard />
        <NotificationSettings />
        <Card paddingVertical="xs">
          <DividedList>
            <ListItem
              title={translate('responsiblePlay.title')}
              subtitle={describeWeeklyLimit(user.weeklyLimit)}
              leading={<IconTile icon="lifebuoy" />}
              onPress={() => navigation.navigate('ResponsiblePlay')}
            />
            <ListItem
              title={translate('about.title')}
              subtitle={translate('settings.aboutSummary')}
              leading={<IconTile icon="information-outline" />}
              onPress={() => navigation.navigate('About')}
            />
          </DividedList>
        </Card>
        <AccountCard />
        <Text variant="caption" textAlign="center" padding="s">
          {translate('about.notAffiliated')} {translate('about.noTicketSales')}
        </Text>
      </ScrollPage>
    </Screen>
  );
}
