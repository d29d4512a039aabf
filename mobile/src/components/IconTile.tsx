import type { ReactElement } from 'react';
import { TONES, type Tone } from '../../theme';
import { Box } from './Box';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'info' }: { icon: IconName; tone?: Tone }): ReactElement {
  const { background, text } = TONES[tone];
  return (
    <Box
      width={40}
      height={40}
      alignItems="center"
      justifyContent="center"
      backgroundColor={background}
      borderRadius="m"
    >
      <Icon name={icon} color={text} size={22} />
    </Box>
  );
}
