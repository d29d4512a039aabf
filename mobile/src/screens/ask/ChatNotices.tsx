import { DAILY_QUESTION_LIMIT } from '@prizetally/domain/ask';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { HelplineButton } from '../../components/HelplineButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Chat } from '../../hooks/useAskChat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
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

/** Returns null unless this device's changes can make an answer differ from the Hub. */
function useSyncWarning({ isLastTurnUnsynced }: Chat): string | null {
  const { waitingEntries, refusedEntries } = useSyncStatus();
  const count = waitingEntries.length + refusedEntries.length;
  if (count > 0) return translate('ask.unsynced', { count });
  return isLastTurnUnsynced ? translate('ask.askedBeforeSync') : null;
}

/** The notices that stay above the input. */
export function ChatNotices({ chat }: { chat: Chat }): ReactElement | null {
  const { isLimitReached } = chat;
  const isOnline = useIsOnline();
  const syncWarning = useSyncWarning(chat);
  if (isOnline && !isLimitReached && !syncWarning) return null;
  return (
    <Box gap="s" paddingBottom="xs">
      {syncWarning && <Notice tone="warning" message={syncWarning} />}
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={translate('ask.offline')} />
      )}
      {isLimitReached && <HelplineOffer />}
    </Box>
  );
}
