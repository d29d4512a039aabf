import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Box } from '../../components/Box';
import { ChipRow } from '../../components/Chip';
import { DataBanners } from '../../components/DataBanners';
import { MessageCard } from '../../components/MessageCard';
import { PriceChips } from '../../components/PriceChips';
import { PAGE_CONTENT_STYLE } from '../../components/ScrollPage';
import { useGameData } from '../../hooks/useGameData';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollReset } from '../../hooks/useScrollReset';
import { translate } from '../../translations/translate';
import { MethodologyCard } from '../../components/MethodologyCard';
import { rankGames, type RankedGame, type RankingColumn } from './rankGames';
import { RankingHeader } from './RankingHeader';
import { RankingRow } from './RankingRow';
import type { GameSelection } from './useGameSelection';

export function RankingTable({ selection }: { selection: GameSelection }): ReactElement {
  const gameData = useGameData();
  const refreshProps = usePullToRefresh(gameData.refreshGames);
  const [price, setPrice] = useState<number | null>(null);
  const [sortColumn, setSortColumn] = useState<RankingColumn>('score');
  const listRef = useScrollReset<RankedGame>(`${price}/${sortColumn}`);
  const rankedGames = rankGames(gameData, price, sortColumn);

  return (
    <>
      <Box paddingTop="s" paddingBottom="xs">
        <ChipRow>
          <PriceChips selectedPrice={price} onSelect={setPrice} />
        </ChipRow>
      </Box>
      <FlatList
        ref={listRef}
        data={rankedGames}
        keyExtractor={({ game }) => game.id}
        renderItem={({ item, index }) => (
          <RankingRow
            {...item}
            isLast={index === rankedGames.length - 1}
            isSelected={selection.gameIds.includes(item.game.id)}
            isSelectable={!selection.isFull}
            onToggle={selection.toggleGame}
          />
        )}
        contentContainerStyle={[PAGE_CONTENT_STYLE, { paddingTop: 0, gap: 0 }]}
        {...refreshProps}
        ListHeaderComponent={
          <Box gap="s">
            <DataBanners />
            {rankedGames.length > 0 ? (
              <RankingHeader sortColumn={sortColumn} onSort={setSortColumn} />
            ) : (
              <MessageCard
                icon="filter-remove-outline"
                title={translate('rankings.empty')}
                action={{
                  label: translate('rankings.showAllPrices'),
                  onPress: () => setPrice(null),
                }}
              />
            )}
          </Box>
        }
        ListFooterComponent={
          <Box paddingTop="s">
            <MethodologyCard />
          </Box>
        }
      />
    </>
  );
}
