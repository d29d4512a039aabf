import { countDaysBetween } from '@prizetally/domain/dates';
import { formatMonthAndDay } from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { translate } from '../translations/translate';
import { Badge } from './Badge';

const NEW_GAME_MAX_AGE_DAYS = 30;

function isNewGame({ status, startDate, asOfDate }: Game): boolean {
  if (status !== 'active' || startDate === null) return false;
  return countDaysBetween(startDate, asOfDate) <= NEW_GAME_MAX_AGE_DAYS;
}

export function GameBadges({ game }: { game: Game }): ReactElement {
  return (
    <>
      {isNewGame(game) && <Badge tone="info" label={translate('game.badges.new')} />}
      {game.topPrizesRemaining === 0 && (
        <Badge tone="error" label={translate('game.badges.noTopPrizes')} />
      )}
      {game.status === 'closing' && game.closeDate !== null && (
        <Badge
          tone="warning"
          label={translate('game.badges.closing', { date: formatMonthAndDay(game.closeDate) })}
        />
      )}
      {game.status === 'closed' && <Badge label={translate('game.badges.closed')} />}
    </>
  );
}
