import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function RankingsScreen(): ReactElement {
  return <Screen title="Rankings" />;
}
