import type { Game } from '@prizetally/domain/game';
import { useMemo, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Text } from '../../components/Text';
import { useGameDailies } from '../../hooks/useGameDailies';
import { translate } from '../../translations/translate';
import { buildChartSeries } from './chartSeries';
import { HistoryChart } from './HistoryChart';

export function HistoryCard({ game }: { game: Game }): ReactElement {
  const query = useGameDailies(game);
  const series = useMemo(() => buildChartSeries(query.data ?? []), [query.data]);
  return (
    <Card title={translate('gameDetail.history.title')}>
      {!query.data && (
        <QueryPlaceholder query={query} errorMessage={translate('gameDetail.history.failed')} />
      )}
      {query.data && !series && (
        <Text variant="secondary">{translate('gameDetail.history.empty')}</Text>
      )}
      {series && <HistoryChart series={series} />}
    </Card>
  );
}
