import type { Catalog } from '@prizetally/domain/catalog';
import type { DateRange, IsoDate } from '@prizetally/domain/dates';
import { formatDate, formatShortDate } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { MessageCard } from '../../components/MessageCard';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { useSnapshots } from '../../hooks/useSnapshots';
import { translate } from '../../translations/translate';
import { SnapshotCard } from './SnapshotCard';
import { buildSnapshotRows } from './snapshotRows';

interface SnapshotListProps {
  catalog: Catalog;
  endDate: IsoDate;
  onShowLatest: () => void;
}

function describeMissingDays({ startDate, endDate }: DateRange): string {
  if (startDate === endDate)
    return translate('snapshots.missingDay', { date: formatDate(endDate) });
  return translate('snapshots.missingDays', {
    startDate: formatShortDate(startDate, endDate),
    endDate: formatDate(endDate),
  });
}

export function SnapshotList({ catalog, endDate, onShowLatest }: SnapshotListProps): ReactElement {
  const query = useSnapshots(catalog, endDate);
  const days = query.data?.items ?? [];
  return (
    <PagedList
      testID="snapshots-list"
      query={query}
      data={buildSnapshotRows(days, query.data?.isFallback ? null : endDate)}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <SnapshotCard day={item.day} isFirst={item.day === days[0]} />
        ) : (
          <Notice
            tone="neutral"
            icon="calendar-remove-outline"
            message={describeMissingDays(item.range)}
          />
        )
      }
      errorTitle={translate('snapshots.failed')}
      emptyCard={
        <MessageCard
          icon="calendar-blank-outline"
          title={translate('snapshots.empty')}
          action={{ label: translate('snapshots.showLatest'), onPress: onShowLatest }}
        />
      }
    />
  );
}
