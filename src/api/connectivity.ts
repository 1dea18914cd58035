import { getBackoffDelay } from '@damla/common/backoff';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { NetworkService } from '../services';
import { getHealth } from './generated';

const HEALTH_CHECK_TIMEOUT_MS = 5_000;
const MAX_HEALTH_CHECK_DELAY_MS = 15_000;

export interface ConnectivityMonitor {
  /** Record the outcome of a request. An unreachable server is polled until it answers. */
  setServerReachable(isReachable: boolean): void;
  /** Request `/health` now, unless the device has no network. Never rejects. */
  checkServer(): Promise<void>;
  stop(): void;
}

/** Keep `onlineManager` online only while the device has a network and the server answers. */
export function startConnectivityMonitor(
  network: NetworkService,
): ConnectivityMonitor {
  let hasNetwork = true;
  let isServerReachable = true;
  let failedCheckCount = 0;
  let checkTimer: ReturnType<typeof setTimeout> | undefined;
  let activeCheck: Promise<void> | null = null;

  function setServerReachable(isReachable: boolean): void {
    isServerReachable = isReachable;
    onlineManager.setOnline(hasNetwork && isServerReachable);
    clearTimeout(checkTimer);
    if (isServerReachable) {
      failedCheckCount = 0;
    } else if (hasNetwork) {
      checkTimer = setTimeout(
        checkServer,
        getBackoffDelay(failedCheckCount, MAX_HEALTH_CHECK_DELAY_MS),
      );
    }
  }

  async function requestHealth(): Promise<void> {
    try {
      await getHealth({ timeout: HEALTH_CHECK_TIMEOUT_MS });
      setServerReachable(true);
    } catch {
      failedCheckCount += 1;
      setServerReachable(false);
    }
    activeCheck = null;
  }

  async function checkServer(): Promise<void> {
    if (hasNetwork) {
      activeCheck ??= requestHealth();
      await activeCheck;
    }
  }

  function recheckUnreachableServer(): void {
    if (!isServerReachable) {
      checkServer();
    }
  }

  const unsubscribeFromFocus = focusManager.subscribe(recheckUnreachableServer);
  const unsubscribeFromNetwork = network.subscribe(isConnected => {
    hasNetwork = isConnected;
    onlineManager.setOnline(hasNetwork && isServerReachable);
    recheckUnreachableServer();
  });

  function stop(): void {
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    hasNetwork = false;
    clearTimeout(checkTimer);
  }

  return { setServerReachable, checkServer, stop };
}
