import { formatDollars } from '@prizetally/domain/format';
import { parseDollars } from '@prizetally/domain/money';
import { parseQuantity } from '@prizetally/domain/ticketForm';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Box } from '../../components/Box';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { translate } from '../../translations/translate';
import { AmountField } from './AmountField';
import type { TicketForm } from './useTicketForm';

/** Shows that the cost and the prize apply to each ticket, not to all of them together. */
function QuantitySummary({ form }: { form: TicketForm }): ReactElement | null {
  const [quantityText, costText, result, prizeText] = useWatch({
    control: form.control,
    name: ['quantity', 'cost', 'result', 'prizeAmount'],
  });
  const quantity = parseQuantity(quantityText) ?? 1;
  const cost = parseDollars(costText);
  const prizeAmount = result === 'win' ? (parseDollars(prizeText) ?? 0) : 0;
  if (quantity === 1 || cost === null) return null;

  const message = translate(
    prizeAmount > 0 ? 'ticketForm.quantityWinSummary' : 'ticketForm.quantitySummary',
    {
      quantity,
      cost: formatDollars(cost),
      spent: formatDollars(cost * quantity),
      prizeAmount: formatDollars(prizeAmount),
      won: formatDollars(prizeAmount * quantity),
    },
  );
  return <Notice tone="neutral" message={message} />;
}

export function CostFields({
  form,
  hasQuantity,
}: {
  form: TicketForm;
  hasQuantity: boolean;
}): ReactElement {
  return (
    <Box gap="s">
      <Box flexDirection="row" gap="m">
        <Box flex={1}>
          <AmountField form={form} name="cost" />
        </Box>
        {hasQuantity && (
          <Box flex={1}>
            <FormTextField
              control={form.control}
              name="quantity"
              label={translate('ticketForm.quantity')}
              keyboardType="number-pad"
              selectTextOnFocus
            />
          </Box>
        )}
      </Box>
      <QuantitySummary form={form} />
    </Box>
  );
}
