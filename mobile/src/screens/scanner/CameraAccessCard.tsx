import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Box } from '../../components/Box';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { translate } from '../../translations/translate';
import type { CameraStatus } from './useCameraStatus';

interface CameraAccessCardProps {
  status: Exclude<CameraStatus, 'granted' | 'loading'>;
  onStartCamera: () => void;
}

/** Says why the camera is not running. It is compact, so that manual entry fits below it. */
export function CameraAccessCard({ status, onStartCamera }: CameraAccessCardProps): ReactElement {
  const settingsLink = useMutation({ mutationFn: () => openSettings() });
  const isFirstRequest = status === 'undetermined';
  return (
    <Card>
      <Box flexDirection="row" gap="m" paddingBottom="xs">
        <IconTile icon={isFirstRequest ? 'camera-outline' : 'camera-off-outline'} />
        <Box flex={1}>
          <Text variant="heading">{translate(`scanner.camera.${status}.title`)}</Text>
          <Text variant="secondary">{translate(`scanner.camera.${status}.description`)}</Text>
        </Box>
      </Box>
      {status !== 'blocked' && (
        <Button
          variant={isFirstRequest ? 'primary' : 'secondary'}
          label={translate(status === 'failed' ? 'common.retry' : 'scanner.camera.request')}
          onPress={onStartCamera}
        />
      )}
      {(status === 'denied' || status === 'blocked') && (
        <Button
          variant="secondary"
          label={translate('scanner.camera.openSettings')}
          onPress={settingsLink.mutate}
        />
      )}
      {settingsLink.isError && (
        <Notice tone="neutral" message={translate('scanner.camera.settingsFailed')} />
      )}
    </Card>
  );
}
