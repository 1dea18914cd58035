export type BackgroundTask = () => Promise<void>;

export interface ForegroundServiceTexts {
  channelName: string;
  title: string;
}

/** Keeps the process, and with it the WebSocket, running behind a permanent notification. */
export interface ForegroundService {
  /** Does nothing unless the app is in the foreground. Starting it again is harmless. */
  start(texts: ForegroundServiceTexts): Promise<void>;
  stop(): Promise<void>;
}

export interface BackgroundWorkService {
  /** The system runs `task` when it chooses, at most every 15 minutes. Never rejects. */
  schedulePeriodicTask(task: BackgroundTask): Promise<void>;
  /** Null on iOS, which has none. */
  foregroundService: ForegroundService | null;
}
