import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type PermissionStatus, useServices } from '../../../services';

/** Prompt on mount if needed, and notice a grant when the user returns from the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { scanner } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    scanner.requestPermission().then(setStatus);
    return focusManager.subscribe(async () => {
      if ((await scanner.getPermissionStatus()) === 'granted') {
        setStatus('granted');
      }
    });
  }, [scanner]);

  return status;
}
