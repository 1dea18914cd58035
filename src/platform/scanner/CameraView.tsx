import { noop } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  useCameraDevice,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../services';
import { useQrOutput } from './useQrOutput';

// `useCameraDevice` returns undefined both while it loads and when there is no camera.
const DEVICE_TIMEOUT_MS = 5_000;

export function CameraView(props: CameraViewProps) {
  const { isActive, isTorchOn, onError } = props;
  const device = useCameraDevice('back');
  const qrOutput = useQrOutput(props);
  const cameraRef = useRef<CameraRef>(null);

  // Android rejects a torch mode unless the session is running. The `torchMode` prop
  // sets it before the start, and would report that rejection through `onError`.
  const applyTorchMode = useCallback(() => {
    cameraRef.current?.controller
      ?.setTorchMode(isTorchOn ? 'on' : 'off')
      .catch(noop);
  }, [isTorchOn]);

  useEffect(applyTorchMode, [applyTorchMode]);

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

  return (
    <Camera
      ref={cameraRef}
      device={device}
      isActive={isActive}
      outputs={[qrOutput]}
      enableNativeTapToFocusGesture
      onStarted={applyTorchMode}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
