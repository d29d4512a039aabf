import { formatDollars } from '@prizetally/domain/format';
import { formatTypedDollars, parseDollars } from '@prizetally/domain/money';
import { TICKET_RESULTS } from '@prizetally/domain/ticket';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { lightTheme } from '../../../theme';
import { Box } from '../../components/Box';
import { Chip, ChipRow } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Field } from '../../components/TextField';
import { useGameData } from '../../hooks/useGameData';
import { translate } from '../../translations/translate';
import { AmountField } from './AmountField';
import type { TicketForm } from './useTicketForm';

/** The game's own prize amounts, smallest first. A locked game has none to offer. */
function PrizeChips({ form }: { form: TicketForm }): ReactElement | null {
  const [gameId, prizeText] = useWatch({ control: form.control, name: ['gameId', 'prizeAmount'] });
  const game = useGameData().gamesById.get(gameId);
  if (!game) return null;

  function selectAmount(amount: number): void {
    form.setValue('prizeAmount', formatTypedDollars(amount), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Box style={{ marginHorizontal: -lightTheme.spacing.m }}>
      <ChipRow>
        {[...game.prizeTiers].reverse().map(({ amount }) => (
          <Chip
            key={amount}
            label={formatDollars(amount)}
            isSelected={parseDollars(prizeText) === amount}
            onPress={() => selectAmount(amount)}
          />
        ))}
      </ChipRow>
    </Box>
  );
}

export function ResultFields({ form }: { form: TicketForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'result' });
  return (
    <>
      <Field label={translate('ticketForm.result')}>
        <SegmentedControl
          options={TICKET_RESULTS.map((value) => ({
            value,
            label: translate(`ticket.results.${value}`),
          }))}
          selectedValue={field.value}
          onSelect={field.onChange}
        />
      </Field>
      {field.value === 'win' && (
        <Box gap="xs">
          <AmountField form={form} name="prizeAmount" />
          <PrizeChips form={form} />
        </Box>
      )}
    </>
  );
}
