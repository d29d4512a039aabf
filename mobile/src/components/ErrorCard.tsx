import type { ReactElement } from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { translate } from '../translations/translate';
import { MessageCard } from './MessageCard';

interface ErrorCardProps {
  /** Says what could not be loaded. */
  title: string;
  onRetry: () => unknown;
}

export function ErrorCard({ title, onRetry }: ErrorCardProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <MessageCard
      icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={title}
      description={translate(isOnline ? 'errors.serverUnreachable' : 'errors.offline')}
      action={{ label: translate('common.retry'), onPress: onRetry }}
    />
  );
}
