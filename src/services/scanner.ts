import type { ComponentType } from 'react';
import type { PermissionService } from './permissions';

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that contains a QR code, so a value repeats. */
  onScan: (value: string) => void;
  onError: (error: Error) => void;
}

export interface ScannerService extends PermissionService {
  /** Fills its parent. Requires the permission. */
  CameraView: ComponentType<CameraViewProps>;
}
