import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ResponsiblePlayScreen(): ReactElement {
  return <Screen title="ResponsiblePlay" />;
}
