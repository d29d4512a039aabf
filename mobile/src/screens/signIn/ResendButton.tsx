import type { CodeRequest } from '@prizetally/domain/signIn';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { AccountErrorNotice } from '../../components/AccountErrorNotice';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TABULAR_FIGURES, Text } from '../../components/Text';
import { subscribeToClock } from '../../hooks/useHasPassed';
import { useCodeRequest } from '../../hooks/useSignIn';
import { translate } from '../../translations/translate';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  request: CodeRequest;
  onSent: () => void;
}

/** Counts down from its mount, and again after each new code. */
export function ResendButton({ request, onSent }: ResendButtonProps): ReactElement {
  const resend = useCodeRequest();
  const [sentAt, setSentAt] = useState(Date.now);
  const remainingSeconds = useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, RESEND_DELAY_SECONDS - differenceInSeconds(Date.now(), sentAt)),
  );

  function restartCountdown(): void {
    setSentAt(Date.now());
    onSent();
  }

  if (remainingSeconds > 0) {
    return (
      <>
        {resend.isSuccess && <Notice tone="success" message={translate('signInCode.resent')} />}
        <Text variant="secondary" textAlign="center" padding="m" style={TABULAR_FIGURES}>
          {translate('signInCode.resendCountdown', { count: remainingSeconds })}
        </Text>
      </>
    );
  }
  return (
    <>
      <AccountErrorNotice error={resend.error} fallbackMessage={translate('refusals.mailFailed')} />
      <Button
        variant="link"
        label={translate('signInCode.resend')}
        isBusy={resend.isPending}
        onPress={() => resend.mutate(request, { onSuccess: restartCountdown })}
      />
    </>
  );
}
