import { createStore } from 'zustand/vanilla';
import type {
  BackgroundTask,
  BackgroundWorkService,
  ForegroundServiceTexts,
} from '../../src/services';
import type { Fake } from './fake';

interface BackgroundWorkState {
  runningService: ForegroundServiceTexts | null;
}

interface FakeBackgroundWorkService extends BackgroundWorkService {
  /** Simulates the system starting a background fetch. */
  runPeriodicTask(): Promise<void>;
}

export function createFakeBackgroundWork(): Fake<
  FakeBackgroundWorkService,
  BackgroundWorkState
> {
  const store = createStore<BackgroundWorkState>(() => ({
    runningService: null,
  }));
  let periodicTask: BackgroundTask | undefined;

  return {
    store,
    async schedulePeriodicTask(task) {
      periodicTask = task;
    },
    runPeriodicTask: async () => periodicTask?.(),
    foregroundService: {
      start: async texts => store.setState({ runningService: texts }),
      stop: async () => store.setState({ runningService: null }),
    },
  };
}
