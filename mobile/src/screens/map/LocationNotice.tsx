import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { translate } from '../../translations/translate';
import type { LocationProblem } from './useLocateUser';

interface LocationNoticeProps {
  problem: LocationProblem;
  onDismiss: () => void;
}

export function LocationNotice({ problem, onDismiss }: LocationNoticeProps): ReactElement {
  return (
    <Notice
      tone="info"
      icon="map-marker-off-outline"
      message={translate(`map.location.problems.${problem}`)}
    >
      <Box flexDirection="row" flexWrap="wrap" justifyContent="flex-end">
        {problem === 'denied' && (
          <Button
            variant="link"
            label={translate('map.location.openSettings')}
            onPress={openSettings}
          />
        )}
        <Button variant="link" label={translate('common.close')} onPress={onDismiss} />
      </Box>
    </Notice>
  );
}
