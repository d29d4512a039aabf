import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Box } from '../components/Box';
import { MessageCard } from '../components/MessageCard';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollPage } from '../components/ScrollPage';
import { translate } from '../translations/translate';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Box flex={1} backgroundColor="pageBackground">
      <ScreenHeader title={translate('common.appName')} />
      <ScrollPage>
        <MessageCard
          icon="alert-circle-outline"
          title={translate('crash.title')}
          description={translate('crash.description')}
          action={{
            label: translate('crash.restart'),
            variant: 'primary',
            onPress: resetErrorBoundary,
          }}
        />
      </ScrollPage>
    </Box>
  );
}
