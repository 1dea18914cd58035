import { useIsFocused } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../../runtimeContext';
import { useIsAppFocused } from '../../utils/useIsAppFocused';

interface RefetchableQuery {
  isStale: boolean;
  refetch(options?: RefetchOptions): Promise<unknown>;
}

/** A blood alert only marks queries as stale. This refetches one while its screen is visible. */
export function useRefetchOnBloodAlert({
  isStale,
  refetch,
}: RefetchableQuery): void {
  const { pushGateway } = useRuntime();
  const isScreenFocused = useIsFocused();
  const isVisible = useIsAppFocused() && isScreenFocused;
  const refetchIfStale = useEffectEvent(
    () => isStale && refetch({ cancelRefetch: false }),
  );

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    refetchIfStale();
    return pushGateway.onReceive(message => {
      if (message.type === 'blood_request_created') {
        refetch();
      }
    });
  }, [isVisible, pushGateway, refetch]);
}
