import type { ClaimSummary } from '@prizetally/domain/claim';
import { compareNewestFirst } from '@prizetally/domain/claimLists';
import { formatCompactDollars, formatDate } from '@prizetally/domain/format';
import { isOpenGame } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import type { StoreClaims } from '../../data/storeClaims';
import { useGameData } from '../../hooks/useGameData';
import { GameLinkItem } from '../../listitems/GameLinkItem';
import { ListItem } from '../../listitems/ListItem';
import { LockedFeatureItem } from '../../listitems/LockedFeatureItem';
import { translate } from '../../translations/translate';

function ClaimRow({ claim }: { claim: ClaimSummary }): ReactElement {
  const game = useGameData().catalogGamesById.get(claim.gameId);
  const date = formatDate(claim.claimDate);
  const value = formatCompactDollars(claim.amount);
  // The map's claim data can be newer than the catalog.
  if (!game) {
    const title = translate('storeDetail.unknownGame', { gameNumber: claim.gameId });
    return <ListItem title={title} subtitle={date} value={value} />;
  }
  return <GameLinkItem game={game} detail={date} value={value} isMuted={!isOpenGame(game)} />;
}

export function StoreClaimsCard({ storeClaims }: { storeClaims: StoreClaims }): ReactElement {
  const { claims, lockedClaimCount } = storeClaims;
  return (
    <Card testID="store-claims" title={translate('storeDetail.claims')} paddingBottom="s" gap="xs">
      <DividedList>
        {[...claims].sort(compareNewestFirst).map((claim, index) => (
          <ClaimRow key={index} claim={claim} />
        ))}
        {lockedClaimCount > 0 && (
          <LockedFeatureItem
            title={translate('storeDetail.lockedClaims', { count: lockedClaimCount })}
            feature="allGames"
          />
        )}
      </DividedList>
    </Card>
  );
}
