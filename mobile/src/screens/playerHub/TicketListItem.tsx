import type { IsoDate } from '@prizetally/domain/dates';
import { formatDate, formatDollars, formatShortDate } from '@prizetally/domain/format';
import { getClaimDeadline, type Game } from '@prizetally/domain/game';
import type { LoggedTicket } from '@prizetally/domain/ticket';
import { memo, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Box } from '../../components/Box';
import { PriceTile } from '../../components/PriceTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useGameData } from '../../hooks/useGameData';
import type { TicketSyncStatus } from '../../hooks/useSyncStatus';
import { useStackNavigation } from '../../navigation/routes';
import { formatGameNumber, joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';

const RESULT_TONES = { pending: 'warning', loss: 'neutral', win: 'success' } as const;

interface TicketListItemProps {
  ticket: LoggedTicket;
  today: IsoDate;
  syncStatus: TicketSyncStatus;
}

function describeResult({ result, prizeAmount }: LoggedTicket): string {
  if (result !== 'win') return translate(`ticket.results.${result}`);
  return translate('hub.tickets.won', { amount: formatDollars(prizeAmount) });
}

/** `game` is undefined when the user's tier does not unlock its close date. */
function describeClaimDeadline(game: Game | undefined, today: IsoDate): string {
  const deadline = game && getClaimDeadline(game);
  if (!deadline) return translate('hub.tickets.claimDateUnknown');
  const key = today > deadline ? 'hub.tickets.claimEnded' : 'hub.tickets.claimBy';
  return translate(key, { date: formatDate(deadline) });
}

/** A logged ticket's row. It opens the ticket's form. */
export const TicketListItem = memo(function TicketListItem({
  ticket,
  today,
  syncStatus,
}: TicketListItemProps): ReactElement {
  const navigation = useStackNavigation();
  const { catalogGamesById, gamesById } = useGameData();
  const catalogGame = catalogGamesById.get(ticket.gameId);
  const price = catalogGame?.price ?? ticket.cost;
  const hasClaimDeadline =
    catalogGame && catalogGame.status !== 'active' && ticket.result !== 'loss';
  const details = joinDetails(
    formatGameNumber({ gameNumber: Number(ticket.gameId) }),
    ticket.purchasedAt === today
      ? translate('ticketForm.today')
      : formatShortDate(ticket.purchasedAt, today),
    ticket.cost !== price && translate('hub.tickets.paid', { cost: formatDollars(ticket.cost) }),
  );

  return (
    <Touchable
      testID="ticket-row"
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingVertical="m"
      onPress={() => navigation.navigate('TicketForm', { ticketId: ticket.id })}
    >
      <PriceTile price={price} />
      <Box flex={1}>
        <Text variant="label">{catalogGame?.name ?? translate('ticket.unknownGame')}</Text>
        <Text variant="caption">{details}</Text>
        {ticket.note !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {ticket.note}
          </Text>
        )}
        {hasClaimDeadline && (
          <Text variant="captionStrong" color="warningText">
            {describeClaimDeadline(gamesById.get(ticket.gameId), today)}
          </Text>
        )}
        {syncStatus && (
          <Text variant="captionStrong" color={syncStatus === 'refused' ? 'destructive' : 'accent'}>
            {translate(`hub.tickets.${syncStatus}`)}
          </Text>
        )}
      </Box>
      <Box maxWidth="40%">
        <Badge tone={RESULT_TONES[ticket.result]} label={describeResult(ticket)} />
      </Box>
    </Touchable>
  );
});
