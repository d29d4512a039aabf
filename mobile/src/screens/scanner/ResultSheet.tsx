import type { PropsWithChildren, ReactElement } from 'react';
import { lightTheme } from '../../../theme';
import { Box } from '../../components/Box';
import { ScrollPage } from '../../components/ScrollPage';

/** The panel that overlaps the bottom of the viewfinder. It scrolls when its content is too tall. */
export function ResultSheet({ children }: PropsWithChildren): ReactElement {
  return (
    <Box
      flexShrink={1}
      backgroundColor="cardBackground"
      borderTopLeftRadius="l"
      borderTopRightRadius="l"
      overflow="hidden"
      style={{ marginTop: -lightTheme.borderRadii.l }}
    >
      <ScrollPage>{children}</ScrollPage>
    </Box>
  );
}
