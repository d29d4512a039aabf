import type { ReactElement } from 'react';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { translate } from '../../translations/translate';
import type { TicketForm } from './useTicketForm';

export function AmountField({
  form,
  name,
}: {
  form: TicketForm;
  name: 'cost' | 'prizeAmount';
}): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name={name}
      label={translate(`ticketForm.${name}`)}
      leading={<Icon name="currency-usd" color="textMuted" size={18} />}
      keyboardType="decimal-pad"
      selectTextOnFocus
      style={{ paddingLeft: 0 }}
    />
  );
}
