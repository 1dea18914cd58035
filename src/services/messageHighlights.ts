export interface MessageHighlightsService {
  /**
   * Reports the app's links that contacts sent in Messages, at once and after
   * each change. Android reports nothing. Returns the function that unsubscribes.
   */
  subscribe(listener: (urls: string[]) => void): () => void;
}
