import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { AskHistory } from '../../hooks/useAskHistory';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useThemeColors } from '../../hooks/useThemeColors';
import { translate } from '../../translations/translate';

/** The loading or failed state of the turns above the oldest loaded one. */
export function HistoryStatus({ query }: Pick<AskHistory, 'query'>): ReactElement | null {
  const isOnline = useIsOnline();
  const colors = useThemeColors();
  if (!isOnline) return null;
  if (query.isLoading || query.isFetchingNextPage) {
    return (
      <Box paddingTop="m">
        <ActivityIndicator color={colors.accent} aria-label={translate('common.loading')} />
      </Box>
    );
  }
  if (!query.isError) return null;
  return (
    <Box paddingTop="m">
      <Notice tone="neutral" message={translate('ask.historyFailed')}>
        <Button
          variant="secondary"
          label={translate('ask.reloadHistory')}
          onPress={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
        />
      </Notice>
    </Box>
  );
}
