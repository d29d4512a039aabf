import { addDays } from '@prizetally/domain/dates';
import { formatMonthAndDay } from '@prizetally/domain/format';
import { memo, type ReactElement } from 'react';
import type { Tone } from '../../../theme';
import { Badge } from '../../components/Badge';
import { Box } from '../../components/Box';
import { DayCard } from '../../components/DayCard';
import type { SnapshotDay } from '../../data/snapshotCache';
import { translate } from '../../translations/translate';
import { ClaimedPrizes } from './ClaimedPrizes';
import { SnapshotGameItem } from './SnapshotGameItem';
import { TopGames } from './TopGames';

/** Returns undefined unless the snapshot follows a missing report. */
function describeCoverage({ date, previousDate }: SnapshotDay): string | undefined {
  const startDate = previousDate === null ? date : addDays(previousDate, 1);
  if (startDate === date) return undefined;
  return translate('snapshots.coverage', {
    startDate: formatMonthAndDay(startDate),
    endDate: formatMonthAndDay(date),
  });
}

function GameSection({
  label,
  tone,
  gameIds,
}: {
  label: string;
  tone: Tone;
  gameIds: readonly string[];
}): ReactElement {
  return (
    <Box padding="m" paddingBottom="xs">
      <Box flexDirection="row">
        <Badge label={label} tone={tone} />
      </Box>
      {gameIds.map((gameId) => (
        <SnapshotGameItem key={gameId} gameId={gameId} />
      ))}
    </Box>
  );
}

/** The top five change little from day to day, so only the first card starts with them expanded. */
export const SnapshotCard = memo(function SnapshotCard({
  day,
  isFirst,
}: {
  day: SnapshotDay;
  isFirst: boolean;
}): ReactElement {
  const { date, launchedGameIds, closedGameIds, topGameIds } = day;
  return (
    <DayCard testID={`snapshot-${date}`} date={date} caption={describeCoverage(day)}>
      <ClaimedPrizes day={day} />
      {launchedGameIds.length > 0 && (
        <GameSection
          label={translate('snapshots.launched')}
          tone="info"
          gameIds={launchedGameIds}
        />
      )}
      {closedGameIds.length > 0 && (
        <GameSection
          label={translate('game.badges.closed')}
          tone="neutral"
          gameIds={closedGameIds}
        />
      )}
      {topGameIds.length > 0 && <TopGames day={day} isInitiallyExpanded={isFirst} />}
    </DayCard>
  );
});
