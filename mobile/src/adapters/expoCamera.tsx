import type { BarcodeFormat } from '@prizetally/domain/barcode';
import {
  Camera as ExpoCamera,
  CameraView,
  type BarcodeType,
  type PermissionResponse,
} from 'expo-camera';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { BarcodeViewProps, Camera, CameraPermission } from '../services/camera';

/** On both systems, itf14 also covers Interleaved 2 of 5 of other lengths. */
const LINEAR_TYPES: BarcodeType[] = ['itf14', 'code128', 'code39', 'code93'];
// The other types are read only to tell the user that the camera is on the wrong barcode.
const RETAIL_TYPES: BarcodeType[] = ['upc_a', 'upc_e', 'ean13', 'ean8'];
const MATRIX_TYPES: BarcodeType[] = ['qr', 'pdf417', 'datamatrix', 'aztec'];
const SCANNER_SETTINGS = { barcodeTypes: [...LINEAR_TYPES, ...RETAIL_TYPES, ...MATRIX_TYPES] };
/** iOS decodes Code 39 with ZXing, and then reports AVFoundation's name for the type. */
const IOS_CODE_39_TYPE = 'org.iso.Code39';

function toBarcodeFormat(reportedType: string): BarcodeFormat {
  if ([...LINEAR_TYPES, IOS_CODE_39_TYPE].includes(reportedType)) return 'linear';
  return RETAIL_TYPES.some((type) => type === reportedType) ? 'retail' : 'matrix';
}

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

/**
 * On Android, canAskAgain repeats the result of the last request. It is also false after a
 * dismissed dialog, and stays false after "Ask every time", so only a new request can tell.
 */
async function getPermission(): Promise<CameraPermission> {
  const response = await ExpoCamera.getCameraPermissionsAsync();
  return Platform.OS === 'android' ? response.status : toCameraPermission(response);
}

function ExpoBarcodeView({ isTorchOn, onRead, onError }: BarcodeViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ type, data }) => onRead({ format: toBarcodeFormat(type), text: data })}
      onMountError={() => onError()}
    />
  );
}

export const expoCamera: Camera = {
  getPermission,
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toCameraPermission),
  BarcodeView: ExpoBarcodeView,
};
