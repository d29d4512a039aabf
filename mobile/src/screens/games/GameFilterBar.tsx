import { useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { PriceChips } from '../../components/PriceChips';
import { SearchField } from '../../components/SearchField';
import { useAccount } from '../../hooks/useAccount';
import { OptionsModal } from '../../modals/OptionsModal';
import { translate } from '../../translations/translate';
import type { GameFilters } from './gameFilters';
import { getAvailableSortOrders } from './gameSortOrders';

interface GameFilterBarProps {
  searchQuery: string;
  onSearch: (searchQuery: string) => void;
  filters: GameFilters;
  onChangeFilters: (changes: Partial<GameFilters>) => void;
}

export function GameFilterBar({
  searchQuery,
  onSearch,
  filters,
  onChangeFilters,
}: GameFilterBarProps): ReactElement {
  const { access } = useAccount();
  const [isSortModalOpen, setIsSortModalOpen] = useState(false);
  return (
    <Box gap="xs" paddingTop="m" paddingBottom="xs">
      <Box paddingHorizontal="m">
        <SearchField
          placeholder={translate('games.searchPlaceholder')}
          value={searchQuery}
          onChangeText={onSearch}
          trailing={
            <IconButton
              icon="sort"
              label={translate('games.sort')}
              onPress={() => setIsSortModalOpen(true)}
            />
          }
        />
      </Box>
      <ChipRow>
        <Chip
          label={translate('games.hasTopPrizes')}
          isSelected={filters.requiresTopPrizes}
          onPress={() => onChangeFilters({ requiresTopPrizes: !filters.requiresTopPrizes })}
        />
        <PriceChips
          selectedPrice={filters.price}
          onSelect={(price) => onChangeFilters({ price })}
        />
      </ChipRow>
      {isSortModalOpen && (
        <OptionsModal
          title={translate('games.sort')}
          options={getAvailableSortOrders(access).map((name) => ({
            value: name,
            label: translate(`games.sortOrders.${name}`),
          }))}
          selectedValue={filters.sortOrder}
          onSelect={(sortOrder) => onChangeFilters({ sortOrder })}
          onClose={() => setIsSortModalOpen(false)}
        />
      )}
    </Box>
  );
}
