import { formatDate } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { useGameData } from '../hooks/useGameData';
import { translate } from '../translations/translate';
import { Notice } from './Notice';

/** The offline and stale banners. hasFailed also shows the first for a screen's own request. */
export function DataBanners({ hasFailed = false }: { hasFailed?: boolean }): ReactElement {
  const { catalog, isOffline, isStale } = useGameData();
  return (
    <>
      {(isOffline || hasFailed) && (
        <Notice tone="warning" icon="cloud-off-outline" message={translate('banners.offline')} />
      )}
      {isStale && catalog && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={translate('banners.stale', { date: formatDate(catalog.asOfDate) })}
        />
      )}
    </>
  );
}
