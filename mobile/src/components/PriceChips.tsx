import { formatDollars } from '@prizetally/domain/format';
import { isOpenGame } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { useGameData } from '../hooks/useGameData';
import { translate } from '../translations/translate';
import { Chip } from './Chip';

interface PriceChipsProps {
  /** Null selects every price. */
  selectedPrice: number | null;
  onSelect: (price: number | null) => void;
}

/** The chips of a ticket price filter, for use inside a ChipRow. */
export function PriceChips({ selectedPrice, onSelect }: PriceChipsProps): ReactElement {
  const games = useGameData().catalog?.games ?? [];
  const offeredGames = games.filter((game) => isOpenGame(game) || game.price === selectedPrice);
  const prices = [...new Set(offeredGames.map((game) => game.price))].sort(
    (first, second) => first - second,
  );
  return (
    <>
      <Chip
        label={translate('common.allPrices')}
        isSelected={selectedPrice === null}
        onPress={() => onSelect(null)}
      />
      {prices.map((price) => (
        <Chip
          key={price}
          label={formatDollars(price)}
          isSelected={selectedPrice === price}
          onPress={() => onSelect(price)}
        />
      ))}
    </>
  );
}
