import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function AboutScreen(): ReactElement {
  return <Screen title="About" />;
}
