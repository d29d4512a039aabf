import { useAccount } from '../../hooks/useAccount';
import { usePreference } from '../../hooks/usePreference';
import { DEFAULT_GAME_FILTERS, gameFiltersSchema, type GameFilters } from './gameFilters';
import { getAvailableSortOrders } from './gameSortOrders';

const FILTERS_PREFERENCE = {
  name: 'gameFilters',
  schema: gameFiltersSchema,
  defaultValue: DEFAULT_GAME_FILTERS,
};

interface GameFiltersState {
  filters: GameFilters;
  updateFilters: (changes: Partial<GameFilters>) => void;
  isLoaded: boolean;
}

/** The remembered filters. A sort order that the tier no longer includes gives way to the default. */
export function useGameFilters(): GameFiltersState {
  const { access } = useAccount();
  const { value, setValue, isLoaded } = usePreference(FILTERS_PREFERENCE);
  const isSortOrderAvailable = getAvailableSortOrders(access).includes(value.sortOrder);
  const filters = isSortOrderAvailable
    ? value
    : { ...value, sortOrder: DEFAULT_GAME_FILTERS.sortOrder };
  return { filters, updateFilters: (changes) => setValue({ ...filters, ...changes }), isLoaded };
}
