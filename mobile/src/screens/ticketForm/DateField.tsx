import { addDays } from '@prizetally/domain/dates';
import { formatShortDate } from '@prizetally/domain/format';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Box } from '../../components/Box';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/TextField';
import { useToday } from '../../hooks/useToday';
import { DatePickerModal } from '../../modals/DatePickerModal';
import { translate } from '../../translations/translate';
import type { TicketForm } from './useTicketForm';

export function DateField({ form }: { form: TicketForm }): ReactElement {
  const { value: date, onChange } = useController({
    control: form.control,
    name: 'purchasedAt',
  }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();
  const yesterday = addDays(today, -1);
  const isOtherDate = date !== today && date !== yesterday;
  const label = translate('ticketForm.purchasedAt');

  return (
    <Field label={label}>
      <Box flexDirection="row" flexWrap="wrap" columnGap="s">
        <Chip
          label={translate('ticketForm.today')}
          isSelected={date === today}
          onPress={() => onChange(today)}
        />
        <Chip
          label={translate('ticketForm.yesterday')}
          isSelected={date === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          label={isOtherDate ? formatShortDate(date, today) : translate('ticketForm.otherDate')}
          trailingIcon="calendar-blank-outline"
          isSelected={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </Box>
      {isPickerOpen && (
        <DatePickerModal
          title={label}
          selectedDate={date}
          maxDate={today}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
