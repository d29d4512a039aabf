import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function StoreDetailScreen(): ReactElement {
  return <Screen title="StoreDetail" />;
}
