import type { CatalogGame } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { PriceTile } from '../components/PriceTile';
import { useStackNavigation } from '../navigation/routes';
import { formatGameNumber, joinDetails } from '../translations/describeData';
import { ListItem, type ListItemProps } from './ListItem';

interface GameLinkItemProps extends Pick<ListItemProps, 'value' | 'trailing' | 'onPress'> {
  game: Pick<CatalogGame, 'id' | 'gameNumber' | 'name' | 'price'>;
  /** Follows the game number. */
  detail?: string;
  isMuted?: boolean;
}

/** A compact game row. Unless onPress is given, it opens Game Detail. */
export function GameLinkItem({
  game,
  detail,
  isMuted,
  onPress,
  ...itemProps
}: GameLinkItemProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ListItem
      title={game.name}
      subtitle={joinDetails(formatGameNumber(game), detail)}
      leading={<PriceTile price={game.price} isMuted={isMuted} />}
      onPress={onPress ?? (() => navigation.navigate('GameDetail', { gameId: game.id }))}
      {...itemProps}
    />
  );
}
