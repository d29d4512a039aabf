import { formatDate, formatDollars } from '@prizetally/domain/format';
import { getClaimDeadline, isOpenGame, type Game } from '@prizetally/domain/game';
import type { IsoDate } from '@prizetally/domain/dates';
import type { ReactElement } from 'react';
import { useOlderCountsText } from '../hooks/useOlderCountsText';
import { useToday } from '../hooks/useToday';
import { translate } from '../translations/translate';
import { Notice } from './Notice';

function describeClosing(game: Game, today: IsoDate): string {
  const claimDeadline = getClaimDeadline(game);
  if (game.closeDate === null || claimDeadline === null)
    return translate('game.notices.closedWithoutDate');

  const dates = { closeDate: formatDate(game.closeDate), claimDeadline: formatDate(claimDeadline) };
  if (today > claimDeadline) return translate('game.notices.expired', dates);
  if (today > game.closeDate) return translate('game.notices.closed', dates);
  return translate(isOpenGame(game) ? 'game.notices.closing' : 'game.notices.delisted', dates);
}

/** What a player must know before reading the figures of `game`. */
export function GameNotices({ game }: { game: Game }): ReactElement {
  const olderCountsText = useOlderCountsText(game);
  const today = useToday();

  return (
    <>
      {game.topPrizesRemaining === 0 && (
        <Notice
          tone="error"
          message={translate('game.notices.noTopPrizes', {
            amount: formatDollars(game.topPrizeAmount),
          })}
        />
      )}
      {game.status !== 'active' && (
        <Notice tone="warning" icon="calendar-alert" message={describeClosing(game, today)} />
      )}
      {game.isPromotional && <Notice tone="neutral" message={translate('game.promotional')} />}
      {olderCountsText !== null && (
        <Notice tone="neutral" icon="history" message={olderCountsText} />
      )}
    </>
  );
}
