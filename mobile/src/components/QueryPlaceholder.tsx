import type { ReactElement } from 'react';
import { translate } from '../translations/translate';
import { Box } from './Box';
import { Button } from './Button';
import { Text } from './Text';

interface QueryPlaceholderProps {
  query: { isError: boolean; refetch: () => unknown };
  errorMessage: string;
}

/** The loading or failed state of a query, for use inside a card. */
export function QueryPlaceholder({ query, errorMessage }: QueryPlaceholderProps): ReactElement {
  if (!query.isError) {
    return (
      <Box
        accessible
        role="progressbar"
        aria-label={translate('common.loading')}
        height={120}
        backgroundColor="subtleBackground"
        borderRadius="m"
      />
    );
  }
  return (
    <>
      <Text variant="secondary">{errorMessage}</Text>
      <Button variant="secondary" label={translate('common.retry')} onPress={query.refetch} />
    </>
  );
}
