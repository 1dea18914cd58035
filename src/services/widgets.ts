import type { Language, TextDirection } from '@damla/common/languages';

/** Texts are translated, and times are in epoch milliseconds. */
export interface WidgetCard {
  caption: string;
  /** The large text: a blood type or a time of day. */
  headline?: string;
  /** A countdown to this time replaces `headline`. */
  countdownTo?: number;
  title: string;
  detail: string;
  url: string;
  expiresAt?: number;
}

/**
 * A widget or watch displays the first unexpired card of a list, so it stays
 * correct while the app is closed. The last card never expires.
 */
export interface WidgetSnapshot {
  language: Language;
  direction: TextDirection;
  eventCards: WidgetCard[];
  bloodCards: WidgetCard[];
}

export interface WidgetsService {
  /** Sends `snapshot` to the widgets and to the paired watch. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export function getCurrentCard(cards: WidgetCard[], now: number): WidgetCard {
  return cards.filter(({ expiresAt = Infinity }) => expiresAt > now)[0];
}
