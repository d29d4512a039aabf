import { App } from '@prizetally/mobile/App';
import { Box } from '@prizetally/mobile/src/components/Box';
import type { Services } from '@prizetally/mobile/src/services/services';
import { lightTheme } from '@prizetally/mobile/theme';
import { ThemeProvider } from '@shopify/restyle';
import type { ReactElement } from 'react';
import { TestLoginBar } from './TestLoginBar';

export function DevApp({ services }: { services: Services }): ReactElement {
  return (
    <ThemeProvider theme={lightTheme}>
      <Box flex={1}>
        <App services={services} />
        <TestLoginBar auth={services.firebase.auth} />
      </Box>
    </ThemeProvider>
  );
}
