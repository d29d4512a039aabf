import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function SnapshotsScreen(): ReactElement {
  return <Screen title="Snapshots" />;
}
