import { findTicketByBarcode, type TicketCode } from '@prizetally/domain/barcode';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { usePlayerData } from '../../hooks/usePlayerData';
import { useStackNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';

export function ScanActions({ gameId, barcode }: TicketCode): ReactElement {
  const navigation = useStackNavigation();
  const ticket = findTicketByBarcode(usePlayerData().tickets, barcode);
  return (
    <Box flexDirection="row" gap="s">
      <Button
        flex={1}
        variant="secondary"
        label={translate('scanner.viewGame')}
        onPress={() => navigation.navigate('GameDetail', { gameId })}
      />
      <Button
        flex={1}
        label={translate(ticket ? 'scanner.openTicket' : 'scanner.logTicket')}
        onPress={() =>
          navigation.navigate('TicketForm', ticket ? { ticketId: ticket.id } : { gameId, barcode })
        }
      />
    </Box>
  );
}
