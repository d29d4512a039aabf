import { isPriceUnlocked } from '@prizetally/domain/access';
import type { ComponentProps, ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { useAccount } from '../../hooks/useAccount';
import { useGameData } from '../../hooks/useGameData';
import { GameLinkItem } from '../../listitems/GameLinkItem';

type SnapshotGameItemProps = { gameId: string } & Pick<
  ComponentProps<typeof GameLinkItem>,
  'detail' | 'value'
>;

export function SnapshotGameItem({
  gameId,
  ...itemProps
}: SnapshotGameItemProps): ReactElement | null {
  const { access } = useAccount();
  const game = useGameData().catalogGamesById.get(gameId);
  if (!game) return null;

  const isLocked = !isPriceUnlocked(access, game.price);
  return (
    <GameLinkItem
      game={game}
      isMuted={isLocked}
      trailing={isLocked && <Icon name="lock-outline" color="textMuted" size={20} />}
      {...itemProps}
    />
  );
}
