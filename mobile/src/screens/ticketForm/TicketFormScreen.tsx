import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function TicketFormScreen(): ReactElement {
  return <Screen title="TicketForm" />;
}
