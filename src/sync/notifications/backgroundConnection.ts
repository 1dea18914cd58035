import { focusManager } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SessionTask } from '../../auth/sessionTasks';
import type { Services } from '../../services';
import { createMutex } from '../../utils/mutex';

const IS_ENABLED_KEY = 'isBackgroundConnectionEnabled';

/** The user's choice to keep the socket open on this device while the app is closed. */
export interface BackgroundConnection {
  /** Setting `isEnabled` stores the choice, and starts or stops the foreground service. */
  store: StoreApi<{ isEnabled: boolean }>;
  start: SessionTask;
}

export function createBackgroundConnection(
  { backgroundWork: { foregroundService } }: Services,
  i18n: I18n,
): BackgroundConnection {
  const store = createStore(() => ({ isEnabled: false }));
  // A stop must not overtake a start that is still creating its channel.
  const runExclusive = createMutex();

  async function startServiceIfEnabled(): Promise<void> {
    if (store.getState().isEnabled) {
      await foregroundService?.start({
        channelName: i18n.t('inbox:connection.title'),
        title: i18n.t('inbox:connection.running'),
      });
    }
  }

  async function stopService(): Promise<void> {
    await foregroundService?.stop();
  }

  const start: SessionTask = async ({ storage }) => {
    store.setState({
      isEnabled: (await storage.getItem(IS_ENABLED_KEY)) === 'true',
    });
    runExclusive(startServiceIfEnabled);
    const unsubscribeFromStore = store.subscribe(({ isEnabled }) => {
      storage.setItem(IS_ENABLED_KEY, String(isEnabled));
      runExclusive(isEnabled ? startServiceIfEnabled : stopService);
    });
    // Android does not restart the service after ending it, so each return to the app does.
    const unsubscribeFromFocus = focusManager.subscribe(
      isFocused => isFocused && runExclusive(startServiceIfEnabled),
    );

    return async () => {
      unsubscribeFromStore();
      unsubscribeFromFocus();
      if (store.getState().isEnabled) {
        await runExclusive(stopService);
      }
    };
  };

  return { store, start };
}
