import type { PropsWithChildren, ReactElement } from 'react';
import type { ThemeColor } from '../../theme';
import { Box } from './Box';

export const BAR_HEIGHT = 6;

interface ProgressBarProps extends PropsWithChildren {
  /** Values above 100 fill the bar. */
  percent: number;
  color?: ThemeColor;
}

/** Decorative: the figure always stands beside it as text. Children paint the filled part. */
export function ProgressBar({
  percent,
  color = 'accent',
  children,
}: ProgressBarProps): ReactElement {
  return (
    <Box height={BAR_HEIGHT} backgroundColor="border" borderRadius="full">
      <Box
        width={`${Math.min(100, percent)}%`}
        height={BAR_HEIGHT}
        backgroundColor={color}
        borderRadius="full"
        overflow="hidden"
      >
        {children}
      </Box>
    </Box>
  );
}
