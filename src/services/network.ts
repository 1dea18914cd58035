export interface NetworkService {
  /**
   * Calls `listener` with the current state and after every change. Returns
   * the function that unsubscribes. A connection does not imply that the API
   * is reachable.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
