import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useThemeColors } from '../../hooks/useThemeColors';
import { translate } from '../../translations/translate';
import { QuestionBubble } from './QuestionBubble';
import type { Chat, UnansweredQuestion } from '../../hooks/useAskChat';

interface UnansweredTurnProps {
  question: UnansweredQuestion;
  chat: Chat;
  onEdit: (text: string) => void;
}

function QuestionStatus({ question, chat, onEdit }: UnansweredTurnProps): ReactElement {
  const colors = useThemeColors();
  if (question.status === 'pending') {
    return (
      <Card flexDirection="row" alignItems="center" alignSelf="flex-start" padding="m">
        <ActivityIndicator color={colors.accent} />
        <Text variant="secondary" aria-live="polite" flexShrink={1}>
          {translate('ask.pending')}
        </Text>
      </Card>
    );
  }
  if (chat.isLimitReached) {
    return (
      <Text variant="caption" textAlign="right">
        {translate('ask.notAnswered')}
      </Text>
    );
  }
  return (
    <>
      <Notice tone="error" message={translate(`ask.${question.status}`)} />
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        <Button
          icon="refresh"
          label={translate('common.retry')}
          isDisabled={!chat.canAsk}
          onPress={() => chat.askQuestion(question.text)}
        />
        <Button
          variant="secondary"
          label={translate('ask.editQuestion')}
          onPress={() => onEdit(question.text)}
        />
      </Box>
    </>
  );
}

export function UnansweredTurn(props: UnansweredTurnProps): ReactElement {
  return (
    <Box gap="s" paddingTop="m">
      <QuestionBubble text={props.question.text} />
      <QuestionStatus {...props} />
    </Box>
  );
}
