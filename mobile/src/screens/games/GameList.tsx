import { hasFeature } from '@prizetally/domain/access';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Box } from '../../components/Box';
import { DataBanners } from '../../components/DataBanners';
import { MessageCard } from '../../components/MessageCard';
import { PAGE_CONTENT_STYLE } from '../../components/ScrollPage';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useGameData } from '../../hooks/useGameData';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollReset } from '../../hooks/useScrollReset';
import { AdBannerItem } from '../../listitems/AdBannerItem';
import { GameListItem } from '../../listitems/GameListItem';
import { LockedGameItem } from '../../listitems/LockedGameItem';
import { translate } from '../../translations/translate';
import { GameFilterBar } from './GameFilterBar';
import { buildGameRows, insertAdRows, type GameRow } from './gameRows';
import { GameShortcuts } from './GameShortcuts';
import { SORT_ORDERS } from './gameSortOrders';
import { useGameFilters } from './useGameFilters';

export function GameList(): ReactElement | null {
  const { access } = useAccount();
  const gameData = useGameData();
  const refreshProps = usePullToRefresh(gameData.refreshGames);
  const { filters, updateFilters, isLoaded } = useGameFilters();
  const [searchQuery, setSearchQuery] = useState('');
  const listRef = useScrollReset<GameRow>(JSON.stringify([filters, searchQuery]));
  if (!isLoaded) return null;

  const gameRows = buildGameRows(gameData, filters, searchQuery);

  function clearFilters(): void {
    setSearchQuery('');
    updateFilters({ price: null, requiresTopPrizes: false });
  }

  function renderRow(row: GameRow): ReactElement {
    if (row.type === 'ad') return <AdBannerItem adIndex={row.adIndex} />;
    if (row.type === 'locked') return <LockedGameItem game={row.game} />;
    return (
      <GameListItem
        game={row.game}
        score={gameData.scoresByGameId[row.game.id]?.total}
        detail={SORT_ORDERS[filters.sortOrder].describeValue?.(row.game)}
      />
    );
  }

  return (
    <>
      <GameFilterBar
        searchQuery={searchQuery}
        onSearch={setSearchQuery}
        filters={filters}
        onChangeFilters={updateFilters}
      />
      <FlatList
        ref={listRef}
        testID="games-list"
        data={hasFeature(access, 'adFree') ? gameRows : insertAdRows(gameRows)}
        renderItem={({ item }) => renderRow(item)}
        contentContainerStyle={[PAGE_CONTENT_STYLE, { paddingTop: 0 }]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...refreshProps}
        ListHeaderComponent={
          <Box gap="s">
            <DataBanners />
            <GameShortcuts />
          </Box>
        }
        ListEmptyComponent={
          <MessageCard
            icon="filter-remove-outline"
            title={translate('games.empty')}
            action={{ label: translate('games.clearFilters'), onPress: clearFilters }}
          />
        }
        ListFooterComponent={
          <Text variant="caption" textAlign="center" padding="s">
            {translate('game.unclaimedCaveat')}
          </Text>
        }
      />
    </>
  );
}
