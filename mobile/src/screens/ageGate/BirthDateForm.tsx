import { zodResolver } from '@hookform/resolvers/zod';
import { birthDateSchema } from '@prizetally/domain/age';
import { toIsoDate, type IsoDate } from '@prizetally/domain/dates';
import { insertDateSlashes, parseTypedDate } from '@prizetally/domain/typedDate';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { translate } from '../../translations/translate';

const formSchema = z.object({
  birthDate: z
    .string()
    .transform(parseTypedDate)
    .pipe(birthDateSchema)
    .refine((date) => date <= toIsoDate(new Date()), translate('ageGate.futureDate')),
});

export function BirthDateForm({
  onSubmit,
}: {
  onSubmit: (birthDate: IsoDate) => void;
}): ReactElement {
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    resolver: zodResolver(formSchema, { error: () => translate('ageGate.invalidDate') }),
    defaultValues: { birthDate: '' },
  });
  const submitForm = handleSubmit(({ birthDate }) => onSubmit(birthDate));

  function changeText(text: string): void {
    setValue('birthDate', insertDateSlashes(text));
    clearErrors();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="birthDate"
        label={translate('ageGate.birthDate')}
        placeholder={translate('ageGate.dateFormat')}
        keyboardType="number-pad"
        autoComplete="birthdate-full"
        onChangeText={changeText}
        onSubmitEditing={submitForm}
      />
      <Button label={translate('ageGate.continue')} onPress={submitForm} />
    </>
  );
}
