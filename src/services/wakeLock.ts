export interface WakeLockService {
  /** Keeps the display on. Returns the function that releases the lock. */
  acquire(): () => void;
}
