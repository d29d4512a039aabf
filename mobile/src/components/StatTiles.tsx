import type { ReactElement } from 'react';
import { Box } from './Box';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
}

/** A row of labeled figures. A tile moves to the next line before its text would wrap. */
export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactElement {
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      {stats.map(({ label, value }) => (
        <Box
          key={label}
          accessible
          flexGrow={1}
          minWidth="28%"
          padding="s"
          backgroundColor="pageBackground"
          borderColor="subtleBackground"
          borderWidth={1}
          borderRadius="m"
        >
          <Text variant="caption">{label}</Text>
          <Text variant="figure">{value}</Text>
        </Box>
      ))}
    </Box>
  );
}
