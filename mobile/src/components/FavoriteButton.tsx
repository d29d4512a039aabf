import type { CatalogGame } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import type { ThemeColor } from '../../theme';
import { useFavorites } from '../hooks/useFavorites';
import { formatGameNumber } from '../translations/describeData';
import { translate } from '../translations/translate';
import { IconButton } from './IconButton';

interface FavoriteButtonProps {
  game: CatalogGame;
  outlineColor?: ThemeColor;
}

export function FavoriteButton({
  game,
  outlineColor = 'textMuted',
}: FavoriteButtonProps): ReactElement {
  const { favoriteGameIds, toggleFavorite } = useFavorites();
  const isFavorite = favoriteGameIds.has(game.id);
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'favorite' : outlineColor}
      label={translate(isFavorite ? 'game.removeFavorite' : 'game.addFavorite', {
        name: game.name,
      })}
      hint={formatGameNumber(game)}
      onPress={() => toggleFavorite(game.id)}
    />
  );
}
