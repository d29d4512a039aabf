import { sumClaimAmounts } from '@prizetally/domain/claimLists';
import { formatDollars } from '@prizetally/domain/format';
import type { Store } from '@prizetally/domain/store';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { StoreLinkItem } from '../../listitems/StoreLinkItem';
import { SheetModal } from '../../modals/SheetModal';
import { joinDetails } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { listPinStores, type Pin } from './claimClusters';
import { describePrizeCount } from './describeMapData';
import { ROW_LIST_STYLE } from './mapLayout';

function PinStoreRow({ pin, store }: { pin: Pin; store: Store }): ReactElement {
  const claims = pin.claims.filter((claim) => claim.store === store);
  return (
    <StoreLinkItem
      storeId={store.id}
      title={store.name}
      subtitle={joinDetails(describePrizeCount(claims.length), store.address)}
      value={formatDollars(sumClaimAmounts(claims))}
    />
  );
}

/** Lists the stores that share the pin's position. */
export function PinStoresModal({ pin, onClose }: { pin: Pin; onClose: () => void }): ReactElement {
  const stores = listPinStores(pin);
  return (
    <SheetModal
      title={translate('map.pinStores.title', { storeCount: stores.length })}
      onClose={onClose}
      hasOwnScrolling
    >
      <FlatList
        testID="pin-store-list"
        data={stores}
        renderItem={({ item }) => <PinStoreRow pin={pin} store={item} />}
        contentContainerStyle={ROW_LIST_STYLE}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="caption" paddingBottom="xs">
            {translate('map.pinStores.description')}
          </Text>
        }
      />
    </SheetModal>
  );
}
