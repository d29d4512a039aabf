import type { ReactElement } from 'react';
import { Box, type BoxProps } from './Box';
import { Text } from './Text';

export const CARD_SURFACE = {
  backgroundColor: 'cardBackground',
  borderColor: 'border',
  borderWidth: 1,
  borderRadius: 'm',
} as const;

export function Card({
  title,
  children,
  ...boxProps
}: BoxProps & { title?: string }): ReactElement {
  return (
    <Box {...CARD_SURFACE} padding="l" gap="s" {...boxProps}>
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Box>
  );
}
