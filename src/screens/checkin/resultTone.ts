import type { VibrationPattern } from '../../services';
import type { TicketResult } from '../../sync/checkin/ticketScans';

export function getResultTone({ status }: TicketResult): VibrationPattern {
  if (status === 'checked_in') {
    return 'success';
  }
  return status === 'already_checked_in' || status === 'unverified'
    ? 'warning'
    : 'danger';
}
