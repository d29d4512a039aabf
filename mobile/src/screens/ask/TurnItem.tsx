import type { AskTurn } from '@prizetally/domain/ask';
import { toIsoDate, type IsoDate } from '@prizetally/domain/dates';
import { formatDate } from '@prizetally/domain/format';
import { memo, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Text } from '../../components/Text';
import { describeAsOfDate } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { AnswerCard } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';

interface TurnItemProps {
  turn: AskTurn;
  previousTurn: AskTurn | undefined;
  /** The device's date. */
  today: IsoDate;
}

function getDeviceDate({ question }: AskTurn): IsoDate {
  return toIsoDate(new Date(question.createdAt));
}

export const TurnItem = memo(function TurnItem({
  turn,
  previousTurn,
  today,
}: TurnItemProps): ReactElement {
  const { question, answer } = turn;
  const date = getDeviceDate(turn);
  const hasDateLabel = date !== (previousTurn ? getDeviceDate(previousTurn) : today);
  return (
    <Box gap="s" paddingTop="m">
      {hasDateLabel && (
        <Text variant="captionStrong" textAlign="center" role="heading">
          {date === today ? translate('ask.today') : formatDate(date)}
        </Text>
      )}
      <QuestionBubble text={question.text} />
      <AnswerCard answer={answer} />
      {answer.source && <Text variant="caption">{describeAsOfDate(answer.source)}</Text>}
    </Box>
  );
});
