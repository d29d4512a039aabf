import { DAILY_QUESTION_LIMIT } from '@prizetally/domain/ask';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { HelplineButton } from '../../components/HelplineButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { translate } from '../../translations/translate';

export function HelplineOffer(): ReactElement {
  return (
    <Box gap="xs">
      <Text variant="caption" textAlign="center">
        {translate('ask.helpline')}
      </Text>
      <HelplineButton />
    </Box>
  );
}

export function LimitNotice(): ReactElement {
  const message = translate('ask.limitReached', { limit: DAILY_QUESTION_LIMIT });
  return (
    <Box paddingTop="s">
      <Notice tone="info" icon="clock-outline" message={message} />
    </Box>
  );
}

/** The notices that stay above the input. */
export function ChatNotices({ isLimitReached }: { isLimitReached: boolean }): ReactElement | null {
  const isOnline = useIsOnline();
  if (isOnline && !isLimitReached) return null;
  return (
    <Box gap="s" paddingBottom="xs">
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={translate('ask.offline')} />
      )}
      {isLimitReached && <HelplineOffer />}
    </Box>
  );
}
