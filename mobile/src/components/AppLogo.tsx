import type { ReactElement } from 'react';
import type { ThemeColor } from '../../theme';
import { TicketShape } from './TicketShape';

const TALLY_BARS_PATH =
  'M14 21a2 2 0 0 1 4 0v5a2 2 0 0 1-4 0ZM22 15.5a2 2 0 0 1 4 0V26a2 2 0 0 1-4 0ZM30 10a2 2 0 0 1 4 0V26a2 2 0 0 1-4 0Z';

export function AppLogo({ color, width }: { color: ThemeColor; width: number }): ReactElement {
  return <TicketShape color={color} width={width} cutoutPath={TALLY_BARS_PATH} />;
}
