import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { CameraViewProps, ScannerService } from '../../../src/services';
import type { Fake } from '../fake';
import {
  createFakePermission,
  INITIAL_PERMISSION_STATE,
  type PermissionState,
} from '../permissions';
import { type FetchSampleCodes, SampleCodeButtons } from './SampleCodeButtons';

interface ScannerState extends PermissionState {
  isCameraFailing: boolean;
}

interface FakeScanner extends Fake<ScannerService, ScannerState> {
  /** Deliver `value` to the active camera view, if there is one. */
  scanCode(value: string): void;
}

/** With `fetchSampleCodes`, the camera view offers those codes as buttons. */
export function createFakeScanner(
  fetchSampleCodes?: FetchSampleCodes,
): FakeScanner {
  const store = createStore<ScannerState>(() => ({
    ...INITIAL_PERMISSION_STATE,
    isCameraFailing: false,
  }));
  const listeners = new Set<CameraViewProps['onScan']>();

  function CameraView({
    isActive,
    isTorchOn,
    onScan,
    onError,
  }: CameraViewProps) {
    useEffect(() => {
      if (store.getState().isCameraFailing) {
        onError(new Error('Simulated failure for isCameraFailing=true.'));
      }
    }, [onError]);

    useEffect(() => {
      if (isActive) {
        listeners.add(onScan);
      }
      return () => {
        listeners.delete(onScan);
      };
    }, [isActive, onScan]);

    return isActive ? (
      <View
        testID="camera"
        style={[styles.camera, isTorchOn && styles.torchOn]}
      >
        {fetchSampleCodes && (
          <SampleCodeButtons
            fetchSampleCodes={fetchSampleCodes}
            onScan={onScan}
          />
        )}
      </View>
    ) : null;
  }

  return {
    ...createFakePermission(store),
    store,
    CameraView,
    scanCode: value => [...listeners].forEach(listener => listener(value)),
  };
}

const styles = StyleSheet.create({
  camera: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  torchOn: { backgroundColor: '#4B5563' },
});
