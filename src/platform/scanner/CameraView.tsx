import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services';
import { useQrOutput } from './useQrOutput';

// `useCameraDevice` returns undefined both while it loads and when there is no camera.
const DEVICE_TIMEOUT_MS = 5_000;

export function CameraView(props: CameraViewProps) {
  const { isActive, isTorchOn, onError } = props;
  const device = useCameraDevice('back');
  const qrOutput = useQrOutput(props);

  useEffect(() => {
    if (device) {
      return undefined;
    }
    const timeout = setTimeout(
      () => onError(new Error('No camera has position=back.')),
      DEVICE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [device, onError]);

  if (!device) {
    return null;
  }

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[qrOutput]}
      torchMode={device.hasTorch && isActive ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
