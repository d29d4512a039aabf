import { formatCompactDollars, formatCount } from '@prizetally/domain/format';
import { useState, type ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SnapshotDay } from '../../data/snapshotCache';
import { translate } from '../../translations/translate';
import { SnapshotGameItem } from './SnapshotGameItem';

function UnrankedGames({ gameIds }: { gameIds: readonly string[] }): ReactElement {
  return (
    <>
      <Text variant="caption">{translate('snapshots.unranked')}</Text>
      {gameIds.map((gameId) => (
        <SnapshotGameItem key={gameId} gameId={gameId} />
      ))}
    </>
  );
}

export function TopGames({
  day,
  isInitiallyExpanded,
}: {
  day: SnapshotDay;
  isInitiallyExpanded: boolean;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Box paddingHorizontal="m">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        flexDirection="row"
        alignItems="center"
      >
        <Text variant="label" color="accent" flex={1}>
          {translate('snapshots.topGames')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" size={20} />
      </Touchable>
      {isExpanded && (
        <Box testID="top-games" paddingBottom="xs">
          {day.detail === null && <UnrankedGames gameIds={day.topGameIds} />}
          {day.detail?.topGames.map(({ gameId, topPrizeAmount, topPrizesRemaining }) => (
            <SnapshotGameItem
              key={gameId}
              gameId={gameId}
              detail={translate('snapshots.topPrize', {
                amount: formatCompactDollars(topPrizeAmount),
              })}
              value={translate('snapshots.remainingCount', {
                remaining: formatCount(topPrizesRemaining),
              })}
            />
          ))}
        </Box>
      )}
    </Box>
  );
}
