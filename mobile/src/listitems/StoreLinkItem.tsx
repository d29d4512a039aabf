import type { ReactElement } from 'react';
import { IconTile } from '../components/IconTile';
import { useStackNavigation } from '../navigation/routes';
import { ListItem, type ListItemProps } from './ListItem';

interface StoreLinkItemProps extends Pick<ListItemProps, 'title' | 'subtitle' | 'value'> {
  storeId: string;
}

/** A store row that opens Store Detail. */
export function StoreLinkItem({ storeId, ...itemProps }: StoreLinkItemProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ListItem
      leading={<IconTile icon="storefront-outline" />}
      onPress={() => navigation.navigate('StoreDetail', { storeId })}
      {...itemProps}
    />
  );
}
