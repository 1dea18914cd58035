import type { Coordinates } from './location';

export type DirectionsDestination = Coordinates | { address: string };

export interface LinksService {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs opened while the app runs. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openDirections(destination: DirectionsDestination): Promise<void>;
  openSystemSettings(): Promise<void>;
}
