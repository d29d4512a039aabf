import { zodResolver } from '@hookform/resolvers/zod';
import type { IsoDate } from '@prizetally/domain/dates';
import { codeRequestSchema, type CodeRequest } from '@prizetally/domain/signIn';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccountErrorNotice } from '../../components/AccountErrorNotice';
import { BrandScreen } from '../../components/BrandScreen';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { useCodeRequest } from '../../hooks/useSignIn';
import { translate } from '../../translations/translate';
import { PlatformButtons } from './PlatformButtons';

interface SignInScreenProps {
  birthDate: IsoDate;
  onCodeSent: (request: CodeRequest) => void;
  onBack: () => void;
}

export function SignInScreen({ birthDate, onCodeSent, onBack }: SignInScreenProps): ReactElement {
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema, { error: () => translate('signIn.invalidEmail') }),
    defaultValues: { email: '', birthDate },
  });
  const sendCode = handleSubmit((request) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(request, { onSuccess: () => onCodeSent(request) });
  });

  return (
    <BrandScreen
      title={translate('signIn.title')}
      description={translate('signIn.description')}
      onBack={onBack}
    >
      <FormTextField
        control={control}
        name="email"
        label={translate('signIn.email')}
        placeholder={translate('signIn.emailExample')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
      <AccountErrorNotice
        error={codeRequest.error}
        fallbackMessage={translate('refusals.mailFailed')}
      />
      <Button
        label={translate('signIn.sendCode')}
        isBusy={codeRequest.isPending}
        onPress={sendCode}
      />
      <PlatformButtons birthDate={birthDate} />
    </BrandScreen>
  );
}
