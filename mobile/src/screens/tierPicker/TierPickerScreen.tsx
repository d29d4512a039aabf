import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function TierPickerScreen(): ReactElement {
  return <Screen title="TierPicker" />;
}
