import { parseBarcode } from '@prizetally/domain/barcode';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import { expoCamera } from './expoCamera';

const TICKET_BARCODE = '265800123450078675309421';

// The type names and data follow expo-camera's BarcodeRecord.swift, BarcodeScannerUtils.swift and
// ExpoCameraZXingProvider.swift on iOS, and its CameraRecords.kt on Android.
const { ticketTypes, otherEvents } = Platform.select({
  ios: {
    ticketTypes: ['itf14', 'code128', 'code93', 'code39', 'org.iso.Code39'],
    otherEvents: [
      { type: 'ean13', data: '265800000005' },
      { type: 'ean13', data: '0265800000005' },
      { type: 'org.iso.PDF417', data: TICKET_BARCODE },
    ],
  },
  default: {
    ticketTypes: ['itf14', 'code128', 'code93', 'code39'],
    otherEvents: [
      { type: 'upc_a', data: '265800000005' },
      { type: 'pdf417', data: TICKET_BARCODE },
      { type: 'unknown', data: TICKET_BARCODE },
    ],
  },
});

/** Afterward, screen.root is expo-camera's native view. */
function renderBarcodeView(isTorchOn = false) {
  const handlers = { onRead: jest.fn(parseBarcode), onError: jest.fn() };
  render(<expoCamera.BarcodeView isTorchOn={isTorchOn} {...handlers} />);
  return handlers;
}

test.each(ticketTypes)('reads a ticket of type %s', (type) => {
  const { onRead } = renderBarcodeView();

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type, data: TICKET_BARCODE } });

  expect(onRead).toHaveReturnedWith({ gameId: '2658', barcode: '26580012345007' });
});

test.each([
  ...otherEvents,
  { type: 'ean8', data: '26580003' },
  { type: 'qr', data: 'https://example.com/2658' },
  { type: 'datamatrix', data: TICKET_BARCODE },
])('does not read $type $data as a ticket', (nativeEvent) => {
  const { onRead } = renderBarcodeView();

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent });

  expect(onRead).toHaveReturnedWith({ rejection: 'wrongBarcode' });
});

test('configures the native view for Interleaved 2 of 5, with the torch', () => {
  renderBarcodeView(true);

  expect(screen.root.props).toMatchObject({
    facing: 'back',
    enableTorch: true,
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: expect.arrayContaining(['itf14']) },
  });
});

test('reports a mount error', () => {
  const { onError } = renderBarcodeView();

  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera session was reset' } });

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([
  { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'denied', canAskAgain: true, expected: 'denied' },
])('$status with canAskAgain $canAskAgain is $expected', async ({ expected, ...response }) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);

  expect(await expoCamera.getPermission()).toBe(expected);
  expect(await expoCamera.requestPermission()).toBe(expected);
});

describe('a denial with canAskAgain false', () => {
  const response = { status: 'denied', canAskAgain: false };

  test('is blocked after a request', async () => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);

    expect(await expoCamera.requestPermission()).toBe('blocked');
  });

  test('is blocked without a request only on iOS', async () => {
    jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);

    expect(await expoCamera.getPermission()).toBe(Platform.OS === 'ios' ? 'blocked' : 'denied');
  });
});
