import type { AnswerBlock, AnswerMessage } from '@prizetally/domain/ask';
import { Fragment, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { HelplineButton } from '../../components/HelplineButton';
import { useStackNavigation } from '../../navigation/routes';
import { translate } from '../../translations/translate';
import { CitationRow } from './CitationRow';
import { SpanText } from './SpanText';

function renderBlock(block: AnswerBlock, index: number, blocks: AnswerBlock[]): ReactElement {
  const isContinuation = block.type === 'paragraph' && blocks[index - 1]?.type === 'paragraph';
  const isAfterList = blocks.slice(0, index).some(({ type }) => type !== 'paragraph');
  return (
    <Fragment key={index}>
      {index > 0 && !isContinuation && <Divider />}
      {block.type === 'paragraph' ? (
        <SpanText
          spans={block.spans}
          variant={isAfterList ? 'secondary' : 'bodyLarge'}
          paddingTop={isContinuation ? 'none' : 's'}
          paddingBottom="s"
        />
      ) : (
        <CitationRow block={block} />
      )}
    </Fragment>
  );
}

export function AnswerCard({ answer }: { answer: AnswerMessage }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Card paddingHorizontal="m" paddingVertical="xs" gap="none">
      {answer.blocks.map(renderBlock)}
      {answer.outcome === 'helpline' && (
        <Box gap="s" paddingBottom="s">
          <HelplineButton variant="primary" />
        </Box>
      )}
      {answer.outcome === 'locked' && (
        <Box paddingBottom="s">
          <Button
            variant="secondary"
            icon="lock-outline"
            label={translate('upgrade.seePlans')}
            onPress={() => navigation.navigate('TierPicker')}
          />
        </Box>
      )}
    </Card>
  );
}
