import type { PropsWithChildren, ReactElement } from 'react';
import { Box } from './Box';
import { CARD_SURFACE } from './Card';
import { Divider } from './Divider';

interface CardRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** Draws the rows of a virtualized list as one divided card. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactElement {
  const { borderWidth, borderRadius, ...colors } = CARD_SURFACE;
  const topRadius = isFirst ? borderRadius : 'none';
  const bottomRadius = isLast ? borderRadius : 'none';
  return (
    <Box
      {...colors}
      paddingHorizontal="m"
      borderWidth={borderWidth}
      borderTopWidth={isFirst ? borderWidth : 0}
      borderBottomWidth={isLast ? borderWidth : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!isFirst && <Divider />}
      {children}
    </Box>
  );
}
