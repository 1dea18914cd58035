import { VisionCamera } from 'react-native-vision-camera';
import type { ScannerService } from '../../services';
import { CameraView } from './CameraView';

const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const scanner: ScannerService = {
  CameraView,
  getPermissionStatus: async () =>
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
};
