import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PlayerHubScreen(): ReactElement {
  return <Screen title="PlayerHub" />;
}
