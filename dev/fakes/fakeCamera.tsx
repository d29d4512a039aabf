import type { BarcodeFormat } from '@prizetally/domain/barcode';
import type {
  BarcodeViewProps,
  Camera,
  CameraPermission,
} from '@prizetally/mobile/src/services/camera';
import { useEffect, type ReactElement } from 'react';
import { SampleBarcodeView } from './SampleBarcodeView';

export interface FakeCamera extends Camera {
  /** The system's current setting. */
  permission: CameraPermission;
  /** The user's answer when the system asks for permission. */
  permissionAnswer: CameraPermission;
  /** The props of the mounted view; null while the camera is stopped. */
  viewProps: BarcodeViewProps | null;
  /** Does nothing while the camera is stopped. */
  emitBarcode(text: string, format?: BarcodeFormat): void;
}

export function createFakeCamera(): FakeCamera {
  function attachView(props: BarcodeViewProps): () => void {
    camera.viewProps = props;
    return () => {
      camera.viewProps = null;
    };
  }

  function setPermission(permission: CameraPermission): void {
    camera.permission = permission;
  }

  function FakeBarcodeView(props: BarcodeViewProps): ReactElement {
    useEffect(() => attachView(props), [props]);
    return <SampleBarcodeView {...props} onSetPermission={setPermission} />;
  }

  const camera: FakeCamera = {
    permission: 'granted',
    permissionAnswer: 'granted',
    viewProps: null,
    BarcodeView: FakeBarcodeView,
    getPermission: async () => camera.permission,
    async requestPermission() {
      const canAsk = camera.permission === 'undetermined' || camera.permission === 'denied';
      if (canAsk) setPermission(camera.permissionAnswer);
      return camera.permission;
    },
    emitBarcode: (text, format = 'linear') => camera.viewProps?.onRead({ format, text }),
  };
  return camera;
}
