import type { ReactElement } from 'react';
import { TONES, type Tone } from '../../theme';
import { Box } from './Box';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { background, border, text } = TONES[tone];
  return (
    <Box
      paddingHorizontal="s"
      backgroundColor={background}
      borderColor={border}
      borderWidth={1}
      borderRadius="l"
    >
      <Text variant="captionStrong" color={text}>
        {label}
      </Text>
    </Box>
  );
}
