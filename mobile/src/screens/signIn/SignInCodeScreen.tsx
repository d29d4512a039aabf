import { zodResolver } from '@hookform/resolvers/zod';
import { getAccountRefusal } from '@prizetally/domain/accountRefusal';
import {
  codeSubmissionSchema,
  parseTypedCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type CodeRequest,
} from '@prizetally/domain/signIn';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { TextStyle } from 'react-native';
import { FONT_FAMILIES, lightTheme } from '../../../theme';
import { AccountErrorNotice } from '../../components/AccountErrorNotice';
import { BrandScreen } from '../../components/BrandScreen';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { TABULAR_FIGURES } from '../../components/Text';
import { useCodeSignIn } from '../../hooks/useSignIn';
import { translate } from '../../translations/translate';
import { ResendButton } from './ResendButton';

const CODE_STYLE: TextStyle = {
  ...TABULAR_FIGURES,
  fontFamily: FONT_FAMILIES.semibold,
  fontSize: lightTheme.textVariants.display.fontSize,
  letterSpacing: lightTheme.spacing.s,
  textAlign: 'center',
};
/** Six digits fit a 320-point screen up to this scale. */
const MAX_CODE_FONT_SCALE = 1.5;

interface SignInCodeScreenProps {
  request: CodeRequest;
  onBack: () => void;
}

export function SignInCodeScreen({ request, onBack }: SignInCodeScreenProps): ReactElement {
  const signIn = useCodeSignIn();
  // After a success, the screen stays until the account has loaded.
  const isBusy = signIn.isPending || signIn.isSuccess;
  const { control, handleSubmit, getValues, setValue, clearErrors } = useForm({
    resolver: zodResolver(codeSubmissionSchema, {
      error: () => translate('signInCode.incomplete'),
    }),
    defaultValues: { ...request, code: '' },
  });
  const submitCode = handleSubmit((submission) =>
    signIn.mutate(submission, { onError: clearRefusedCode }),
  );

  /** A second submission of a refused code would use another attempt. */
  function clearRefusedCode(error: Error): void {
    if (getAccountRefusal(error)) setValue('code', '');
  }

  function setCode(code: string): void {
    setValue('code', code);
    clearErrors();
    signIn.reset();
  }

  function changeText(text: string): void {
    const previousCode = getValues('code');
    const code = parseTypedCode(text, previousCode);
    // A surplus digit must not submit the same code again.
    if (isBusy || code === previousCode) return;
    setCode(code);
    if (code.length === SIGN_IN_CODE_LENGTH) void submitCode();
  }

  return (
    <BrandScreen
      title={translate('signInCode.title')}
      description={translate('signInCode.description', {
        email: request.email,
        minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES,
      })}
      onBack={onBack}
    >
      <FormTextField
        control={control}
        name="code"
        label={translate('signInCode.label')}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
        style={CODE_STYLE}
        onChangeText={changeText}
      />
      <AccountErrorNotice error={signIn.error} fallbackMessage={translate('signIn.failed')} />
      <Button label={translate('signInCode.submit')} isBusy={isBusy} onPress={submitCode} />
      <ResendButton request={request} onSent={() => setCode('')} />
    </BrandScreen>
  );
}
