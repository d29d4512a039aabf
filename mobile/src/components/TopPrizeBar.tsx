import { calculatePercentTopPrizesRemaining } from '@prizetally/domain/figures';
import type { Game } from '@prizetally/domain/game';
import type { ReactElement } from 'react';
import { Box } from './Box';
import { BAR_HEIGHT, ProgressBar } from './ProgressBar';

const MAX_SEGMENT_COUNT = 14;

/** One segment per top prize, or a plain bar above MAX_SEGMENT_COUNT. */
export function TopPrizeBar({
  game,
}: {
  game: Pick<Game, 'topPrizesRemaining' | 'topPrizesTotal'>;
}): ReactElement {
  if (game.topPrizesTotal > MAX_SEGMENT_COUNT) {
    return <ProgressBar percent={calculatePercentTopPrizesRemaining(game)} />;
  }
  return (
    <Box flexDirection="row" gap="xs">
      {Array.from({ length: game.topPrizesTotal }, (_, index) => (
        <Box
          key={index}
          flex={1}
          height={BAR_HEIGHT}
          backgroundColor={index < game.topPrizesRemaining ? 'accent' : 'border'}
          borderRadius="full"
        />
      ))}
    </Box>
  );
}
