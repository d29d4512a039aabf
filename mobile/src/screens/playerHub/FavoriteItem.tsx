import { isPriceUnlocked } from '@prizetally/domain/access';
import type { CatalogGame } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Card } from '../../components/Card';
import { FavoriteButton } from '../../components/FavoriteButton';
import { useAccount } from '../../hooks/useAccount';
import { useGameData } from '../../hooks/useGameData';
import { GameLinkItem } from '../../listitems/GameLinkItem';
import { GameListItem } from '../../listitems/GameListItem';
import { translate } from '../../translations/translate';

/** A locked favorite keeps its star, because no other screen lets the user remove it. */
export function FavoriteItem({ catalogGame }: { catalogGame: CatalogGame }): ReactElement {
  const { access } = useAccount();
  const { status, gamesById, scoresByGameId } = useGameData();
  const game = gamesById.get(catalogGame.id);
  if (game) return <GameListItem game={game} score={scoresByGameId[game.id]?.total} />;

  // After a change of access, gamesById is empty until the games have loaded again.
  const isLocked = !isPriceUnlocked(access, catalogGame.price);
  const statusKey = status === 'loading' ? 'common.loading' : 'hub.favorites.loadFailed';
  return (
    <Card
      testID={`game-${catalogGame.id}`}
      flexDirection="row"
      alignItems="center"
      gap="none"
      padding="xxs"
      paddingLeft="m"
    >
      <Box flex={1}>
        <GameLinkItem
          game={catalogGame}
          detail={translate(isLocked ? 'games.locked' : statusKey)}
          isMuted={isLocked}
        />
      </Box>
      <FavoriteButton game={catalogGame} />
    </Card>
  );
}
