import type { AlertRuleType } from '@prizetally/domain/alertRule';
import { formatDollars } from '@prizetally/domain/format';
import type { Notification, NotificationEntry } from '@prizetally/domain/notification';
import type { ComponentProps, ReactElement } from 'react';
import { Box } from '../../components/Box';
import { DayCard } from '../../components/DayCard';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { formatGameNumber, joinDetails } from '../../translations/describeData';

const ENTRY_ICONS: Record<AlertRuleType, ComponentProps<typeof IconTile>> = {
  lastTopPrize: { icon: 'alert-circle-outline', tone: 'error' },
  topPrizeClaimed: { icon: 'trending-down', tone: 'neutral' },
  scoreAbove: { icon: 'podium' },
  newGame: { icon: 'new-box' },
};

function NotificationEntryItem({ type, game, description }: NotificationEntry): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
      flexDirection="row"
      alignItems="center"
      gap="m"
      padding="m"
    >
      <IconTile {...ENTRY_ICONS[type]} />
      <Box flex={1} gap="xxs">
        <Box flexDirection="row" flexWrap="wrap" alignItems="baseline" columnGap="s">
          <Text variant="label" flexShrink={1}>
            {game.name}
          </Text>
          <Text variant="caption">
            {joinDetails(formatGameNumber(game), formatDollars(game.price))}
          </Text>
        </Box>
        <Text variant="secondary">{description}</Text>
      </Box>
      <Icon name="chevron-right" color="textMuted" size={20} />
    </Touchable>
  );
}

export function NotificationCard({ notification }: { notification: Notification }): ReactElement {
  return (
    <DayCard testID="notification" date={notification.asOfDate}>
      {notification.entries.map((entry) => (
        <NotificationEntryItem key={`${entry.type}/${entry.game.id}`} {...entry} />
      ))}
    </DayCard>
  );
}
