import type { CitationBlock, CitedGame } from '@prizetally/domain/ask';
import { formatCompactDollars, formatCount } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Text } from '../../components/Text';
import { GameLinkItem } from '../../listitems/GameLinkItem';
import { StoreLinkItem } from '../../listitems/StoreLinkItem';
import { joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { SpanText } from './SpanText';

/** Longer figures get a line of their own below the row. */
const MAX_INLINE_FIGURE_LENGTH = 10;

function TopPrizeCount({ game }: { game: CitedGame }): ReactElement {
  const part = formatCount(game.topPrizesRemaining);
  return (
    <Box alignItems="flex-end" flexShrink={1}>
      <Text variant="label" textAlign="right">
        {translate('common.countOfTotal', { part, total: formatCount(game.topPrizesTotal) })}
      </Text>
      <Text variant="caption">{translate('ask.left')}</Text>
    </Box>
  );
}

interface CitedGameItemProps {
  game: CitedGame;
  value: string | undefined;
  hasFigures: boolean;
}

/** A game for which the answer lists no figures shows its top prizes. */
function CitedGameItem({ game, value, hasFigures }: CitedGameItemProps): ReactElement {
  const isClosed = game.status === 'closed';
  const topPrize = translate('ask.topPrize', { amount: formatCompactDollars(game.topPrizeAmount) });
  return (
    <GameLinkItem
      game={game}
      detail={joinDetails(isClosed && translate('game.badges.closed'), !hasFigures && topPrize)}
      isMuted={isClosed || game.topPrizesRemaining === 0}
      value={value}
      trailing={!hasFigures && <TopPrizeCount game={game} />}
    />
  );
}

export function CitationRow({ block }: { block: CitationBlock }): ReactElement {
  const figures = block.spans.map((span) => span.text).join('');
  const hasFigures = figures !== '';
  const isInline = figures.length <= MAX_INLINE_FIGURE_LENGTH;
  const value = hasFigures && isInline ? figures : undefined;
  return (
    <>
      {block.type === 'game' ? (
        <CitedGameItem game={block.game} value={value} hasFigures={hasFigures} />
      ) : (
        <StoreLinkItem
          storeId={block.store.id}
          title={block.store.name}
          subtitle={joinDetails(block.store.city, block.store.address)}
          value={value}
        />
      )}
      {!isInline && <SpanText spans={block.spans} paddingBottom="s" />}
    </>
  );
}
