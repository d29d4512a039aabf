import type { Tier } from '@prizetally/domain/access';
import type { ReactElement } from 'react';
import type { ThemeColor } from '../../theme';
import { Box } from './Box';
import { Icon, type IconName } from './Icon';

const TIER_MARKS: Record<Tier, { icon: IconName; background: ThemeColor; color: ThemeColor }> = {
  none: { icon: 'lock-outline', background: 'subtleBackground', color: 'textSecondary' },
  silver: { icon: 'ticket-outline', background: 'mutedFill', color: 'textOnFill' },
  gold: { icon: 'star-four-points', background: 'goldFill', color: 'textOnFill' },
  platinum: { icon: 'diamond-stone', background: 'ticketFill', color: 'ticketText' },
};

export function TierTile({ tier }: { tier: Tier }): ReactElement {
  const { icon, background, color } = TIER_MARKS[tier];
  return (
    <Box padding="s" backgroundColor={background} borderRadius="m">
      <Icon name={icon} color={color} />
    </Box>
  );
}
