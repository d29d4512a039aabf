import { getAccountRefusal } from '@prizetally/domain/accountRefusal';
import type { ReactElement } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { describeRefusal } from '../translations/describeAccount';
import { translate } from '../translations/translate';
import { Notice } from './Notice';

interface AccountErrorNoticeProps {
  error: Error | null;
  /** Shown when the device is online and the server gave no reason. */
  fallbackMessage: string;
}

export function AccountErrorNotice({
  error,
  fallbackMessage,
}: AccountErrorNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (error === null) return null;
  const refusal = getAccountRefusal(error);
  const failureMessage = isOnline ? fallbackMessage : translate('errors.offline');
  return <Notice tone="error" message={refusal ? describeRefusal(refusal) : failureMessage} />;
}
