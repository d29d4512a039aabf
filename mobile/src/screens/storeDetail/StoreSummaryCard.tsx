import { sumClaimAmounts } from '@prizetally/domain/claimLists';
import { formatCount, formatDollars } from '@prizetally/domain/format';
import { getRecentClaimsStartDate } from '@prizetally/domain/recentClaims';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Card } from '../../components/Card';
import { StatTiles } from '../../components/StatTiles';
import { Text } from '../../components/Text';
import type { StoreClaims } from '../../data/storeClaims';
import { translate } from '../../translations/translate';
import { describePrizeCount } from '../map/describeMapData';

interface StoreSummaryCardProps {
  storeClaims: StoreClaims;
  /** Names the games that the tiles cover, such as "In your $1 and $5 games"; null for all games. */
  scopeLabel: string | null;
}

export function StoreSummaryCard({ storeClaims, scopeLabel }: StoreSummaryCardProps): ReactElement {
  const { claims, lockedClaimCount, asOfDate } = storeClaims;
  const startDate = getRecentClaimsStartDate(asOfDate);
  const recentCount = claims.filter((claim) => claim.claimDate >= startDate).length;
  return (
    <Card testID="store-summary">
      <Box accessible>
        <Text variant="secondary">{translate('storeDetail.winnerCount')}</Text>
        <Text variant="display">{formatCount(claims.length + lockedClaimCount)}</Text>
      </Box>
      {scopeLabel !== null && <Text variant="captionStrong">{scopeLabel}</Text>}
      <StatTiles
        stats={[
          {
            label: translate('storeDetail.totalWon'),
            value: formatDollars(sumClaimAmounts(claims)),
          },
          { label: translate('storeDetail.recentCount'), value: describePrizeCount(recentCount) },
        ]}
      />
      <Text variant="caption">{translate('game.storeCaveat')}</Text>
    </Card>
  );
}
