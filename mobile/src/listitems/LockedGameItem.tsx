import { isOpenGame, type CatalogGame } from '@prizetally/domain/game';
import { memo, type ReactElement } from 'react';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { joinDetails } from '../translations/describeData';
import { translate } from '../translations/translate';
import { GameLinkItem } from './GameLinkItem';

/** The card of a game outside the user's tier. Its Game Detail is the upgrade prompt. */
export const LockedGameItem = memo(function LockedGameItem({
  game,
}: {
  game: CatalogGame;
}): ReactElement {
  return (
    <Card testID={`game-${game.id}`} paddingHorizontal="m" paddingVertical="xs">
      <GameLinkItem
        game={game}
        detail={joinDetails(
          !isOpenGame(game) && translate('game.badges.closed'),
          game.isPromotional && translate('game.promotional'),
          translate('games.locked'),
        )}
        isMuted
        trailing={<Icon name="lock-outline" color="textMuted" size={20} />}
      />
    </Card>
  );
});
