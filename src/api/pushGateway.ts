import type { PushMessage } from './generated';

export type PushListener = (message: PushMessage) => void;

/** Delivers the signed-in user's notifications and live updates. */
export interface PushGateway {
  /** Start receiving for the user of `sessionToken`. Returns the function that stops. */
  register(sessionToken: string): () => void;
  /**
   * Returns the function that unsubscribes. A `ready` message follows every
   * gap in delivery, so a listener catches up when it receives one.
   */
  onReceive(listener: PushListener): () => void;
}
