import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services';

// A new array would recreate the output on every render.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrOutput({ onScan }: CameraViewProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const value = objects.find(isScannedCode)?.value;
      if (value) {
        onScan(value);
      }
    },
  });
}
