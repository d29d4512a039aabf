import type { TicketCode } from '@prizetally/domain/barcode';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeaderButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { useGameData } from '../../hooks/useGameData';
import { SheetModal } from '../../modals/SheetModal';
import { describeAsOfDate } from '../../translations/describeData';
import { translate } from '../../translations/translate';
import { CameraAccessCard } from './CameraAccessCard';
import { ManualEntryForm } from './ManualEntryForm';
import { ResultSheet } from './ResultSheet';
import { ScanActions } from './ScanActions';
import { ScanResult } from './ScanResult';
import { useCameraStatus } from './useCameraStatus';
import { useScanner } from './useScanner';
import { Viewfinder } from './Viewfinder';

/** The scanner screen of a user who has access to it and to the game data. */
export function Scanner(): ReactElement {
  const { catalog, gamesById } = useGameData();
  const { cameraStatus, startCamera, reportCameraError } = useCameraStatus();
  const { scan, rejection, handleRead, handleTypedCode } = useScanner();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isManualEntryOpen, setIsManualEntryOpen] = useState(false);
  const hasViewfinder = cameraStatus === 'granted' || cameraStatus === 'loading';
  const openManualEntry = (): void => setIsManualEntryOpen(true);

  function submitTypedCode(code: TicketCode): void {
    setIsManualEntryOpen(false);
    handleTypedCode(code);
  }

  function renderFooter(): ReactNode {
    if (scan && gamesById.has(scan.gameId)) return <ScanActions {...scan} />;
    if (!hasViewfinder) return null;
    return (
      <Button
        variant="secondary"
        icon="dialpad"
        label={translate('scanner.manualEntry.open')}
        onPress={openManualEntry}
      />
    );
  }

  return (
    <Screen
      title={translate('scanner.title')}
      subtitle={catalog ? describeAsOfDate(catalog) : undefined}
      footer={renderFooter()}
      actions={
        <>
          {hasViewfinder && (
            <HeaderButton
              icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
              label={translate(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
          <HeaderButton
            icon="dialpad"
            label={translate('scanner.manualEntry.title')}
            onPress={openManualEntry}
          />
        </>
      }
    >
      {hasViewfinder ? (
        <>
          <Viewfinder
            isActive={cameraStatus === 'granted' && isFocused && !isManualEntryOpen}
            isTorchOn={isTorchOn}
            rejection={rejection}
            onRead={handleRead}
            onError={reportCameraError}
          />
          <ResultSheet key={scan?.scannedAt}>
            <ScanResult scan={scan} />
          </ResultSheet>
        </>
      ) : (
        <ScrollPage key={scan?.scannedAt}>
          {scan && <ScanResult scan={scan} />}
          <CameraAccessCard status={cameraStatus} onStartCamera={startCamera} />
          <Card gap="m">
            <ManualEntryForm
              buttonVariant={scan || cameraStatus === 'undetermined' ? 'secondary' : 'primary'}
              onSubmit={submitTypedCode}
            />
          </Card>
        </ScrollPage>
      )}
      {isManualEntryOpen && (
        <SheetModal
          title={translate('scanner.manualEntry.title')}
          onClose={() => setIsManualEntryOpen(false)}
        >
          <ManualEntryForm autoFocus onSubmit={submitTypedCode} />
        </SheetModal>
      )}
    </Screen>
  );
}
