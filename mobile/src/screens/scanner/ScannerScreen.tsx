import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ScannerScreen(): ReactElement {
  return <Screen title="Scanner" />;
}
