import type { ReactElement } from 'react';
import { translate } from '../translations/translate';
import { Box } from './Box';
import { Card } from './Card';

/** Skeleton cards that hold the layout while data loads. */
export function LoadingCards({ cardCount = 4 }: { cardCount?: number }): ReactElement {
  return (
    <Box accessible role="progressbar" aria-label={translate('common.loading')} gap="s">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} padding="m" gap="m">
          <Box flexDirection="row" alignItems="center" gap="m">
            <Box width={48} height={36} backgroundColor="border" borderRadius="s" />
            <Box flex={1} gap="s">
              <Box width="60%" height={14} backgroundColor="border" borderRadius="s" />
              <Box width="40%" height={10} backgroundColor="subtleBackground" borderRadius="s" />
            </Box>
          </Box>
          <Box height={10} backgroundColor="subtleBackground" borderRadius="s" />
        </Card>
      ))}
    </Box>
  );
}
