import type { ReactElement } from 'react';
import { useGameData } from '../hooks/useGameData';
import { translate } from '../translations/translate';
import { Notice } from './Notice';
import { StaleBanner } from './StaleBanner';

/** The offline and stale banners. hasFailed also shows the first for a screen's own request. */
export function DataBanners({ hasFailed = false }: { hasFailed?: boolean }): ReactElement {
  const { isOffline } = useGameData();
  return (
    <>
      {(isOffline || hasFailed) && (
        <Notice tone="warning" icon="cloud-off-outline" message={translate('banners.offline')} />
      )}
      <StaleBanner />
    </>
  );
}
