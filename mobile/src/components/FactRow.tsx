import type { ReactElement } from 'react';
import { Box } from './Box';
import type { Stat } from './StatTiles';
import { TABULAR_FIGURES, Text } from './Text';

/** A label with its value at the opposite edge. */
export function FactRow({ label, value }: Stat): ReactElement {
  return (
    <Box
      accessible
      aria-label={`${label}: ${value}`}
      flexDirection="row"
      flexWrap="wrap"
      justifyContent="space-between"
      columnGap="m"
      paddingVertical="s"
    >
      <Text variant="secondary">{label}</Text>
      <Text variant="label" style={TABULAR_FIGURES}>
        {value}
      </Text>
    </Box>
  );
}
