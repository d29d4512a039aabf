import { formatDate } from '@prizetally/domain/format';
import type { ReactElement } from 'react';
import { useGameData } from '../hooks/useGameData';
import { translate } from '../translations/translate';
import { Notice } from './Notice';

export function StaleBanner(): ReactElement | null {
  const { catalog, isStale } = useGameData();
  if (!isStale || !catalog) return null;
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      message={translate('banners.stale', { date: formatDate(catalog.asOfDate) })}
    />
  );
}
