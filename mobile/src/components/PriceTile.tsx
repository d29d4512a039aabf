import { formatDollars } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { Text } from './Text';
import { TicketShape } from './TicketShape';

interface PriceTileProps {
  price: number;
  /** For a game that is locked, closed or out of top prizes. */
  isMuted?: boolean;
}

export function PriceTile({ price, isMuted = false }: PriceTileProps): ReactElement {
  return (
    <TicketShape color={isMuted ? 'mutedFill' : 'ticketFill'} width={50}>
      <Text variant="label" color={isMuted ? 'textOnFill' : 'ticketText'} allowFontScaling={false}>
        {formatDollars(price)}
      </Text>
    </TicketShape>
  );
}
