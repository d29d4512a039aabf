import { formatCompactDollars } from '@prizetally/domain/format';
import { useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Chip, ChipRow } from '../../components/Chip';
import { useGameData } from '../../hooks/useGameData';
import { GamePickerModal } from '../../modals/GamePickerModal';
import { formatGameNumber, joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import type { ClaimFilter } from './mapClaims';

const MIN_AMOUNTS = [0, 1_000, 10_000, 100_000, 1_000_000];

interface MapFilterBarProps {
  filter: ClaimFilter;
  onSelectAmount: (minAmount: number) => void;
  onSelectGame: (gameId: string | null) => void;
}

function describeMinAmount(minAmount: number): string {
  if (minAmount === 0) return translate('map.filters.allAmounts');
  return translate('map.filters.minAmount', { amount: formatCompactDollars(minAmount) });
}

/** Shows the amounts, or else the selected game alone, because a game overrides the amount. */
export function MapFilterBar({
  filter,
  onSelectAmount,
  onSelectGame,
}: MapFilterBarProps): ReactElement {
  const { catalogGamesById } = useGameData();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const game = filter.gameId === null ? undefined : catalogGamesById.get(filter.gameId);

  if (game) {
    return (
      <Box flexDirection="row" paddingHorizontal="m" paddingVertical="xs">
        <Chip
          label={joinDetails(game.name, formatGameNumber(game))}
          trailingIcon="close"
          isSelected
          onPress={() => onSelectGame(null)}
        />
      </Box>
    );
  }
  return (
    <Box paddingVertical="xs">
      <ChipRow>
        {MIN_AMOUNTS.map((minAmount) => (
          <Chip
            key={minAmount}
            label={describeMinAmount(minAmount)}
            isSelected={minAmount === filter.minAmount}
            onPress={() => onSelectAmount(minAmount)}
          />
        ))}
        <Chip
          label={translate('map.filters.game')}
          trailingIcon="chevron-down"
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      {isPickerOpen && (
        <GamePickerModal
          games={[...catalogGamesById.values()]}
          onSelect={({ id }) => onSelectGame(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Box>
  );
}
