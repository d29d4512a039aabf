import { getSilverPrices, hasFeature, type Access } from '@prizetally/domain/access';
import { formatDollars } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { DataBanners } from '../../components/DataBanners';
import { ErrorCard } from '../../components/ErrorCard';
import { GameDataGate } from '../../components/GameDataGate';
import { LoadingCards } from '../../components/LoadingCards';
import { MessageCard } from '../../components/MessageCard';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { Text } from '../../components/Text';
import type { StoreClaims } from '../../data/storeClaims';
import { useAccount } from '../../hooks/useAccount';
import { useGameData } from '../../hooks/useGameData';
import { useStoreClaims } from '../../hooks/useStoreClaims';
import type { StackScreenProps } from '../../navigation/routes';
import { describeAsOfDate } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { DirectionsButton } from './DirectionsButton';
import { StoreAddressCard } from './StoreAddressCard';
import { StoreClaimsCard } from './StoreClaimsCard';
import { StoreSummaryCard } from './StoreSummaryCard';

function describeScope(access: Access): string | null {
  if (hasFeature(access, 'allGames')) return null;
  const prices = getSilverPrices(access)
    .map(formatDollars)
    .join(translate('storeDetail.priceSeparator'));
  return translate('storeDetail.scope', { prices });
}

function StoreCards({ storeClaims }: { storeClaims: StoreClaims }): ReactElement {
  const { access } = useAccount();
  const { catalog } = useGameData();
  return (
    <>
      <StoreSummaryCard storeClaims={storeClaims} scopeLabel={describeScope(access)} />
      <StoreAddressCard store={storeClaims.store} />
      <StoreClaimsCard storeClaims={storeClaims} />
      {catalog && (
        <Text variant="caption" textAlign="center" padding="s">
          {describeAsOfDate({ sourceName: catalog.sourceName, asOfDate: storeClaims.asOfDate })}
        </Text>
      )}
    </>
  );
}

export function StoreDetailScreen({
  navigation,
  route,
}: StackScreenProps<'StoreDetail'>): ReactElement {
  const { storeId } = route.params;
  const { storeClaims, hasFetchFailed, refetchStore } = useStoreClaims(storeId);
  const store = storeClaims?.store;

  function renderContent(): ReactElement {
    if (storeClaims) {
      return (
        <>
          <DataBanners hasFailed={hasFetchFailed} />
          <StoreCards storeClaims={storeClaims} />
        </>
      );
    }
    if (storeClaims === null) {
      return (
        <MessageCard
          icon="store-off-outline"
          title={translate('storeDetail.notFound')}
          action={{ label: translate('common.goBack'), onPress: navigation.goBack }}
        />
      );
    }
    if (hasFetchFailed)
      return <ErrorCard title={translate('storeDetail.failed')} onRetry={refetchStore} />;
    return <LoadingCards cardCount={3} />;
  }

  return (
    <Screen
      title={store?.name ?? translate('storeDetail.title')}
      subtitle={store?.city}
      footer={store && <DirectionsButton store={store} />}
    >
      <GameDataGate feature="stores">
        <ScrollPage key={storeId}>{renderContent()}</ScrollPage>
      </GameDataGate>
    </Screen>
  );
}
