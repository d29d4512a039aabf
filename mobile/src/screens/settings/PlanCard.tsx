import { formatDollars } from '@prizetally/domain/format';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TierTile } from '../../components/TierTile';
import { useAccount, type Account } from '../../hooks/useAccount';
import { ListItem } from '../../listitems/ListItem';
import { useStackNavigation } from '../../navigation/routes';
import { describeEndedPlan, formatInstantDate } from '../../translations/describeAccount';
import { translate } from '../../translations/translate';
import { ExternalLinkItem } from './ExternalLinkItem';
import { PricePointModal } from './PricePointModal';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

function describePlanStatus({ user, access }: Account): string {
  if (access.tier === 'none' || user.entitlementExpiresAt === null) {
    return describeEndedPlan(user) ?? translate('upgrade.features.games');
  }
  return translate('settings.activeUntil', { date: formatInstantDate(user.entitlementExpiresAt) });
}

function PricePointItem({ pricePoint }: { pricePoint: number | null }): ReactElement {
  const [isModalOpen, setIsModalOpen] = useState(false);
  return (
    <>
      <ListItem
        title={translate('pricePoint.title')}
        subtitle={translate('pricePoint.summary')}
        leading={<IconTile icon="tag-outline" />}
        value={pricePoint === null ? translate('pricePoint.notChosen') : formatDollars(pricePoint)}
        onPress={() => setIsModalOpen(true)}
      />
      {isModalOpen && <PricePointModal onClose={() => setIsModalOpen(false)} />}
    </>
  );
}

export function PlanCard(): ReactElement {
  const navigation = useStackNavigation();
  const account = useAccount();
  const { tier, pricePoint } = account.access;
  const hasPlan = tier !== 'none';
  return (
    <Card paddingBottom={hasPlan ? 'xs' : 'l'}>
      <Box flexDirection="row" alignItems="center" gap="m" paddingBottom="xs">
        <TierTile tier={tier} />
        <Box flex={1}>
          <Text role="heading" variant="title">
            {translate(`tiers.${tier}`)}
          </Text>
          <Text variant="caption">{describePlanStatus(account)}</Text>
        </Box>
      </Box>
      <Button
        variant={hasPlan ? 'secondary' : 'primary'}
        label={translate(hasPlan ? 'settings.changePlan' : 'upgrade.seePlans')}
        onPress={() => navigation.navigate('TierPicker')}
      />
      {hasPlan && (
        <DividedList>
          {tier === 'silver' && <PricePointItem pricePoint={pricePoint} />}
          <ExternalLinkItem
            title={translate('settings.manageSubscription')}
            subtitle={translate('settings.manageSubscriptionSummary')}
            icon="credit-card-outline"
            url={SUBSCRIPTIONS_URL}
          />
        </DividedList>
      )}
    </Card>
  );
}
