import { App } from '@prizetally/mobile/App';
import type { Services } from '@prizetally/mobile/src/services/services';
import { lightTheme } from '@prizetally/mobile/theme';
import { ThemeProvider } from '@shopify/restyle';
import type { ReactElement } from 'react';
import { TestLoginBar } from './TestLoginBar';

export function DevApp({ services }: { services: Services }): ReactElement {
  return (
    <ThemeProvider theme={lightTheme}>
      <App services={services} />
      <TestLoginBar auth={services.firebase.auth} />
    </ThemeProvider>
  );
}
