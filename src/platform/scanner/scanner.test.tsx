import { render, renderHook } from '@testing-library/react-native';
import {
  Camera,
  useCameraDevice,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { scanner } from '.';
import { useQrOutput as useAndroidQrOutput } from './useQrOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { requestCameraPermission: jest.fn() },
  isScannedCode: object => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function renderCameraView(device) {
  const callbacks = { onScan: jest.fn(), onError: jest.fn() };
  useCameraDevice.mockReturnValue(device);
  render(<scanner.CameraView isActive isTorchOn {...callbacks} />);
  return callbacks;
}

async function startSession(controller) {
  const [{ ref, onStarted }] = Camera.mock.lastCall;
  ref.current = { controller };
  await onStarted();
}

afterEach(() => jest.useRealTimers());

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', async (nativeStatus, expected) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await scanner.getPermissionStatus()).toBe(expected);
});

test('reports a refused prompt as denied', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await scanner.requestPermission()).toBe('denied');
});

test('reports only frames with a code on iOS', () => {
  const { onScan } = renderCameraView({ hasTorch: true });
  const [{ onObjectsScanned }] = useObjectOutput.mock.lastCall;

  onObjectsScanned([]);
  onObjectsScanned([{ value: 'K7QM4XD29TRW' }]);

  expect(onScan.mock.calls).toEqual([['K7QM4XD29TRW']]);
});

test('reports only frames with a code on Android', () => {
  const onScan = jest.fn();
  renderHook(() => useAndroidQrOutput({ onScan }));
  const [{ onBarcodeScanned }] = useBarcodeScannerOutput.mock.lastCall;

  onBarcodeScanned([]);
  onBarcodeScanned([{ rawValue: 'K7QM4XD29TRW' }]);

  expect(onScan.mock.calls).toEqual([['K7QM4XD29TRW']]);
});

test('sets no torch mode before the session has started', () => {
  renderCameraView({ hasTorch: true });

  expect(Camera.mock.lastCall[0].torchMode).toBeUndefined();
});

test('sets the torch mode when the session starts', async () => {
  const setTorchMode = jest.fn().mockResolvedValue();
  renderCameraView({ hasTorch: true });

  await startSession({ setTorchMode });

  expect(setTorchMode).toHaveBeenCalledWith('on');
});

test('a rejected torch mode is not a camera error', async () => {
  const { onError } = renderCameraView({ hasTorch: false });

  await startSession({
    setTorchMode: jest.fn().mockRejectedValue(new Error('No flash unit')),
  });

  expect(onError).not.toHaveBeenCalled();
});

test('reports an error when the device has no camera', () => {
  jest.useFakeTimers();
  const { onError } = renderCameraView(undefined);

  jest.runOnlyPendingTimers();

  expect(onError).toHaveBeenCalledWith(expect.any(Error));
});
