import { zodResolver } from '@hookform/resolvers/zod';
import { ALERT_RULE_TYPES, MAX_ALERT_RULE_COUNT } from '@prizetally/domain/alertRule';
import type { Game } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { RadioList } from '../../components/RadioList';
import { Field } from '../../components/TextField';
import { useCreateAlertRule } from '../../hooks/useAlertRules';
import { SheetModal } from '../../modals/SheetModal';
import { translate } from '../../translations/translate';
import { AlertGameField } from './AlertGameField';
import { alertRuleFormSchema } from './alertRuleForm';

interface AlertRuleModalProps {
  initialGame: Game | null;
  onCreated: () => void;
  onClose: () => void;
}

function describeSaveError(errorCode: string | null): string {
  if (errorCode === 'functions/resource-exhausted') {
    return translate('alerts.limitReached', { maxCount: MAX_ALERT_RULE_COUNT });
  }
  return translate(
    errorCode === 'functions/failed-precondition' ? 'alertForm.gameChanged' : 'alerts.saveFailed',
  );
}

export function AlertRuleModal({
  initialGame,
  onCreated,
  onClose,
}: AlertRuleModalProps): ReactElement {
  const creation = useCreateAlertRule();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(alertRuleFormSchema),
    defaultValues: { type: 'lastTopPrize' as const, game: initialGame, threshold: '' },
  });
  const type = useWatch({ control, name: 'type' });
  const saveRule = handleSubmit((condition) =>
    creation.mutate(condition, { onSuccess: onCreated }),
  );

  return (
    <SheetModal
      title={translate('alerts.create')}
      onClose={onClose}
      footer={
        <>
          {/* In the footer, the field and its error stay above the keyboard. */}
          {type === 'scoreAbove' && (
            <FormTextField
              control={control}
              name="threshold"
              label={translate('alertForm.threshold')}
              hint={translate('alertForm.thresholdHint')}
              inputMode="numeric"
              autoFocus
              onSubmitEditing={saveRule}
            />
          )}
          {creation.isError && (
            <Notice tone="error" message={describeSaveError(creation.errorCode)} />
          )}
          <Button
            label={translate('alertForm.save')}
            isBusy={creation.isPending}
            onPress={saveRule}
          />
        </>
      }
    >
      {type !== 'newGame' && (
        <Controller
          control={control}
          name="game"
          render={({ field, fieldState }) => (
            <AlertGameField
              game={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="type"
        rules={{ deps: ['game'] }}
        render={({ field }) => (
          <Field label={translate('alertForm.type')}>
            <RadioList
              options={ALERT_RULE_TYPES.map((value) => ({
                value,
                label: translate(`alertForm.types.${value}`),
              }))}
              selectedValue={field.value}
              onSelect={field.onChange}
            />
          </Field>
        )}
      />
    </SheetModal>
  );
}
