import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { ErrorCard } from '../../components/ErrorCard';
import { HeaderButton } from '../../components/IconButton';
import { LoadingCards } from '../../components/LoadingCards';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { usePlayerData } from '../../hooks/usePlayerData';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { TabScreenProps } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { HubList } from './HubList';

function HubContent(): ReactElement {
  const { store, isComplete, tickets, queueEntries, hasSyncFailed } = usePlayerData();
  const retry = usePullToRefresh(() => store.resumeSync());
  useFocusEffect(
    useCallback(() => {
      if (store.getState().hasSyncFailed) void store.resumeSync();
    }, [store]),
  );

  if (isComplete || tickets.length > 0 || queueEntries.length > 0) return <HubList />;
  return (
    <ScrollPage>
      {hasSyncFailed && !retry.refreshing ? (
        <ErrorCard title={translate('hub.loadFailed')} onRetry={retry.onRefresh} />
      ) : (
        <LoadingCards />
      )}
    </ScrollPage>
  );
}

export function PlayerHubScreen({ navigation }: TabScreenProps<'Hub'>): ReactElement {
  return (
    <Screen
      title={translate('hub.title')}
      actions={
        <>
          <HeaderButton
            icon="plus"
            label={translate('hub.addTicket')}
            onPress={() => navigation.navigate('TicketForm')}
          />
          <HeaderButton
            icon="barcode-scan"
            label={translate('scanner.title')}
            onPress={() => navigation.navigate('Scanner')}
          />
        </>
      }
    >
      <HubContent />
    </Screen>
  );
}
