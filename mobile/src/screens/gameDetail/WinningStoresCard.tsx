import type { Claim } from '@prizetally/domain/claim';
import { formatCompactDollars, formatDate } from '@prizetally/domain/format';
import type { Game } from '@prizetally/domain/game';
import { getRecentClaimsStartDate } from '@prizetally/domain/recentClaims';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Text } from '../../components/Text';
import { useGameClaims } from '../../hooks/useGameClaims';
import { useGameData } from '../../hooks/useGameData';
import { ListItem } from '../../listitems/ListItem';
import { StoreLinkItem } from '../../listitems/StoreLinkItem';
import { useStackNavigation } from '../../navigation/routes';
import { joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';

function ClaimRow({ claim }: { claim: Claim }): ReactElement {
  const details = {
    subtitle: joinDetails(claim.storeCity, formatDate(claim.claimDate)),
    value: formatCompactDollars(claim.amount),
  };
  if (claim.storeId === null || claim.storeName === null) {
    return (
      <ListItem
        title={translate('gameDetail.stores.promotion')}
        leading={<IconTile icon="gift-outline" tone="neutral" />}
        {...details}
      />
    );
  }
  return <StoreLinkItem storeId={claim.storeId} title={claim.storeName} {...details} />;
}

function ClaimList({ game }: { game: Game }): ReactElement {
  const navigation = useStackNavigation();
  const query = useGameClaims(game);
  const mapStartDate = getRecentClaimsStartDate(useGameData().catalog?.asOfDate ?? game.asOfDate);
  const hasMapPin = query.data?.some(
    (claim) => claim.storeId !== null && claim.claimDate >= mapStartDate,
  );

  if (!query.data)
    return <QueryPlaceholder query={query} errorMessage={translate('gameDetail.stores.failed')} />;
  if (query.data.length === 0) {
    const hasClaimedPrizes = game.topPrizesRemaining < game.topPrizesTotal;
    return (
      <Text variant="secondary">
        {translate(
          hasClaimedPrizes ? 'gameDetail.stores.notReported' : 'gameDetail.stores.noneClaimed',
        )}
      </Text>
    );
  }
  return (
    <>
      <Text variant="caption">{translate('game.storeCaveat')}</Text>
      <DividedList>
        {query.data.map((claim) => (
          <ClaimRow key={claim.id} claim={claim} />
        ))}
      </DividedList>
      {query.isFetchNextPageError && (
        <Notice tone="error" message={translate('gameDetail.stores.failed')} />
      )}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={translate('common.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {hasMapPin && (
        <Button
          variant="secondary"
          icon="map-marker-radius-outline"
          label={translate('gameDetail.stores.seeOnMap')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Map', params: { gameId: game.id } })}
        />
      )}
    </>
  );
}

export function WinningStoresCard({ game }: { game: Game }): ReactElement {
  return (
    <Card title={translate('gameDetail.stores.title')}>
      <ClaimList game={game} />
    </Card>
  );
}
