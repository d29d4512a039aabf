import {
  estimatePercentSold,
  estimateRemainingTickets,
  sumRemainingValue,
} from '@prizetally/domain/figures';
import { formatCount, formatDate, formatDollars, formatPercent } from '@prizetally/domain/format';
import { getClaimDeadline, isOpenGame, type Game } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { FactRow } from '../../components/FactRow';
import { describeAnnouncedDate, describeFigure } from '../../translations/describeData';
import { translate } from '../../translations/translate';

export function GameFactsCard({ game }: { game: Game }): ReactElement {
  const facts = [
    ['startDate', describeFigure(game.startDate, formatDate)],
    ['closeDate', describeAnnouncedDate(game.closeDate)],
    ['claimDeadline', describeAnnouncedDate(getClaimDeadline(game))],
    ['remainingValue', formatDollars(sumRemainingValue(game))],
    ['ticketsPrinted', describeFigure(game.ticketsPrinted, formatCount)],
    ['percentSold', describeFigure(estimatePercentSold(game), formatPercent)],
    ['remainingTickets', describeFigure(estimateRemainingTickets(game), formatCount)],
    ['packSize', describeFigure(game.packSize, formatCount)],
    ['packGuarantee', describeFigure(game.packGuarantee, formatDollars)],
  ] as const;
  const shownFacts = facts.filter(([name]) => name !== 'remainingTickets' || isOpenGame(game));
  return (
    <Card title={translate('gameDetail.facts.title')} paddingBottom="s">
      <DividedList>
        {shownFacts.map(([name, value]) => (
          <FactRow key={name} label={translate(`gameDetail.facts.${name}`)} value={value} />
        ))}
      </DividedList>
    </Card>
  );
}
