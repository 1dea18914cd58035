import type { EventResponse } from '../../../api/generated';
import type { CheckinResult } from '../../../routes';

export interface ResultProps {
  result: CheckinResult;
  /** Undefined while it loads, and offline when it is not cached. */
  event: EventResponse | undefined;
  closeAction: { label: string; onPress: () => void };
}
