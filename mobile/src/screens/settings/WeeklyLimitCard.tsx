import { zodResolver } from '@hookform/resolvers/zod';
import { formatDollars } from '@prizetally/domain/format';
import { formatTypedDollars } from '@prizetally/domain/money';
import { MAX_WEEKLY_LIMIT, typedWeeklyLimitSchema } from '@prizetally/domain/weeklyLimit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { AccountErrorNotice } from '../../components/AccountErrorNotice';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { translate } from '../../translations/translate';

const resolver = zodResolver(z.object({ weeklyLimit: typedWeeklyLimitSchema }), {
  error: () => translate('limitForm.invalid', { maximum: formatDollars(MAX_WEEKLY_LIMIT) }),
});

function describeSavedLimit(weeklyLimit: number | null): string {
  if (weeklyLimit === null) return translate('limitForm.removed');
  return translate('limitForm.saved', { amount: formatDollars(weeklyLimit) });
}

function buildFormInput(weeklyLimit: number | null): { weeklyLimit: string } {
  return { weeklyLimit: weeklyLimit === null ? '' : formatTypedDollars(weeklyLimit) };
}

export function WeeklyLimitCard(): ReactElement {
  const { weeklyLimit } = useAccount().user;
  const update = useUpdateSettings();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver,
    values: buildFormInput(weeklyLimit),
  });
  const submitForm = handleSubmit((values) => saveLimit(values.weeklyLimit));

  function saveLimit(newLimit: number | null): void {
    Keyboard.dismiss();
    update.mutate({ weeklyLimit: newLimit }, { onSuccess: () => reset(buildFormInput(newLimit)) });
  }

  return (
    <Card title={translate('limitForm.title')} gap="m">
      <Text variant="secondary">{translate('limitForm.description')}</Text>
      <FormTextField
        control={control}
        name="weeklyLimit"
        label={translate('limitForm.label')}
        placeholder={translate('limitForm.placeholder')}
        leading={<Icon name="currency-usd" color="textMuted" size={20} />}
        keyboardType="decimal-pad"
        onSubmitEditing={submitForm}
      />
      <AccountErrorNotice error={update.error} fallbackMessage={translate('account.saveFailed')} />
      {!formState.errors.weeklyLimit && update.isSuccess && (
        <Notice tone="success" message={describeSavedLimit(update.variables.weeklyLimit ?? null)} />
      )}
      <Button label={translate('limitForm.save')} isBusy={update.isPending} onPress={submitForm} />
      {weeklyLimit !== null && (
        <Button
          variant="secondary"
          label={translate('limitForm.remove')}
          isDisabled={update.isPending}
          onPress={() => saveLimit(null)}
        />
      )}
      <DiscardGuard isEnabled={formState.isDirty} />
    </Card>
  );
}
