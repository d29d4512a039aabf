import type { Store } from '@prizetally/domain/store';
import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { translate } from '../../translations/translate';
import { buildDirectionsUrl } from './directions';

export function DirectionsButton({ store }: { store: Store }): ReactElement {
  const opening = useMutation({ mutationFn: () => openURL(buildDirectionsUrl(store)) });
  return (
    <>
      {opening.isError && (
        <Notice tone="error" message={translate('storeDetail.directionsFailed')} />
      )}
      <Button
        icon="directions"
        label={translate('storeDetail.directions')}
        onPress={opening.mutate}
      />
    </>
  );
}
