import { hasFeature } from '@prizetally/domain/access';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorCard } from '../../components/ErrorCard';
import { MessageCard } from '../../components/MessageCard';
import { useAccount } from '../../hooks/useAccount';
import { useGameData } from '../../hooks/useGameData';
import { usePlayerData } from '../../hooks/usePlayerData';
import { useStackNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import type { HubFilterProps } from './HubFilterBar';

export function HubEmptyCard({ filter, onChangeFilter }: HubFilterProps): ReactElement {
  const navigation = useStackNavigation();
  const hasScanner = hasFeature(useAccount().access, 'scanner');
  const { tickets, favoriteGameIds } = usePlayerData();
  const { catalog, refreshGames } = useGameData();

  if (filter === 'favorites' && favoriteGameIds.size > 0 && !catalog) {
    return <ErrorCard title={translate('errors.games')} onRetry={refreshGames} />;
  }
  if (filter === 'favorites') {
    return (
      <MessageCard
        icon="star-outline"
        title={translate('hub.favorites.empty')}
        action={{
          label: translate('hub.favorites.browse'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Games' }),
        }}
      />
    );
  }
  if (tickets.length > 0) {
    return (
      <MessageCard
        icon="check"
        title={translate('hub.tickets.noPending')}
        action={{
          label: translate('hub.tickets.showAll'),
          onPress: () => onChangeFilter('tickets'),
        }}
      />
    );
  }
  return (
    <MessageCard icon="ticket-confirmation-outline" title={translate('hub.tickets.empty')}>
      {hasScanner && (
        <Button
          icon="barcode-scan"
          label={translate('hub.tickets.scan')}
          onPress={() => navigation.navigate('Scanner')}
        />
      )}
      <Button
        variant={hasScanner ? 'secondary' : 'primary'}
        label={translate('hub.tickets.addByHand')}
        onPress={() => navigation.navigate('TicketForm')}
      />
    </MessageCard>
  );
}
