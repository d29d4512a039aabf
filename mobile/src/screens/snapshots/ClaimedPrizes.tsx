import { formatCompactDollars, formatCount } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Text } from '../../components/Text';
import type { SnapshotDay } from '../../data/snapshotCache';
import { LockedFeatureItem } from '../../listitems/LockedFeatureItem';
import { translate } from '../../translations/translate';
import { SnapshotGameItem } from './SnapshotGameItem';

function describeDayWithoutClaims({
  previousDate,
  launchedGameIds,
  closedGameIds,
}: SnapshotDay): string {
  if (previousDate === null) return translate('snapshots.baseline');
  const isQuiet = launchedGameIds.length === 0 && closedGameIds.length === 0;
  return translate(isQuiet ? 'snapshots.quiet' : 'snapshots.noClaims');
}

export function ClaimedPrizes({ day }: { day: SnapshotDay }): ReactElement {
  const { claimsCount, detail } = day;
  if (claimsCount === 0) {
    return (
      <Text variant="secondary" padding="m">
        {describeDayWithoutClaims(day)}
      </Text>
    );
  }
  return (
    <Box testID="claimed-prizes" padding="m" paddingBottom="xs">
      <Text variant="title">
        {formatCount(claimsCount)}{' '}
        <Text variant="secondary" lineHeight={26}>
          {translate('snapshots.claims', { count: claimsCount })}
        </Text>
      </Text>
      {detail === null && (
        <LockedFeatureItem title={translate('snapshots.lockedClaims')} feature="allGames" />
      )}
      {detail?.claimedTopPrizes.map((prize) => (
        <SnapshotGameItem
          key={prize.gameId}
          gameId={prize.gameId}
          detail={translate('snapshots.remainingCount', {
            remaining: formatCount(prize.topPrizesRemaining),
          })}
          value={translate('snapshots.claimedCount', {
            claimed: formatCount(prize.claimedCount),
            amount: formatCompactDollars(prize.topPrizeAmount),
          })}
        />
      ))}
    </Box>
  );
}
