import type { BarcodeRead } from '@prizetally/domain/barcode';
import type { ComponentType } from 'react';

/** After "denied" the system can ask again. After "blocked" only its settings can grant access. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface BarcodeViewProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a barcode. */
  onRead: (read: BarcodeRead) => void;
  onError: () => void;
}

export interface Camera {
  /** Can return "denied" where requestPermission returns "blocked". */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. The camera runs while this view is mounted. */
  BarcodeView: ComponentType<BarcodeViewProps>;
}
