import { hasFeature, type Access } from '@prizetally/domain/access';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { ListItem } from '../../listitems/ListItem';
import { translate } from '../../translations/translate';
import type { Chat } from '../../hooks/useAskChat';

const STARTER_ICONS = {
  bestOdds: 'percent-outline',
  noTopPrizes: 'trophy-outline',
  stores: 'storefront-outline',
  closing: 'calendar-clock-outline',
  spending: 'wallet-outline',
  gameTopPrizes: 'trophy-outline',
  gameProfit: 'percent-outline',
  gameStores: 'storefront-outline',
  gameCloseDate: 'calendar-clock-outline',
} as const satisfies Record<string, IconName>;

/** Lists only questions that `access` gets an answer to. */
function listStarters(access: Access, hasGame: boolean): (keyof typeof STARTER_ICONS)[] {
  if (hasGame) return ['gameTopPrizes', 'gameProfit', 'gameStores', 'gameCloseDate'];
  return ['bestOdds', 'noTopPrizes', hasFeature(access, 'map') ? 'stores' : 'closing', 'spending'];
}

export function StarterCard({ chat, hasGame }: { chat: Chat; hasGame: boolean }): ReactElement {
  const { access } = useAccount();
  const isFirstChat = chat.history.turns.length === 0;
  return (
    <Card
      title={translate(isFirstChat ? 'ask.starters.title' : 'ask.starters.resumeTitle')}
      gap="xs"
      marginTop="m"
      paddingBottom="s"
    >
      {isFirstChat && <Text variant="secondary">{translate('ask.starters.description')}</Text>}
      <DividedList>
        {listStarters(access, hasGame).map((starter) => {
          const question = translate(`ask.starters.${starter}`);
          return (
            <ListItem
              key={starter}
              title={question}
              leading={
                <IconTile icon={STARTER_ICONS[starter]} tone={chat.canAsk ? 'info' : 'neutral'} />
              }
              onPress={chat.canAsk ? () => chat.askQuestion(question) : undefined}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}
