import { hasFeature } from '@prizetally/domain/access';
import { DAILY_QUESTION_LIMIT, type AskQuota } from '@prizetally/domain/ask';
import { useRef, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { UpgradePrompt } from '../../components/UpgradePrompt';
import { useAccount } from '../../hooks/useAccount';
import { useGameData } from '../../hooks/useGameData';
import type { StackScreenProps } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { ChatList } from './ChatList';
import { ChatNotices, HelplineOffer } from './ChatNotices';
import { Composer, type ComposerHandle } from './Composer';
import { GameContextBar } from './GameContextBar';
import { useAskChat } from '../../hooks/useAskChat';

function describeQuota(quota: AskQuota | null): string {
  const limit = DAILY_QUESTION_LIMIT;
  if (!quota) return translate('ask.questionsPerDay', { limit });
  return translate('ask.questionsLeft', { remainingCount: quota.remainingCount, limit });
}

function ChatScreen({ route, navigation }: StackScreenProps<'Ask'>): ReactElement {
  const game = useGameData().catalogGamesById.get(route.params?.gameId ?? '');
  const chat = useAskChat(game?.id);
  const composerRef = useRef<ComposerHandle>(null);
  const hasGame = game !== undefined;
  return (
    <Screen
      title={translate('ask.title')}
      subtitle={describeQuota(chat.quota)}
      footer={
        <>
          <ChatNotices chat={chat} />
          <Composer ref={composerRef} chat={chat} hasGame={hasGame} />
        </>
      }
    >
      {game && (
        <GameContextBar game={game} onRemove={() => navigation.setParams({ gameId: undefined })} />
      )}
      <ChatList
        chat={chat}
        hasGame={hasGame}
        onEditQuestion={(text) => composerRef.current?.editText(text)}
      />
    </Screen>
  );
}

export function AskScreen(props: StackScreenProps<'Ask'>): ReactElement {
  const { access } = useAccount();
  if (hasFeature(access, 'ask')) return <ChatScreen {...props} />;
  return (
    <Screen title={translate('ask.title')} footer={<HelplineOffer />}>
      <ScrollPage>
        <UpgradePrompt feature="ask" />
      </ScrollPage>
    </Screen>
  );
}
