import type { AskTurn } from '@prizetally/domain/ask';
import type { ReactElement } from 'react';
import { FlatList, type ViewStyle } from 'react-native';
import { lightTheme } from '../../../theme';
import { Box } from '../../components/Box';
import { Chip } from '../../components/Chip';
import { DataBanners } from '../../components/DataBanners';
import { useGameData } from '../../hooks/useGameData';
import { useToday } from '../../hooks/useToday';
import { LimitNotice } from './ChatNotices';
import { HistoryStatus } from './HistoryStatus';
import { StarterCard } from './StarterCard';
import { TurnItem } from './TurnItem';
import { UnansweredTurn } from './UnansweredTurn';
import type { Chat } from '../../hooks/useAskChat';
import { useHeaderScroll } from './useHeaderScroll';

/** In an inverted list, flex-end keeps a short chat at the top of the screen. */
const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  justifyContent: 'flex-end',
  paddingHorizontal: lightTheme.spacing.m,
};

interface ChatListProps {
  chat: Chat;
  hasGame: boolean;
  onEditQuestion: (text: string) => void;
}

/** The list is inverted. Its header, next to the input, holds the current turn or the starters. */
export function ChatList({ chat, hasGame, onEditQuestion }: ChatListProps): ReactElement {
  const { unansweredQuestion, isLimitReached } = chat;
  const { turns, query } = chat.history;
  const today = useToday();
  const { isOffline } = useGameData();
  const currentTurn = chat.hasContext && !unansweredQuestion ? turns[0] : undefined;
  const suggestions = currentTurn && chat.canAsk ? currentTurn.answer.suggestions : [];
  const hasStarters = !currentTurn && !unansweredQuestion && !isLimitReached;
  const { listRef, onListLayout, onHeaderLayout } = useHeaderScroll<AskTurn>(
    unansweredQuestion?.text ?? currentTurn?.answer.id,
  );

  function renderTurn(turn: AskTurn): ReactElement {
    return <TurnItem turn={turn} previousTurn={turns[turns.indexOf(turn) + 1]} today={today} />;
  }

  function fetchOlderTurns(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <FlatList
      ref={listRef}
      testID="ask-history"
      inverted
      data={turns.filter((turn) => turn !== currentTurn)}
      keyExtractor={({ answer }) => answer.id}
      renderItem={({ item }) => renderTurn(item)}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      onLayout={onListLayout}
      onEndReached={fetchOlderTurns}
      ListFooterComponent={<HistoryStatus query={query} />}
      ListHeaderComponent={
        <Box gap="s" paddingBottom="m" onLayout={onHeaderLayout}>
          {currentTurn && renderTurn(currentTurn)}
          {unansweredQuestion && (
            <UnansweredTurn question={unansweredQuestion} chat={chat} onEdit={onEditQuestion} />
          )}
          {hasStarters && <StarterCard chat={chat} hasGame={hasGame} />}
          {/* The footer has its own offline notice. */}
          {currentTurn?.answer.source && !isOffline && <DataBanners />}
          {suggestions.length > 0 && (
            <Box flexDirection="row" flexWrap="wrap" columnGap="s">
              {suggestions.map((text) => (
                <Chip key={text} label={text} onPress={() => chat.askQuestion(text)} />
              ))}
            </Box>
          )}
          {isLimitReached && <LimitNotice />}
        </Box>
      }
    />
  );
}
