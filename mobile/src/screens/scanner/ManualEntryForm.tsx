import { zodResolver } from '@hookform/resolvers/zod';
import { parseTypedBarcode, type TicketCode } from '@prizetally/domain/barcode';
import type { Game } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import type { ButtonVariant } from '../../../theme';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { useGameData } from '../../hooks/useGameData';
import { translate } from '../../translations/translate';

interface ManualEntryFormProps {
  onSubmit: (code: TicketCode) => void;
  autoFocus?: boolean;
  buttonVariant?: ButtonVariant;
}

function createManualEntrySchema(
  gamesById: ReadonlyMap<string, Game>,
): z.ZodType<{ code: TicketCode }, { code: string }> {
  return z.object({
    code: z.string().transform((text, context) => {
      const code = parseTypedBarcode(text);
      if ('gameId' in code && gamesById.has(code.gameId)) return code;
      context.addIssue(
        translate('rejection' in code ? `scanner.manualEntry.${code.rejection}` : 'game.notFound'),
      );
      return z.NEVER;
    }),
  });
}

export function ManualEntryForm({
  onSubmit,
  autoFocus,
  buttonVariant,
}: ManualEntryFormProps): ReactElement {
  const { gamesById } = useGameData();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createManualEntrySchema(gamesById)),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(({ code }) => {
    Keyboard.dismiss();
    onSubmit(code);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={translate('scanner.manualEntry.label')}
        hint={translate('scanner.manualEntry.hint')}
        keyboardType="number-pad"
        autoComplete="off"
        autoFocus={autoFocus}
        selectTextOnFocus
        onSubmitEditing={() => submitForm()}
      />
      <Button
        variant={buttonVariant}
        label={translate('scanner.manualEntry.submit')}
        onPress={submitForm}
      />
    </>
  );
}
