import { useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Box } from '../../components/Box';
import { CardRow } from '../../components/CardRow';
import { PAGE_CONTENT_STYLE } from '../../components/ScrollPage';
import { WeeklyLimitReminder } from '../../components/WeeklyLimitReminder';
import { useGameData } from '../../hooks/useGameData';
import { usePlayerData } from '../../hooks/usePlayerData';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { FavoriteItem } from './FavoriteItem';
import { HubEmptyCard } from './HubEmptyCard';
import { HubFilterBar } from './HubFilterBar';
import { buildHubRows, type HubFilter, type HubRow } from './hubRows';
import { SyncNotices } from './SyncNotices';
import { TicketListItem } from './TicketListItem';
import { TotalsCard } from './TotalsCard';
import { WeekCard } from './WeekCard';

export function HubList(): ReactElement {
  const playerData = usePlayerData();
  const { catalog, refreshGames } = useGameData();
  const { getTicketSyncStatus } = useSyncStatus();
  const today = useToday();
  const refreshProps = usePullToRefresh(() =>
    Promise.all([playerData.store.reloadData(), refreshGames()]),
  );
  const [filter, setFilter] = useState<HubFilter>('tickets');
  const rows = useMemo(
    () => buildHubRows(filter, playerData, catalog?.games ?? []),
    [filter, playerData, catalog],
  );

  function renderRow(row: HubRow, index: number): ReactElement {
    if ('gameNumber' in row) {
      return (
        <Box paddingBottom="s">
          <FavoriteItem catalogGame={row} />
        </Box>
      );
    }
    return (
      <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
        <TicketListItem ticket={row} today={today} syncStatus={getTicketSyncStatus(row.id)} />
      </CardRow>
    );
  }

  return (
    <FlatList
      testID="hub-list"
      data={rows}
      renderItem={({ item, index }) => renderRow(item, index)}
      contentContainerStyle={[PAGE_CONTENT_STYLE, { gap: 0 }]}
      {...refreshProps}
      ListHeaderComponent={
        <Box gap="s" paddingBottom="s">
          <SyncNotices />
          <TotalsCard />
          <WeekCard />
          <WeeklyLimitReminder />
          <HubFilterBar filter={filter} onChangeFilter={setFilter} />
        </Box>
      }
      ListEmptyComponent={<HubEmptyCard filter={filter} onChangeFilter={setFilter} />}
    />
  );
}
