import { formatTicketNumber, isFullTicketNumber } from '@prizetally/domain/barcode';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { useGameData } from '../../hooks/useGameData';
import { usePlayerData } from '../../hooks/usePlayerData';
import { useTicketActions } from '../../hooks/useTicketActions';
import type { StackScreenProps } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { CostFields } from './CostFields';
import { DateField } from './DateField';
import { DeleteTicketButton } from './DeleteTicketButton';
import { GameField } from './GameField';
import { ResultFields } from './ResultFields';
import { useTicketForm } from './useTicketForm';

function describeTicketNumber(barcode: string | null): string | undefined {
  if (barcode === null || !isFullTicketNumber(barcode)) return undefined;
  return translate('ticketForm.ticketNumber', { number: formatTicketNumber(barcode) });
}

export function TicketFormScreen({
  navigation,
  route,
}: StackScreenProps<'TicketForm'>): ReactElement {
  const { tickets } = usePlayerData();
  const { catalogGamesById } = useGameData();
  const { addTickets, updateTicket, deleteTicket } = useTicketActions();
  // Read once, so that the form does not change under the user when the ticket syncs or is deleted.
  const [ticket] = useState(() => tickets.find(({ id }) => id === route.params?.ticketId));
  const barcode = ticket?.barcode ?? route.params?.barcode ?? null;
  const form = useTicketForm(ticket, catalogGamesById.get(route.params?.gameId ?? ''));
  const write = useMutation({ mutationFn: (writeChange: () => Promise<void>) => writeChange() });
  const submitForm = form.handleSubmit((values) =>
    write.mutate(() => (ticket ? updateTicket(ticket, values) : addTickets(values, barcode))),
  );

  // An effect, because DiscardGuard must be disabled before the screen closes.
  useEffect(() => {
    if (write.isSuccess) navigation.goBack();
  }, [write.isSuccess, navigation]);

  return (
    <Screen
      title={translate(ticket ? 'ticketForm.editTitle' : 'ticketForm.addTitle')}
      subtitle={describeTicketNumber(barcode)}
      actions={
        ticket && <DeleteTicketButton onDelete={() => write.mutate(() => deleteTicket(ticket))} />
      }
      footer={
        <>
          {write.isError && <Notice tone="error" message={translate('sync.saveFailed')} />}
          <Button
            label={translate('ticketForm.save')}
            isBusy={write.isPending || write.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollPage>
        <Box gap="l" paddingVertical="xs">
          <GameField form={form} isReadOnly={isFullTicketNumber(barcode)} />
          <ResultFields form={form} />
          <CostFields form={form} hasQuantity={!ticket && !isFullTicketNumber(barcode)} />
          <DateField form={form} />
          <FormTextField
            control={form.control}
            name="note"
            label={translate('ticketForm.note')}
            placeholder={translate('ticketForm.notePlaceholder')}
            multiline
            // iOS leaves a multiline field under the keyboard when the field scrolls by itself.
            scrollEnabled={false}
          />
        </Box>
      </ScrollPage>
      <DiscardGuard isEnabled={form.formState.isDirty && !write.isSuccess} />
    </Screen>
  );
}
