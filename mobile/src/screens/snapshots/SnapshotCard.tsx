import { addDays } from '@prizetally/domain/dates';
import { formatDate, formatMonthAndDay } from '@prizetally/domain/format';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import type { Tone } from '../../../theme';
import { Badge } from '../../components/Badge';
import { Box } from '../../components/Box';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { Text } from '../../components/Text';
import type { SnapshotDay } from '../../data/snapshotCache';
import { translate } from '../../translations/translate';
import { ClaimedPrizes } from './ClaimedPrizes';
import { SnapshotGameItem } from './SnapshotGameItem';
import { TopGames } from './TopGames';

/** Returns the weekday, or the covered days when the snapshot follows a missing report. */
function describeCoverage({ date, previousDate }: SnapshotDay): string {
  const startDate = previousDate === null ? date : addDays(previousDate, 1);
  if (startDate === date) return format(parseISO(date), 'EEEE');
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
    <Card testID={`snapshot-${date}`} padding="none" overflow="hidden">
      <DividedList>
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="baseline"
          justifyContent="space-between"
          columnGap="m"
          paddingHorizontal="m"
          paddingVertical="s"
          backgroundColor="subtleBackground"
        >
          <Text role="heading" variant="heading">
            {formatDate(date)}
          </Text>
          <Text variant="captionStrong">{describeCoverage(day)}</Text>
        </Box>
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
      </DividedList>
    </Card>
  );
});
