import { REQUIRED_TIERS } from '@prizetally/domain/access';
import type { ClaimSummary } from '@prizetally/domain/claim';
import { compareNewestFirst } from '@prizetally/domain/claimLists';
import { formatCompactDollars, formatDate } from '@prizetally/domain/format';
import { isOpenGame } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import type { StoreClaims } from '../../data/storeClaims';
import { useGameData } from '../../hooks/useGameData';
import { GameLinkItem } from '../../listitems/GameLinkItem';
import { ListItem } from '../../listitems/ListItem';
import { useStackNavigation } from '../../navigation/routes';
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
  const navigation = useStackNavigation();
  const { claims, lockedClaimCount } = storeClaims;
  return (
    <Card testID="store-claims" title={translate('storeDetail.claims')} paddingBottom="s" gap="xs">
      <DividedList>
        {[...claims].sort(compareNewestFirst).map((claim, index) => (
          <ClaimRow key={index} claim={claim} />
        ))}
        {lockedClaimCount > 0 && (
          <ListItem
            title={translate('storeDetail.lockedClaims', { count: lockedClaimCount })}
            subtitle={translate('games.locked')}
            leading={<IconTile icon="lock-outline" tone="neutral" />}
            onPress={() => navigation.navigate('TierPicker', { tier: REQUIRED_TIERS.allGames })}
          />
        )}
      </DividedList>
    </Card>
  );
}
