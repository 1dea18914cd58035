import type { Formatters } from './formatters';
import type { CertificateResponse } from './generated';

const CODE_GROUP_LENGTH = 5;

/** `8H3KQ 7MX2D`. The verification page ignores the space. */
export function formatVerifyCode(verifyCode: string): string {
  return `${verifyCode.slice(0, CODE_GROUP_LENGTH)} ${verifyCode.slice(CODE_GROUP_LENGTH)}`;
}

/** The day of the work, or its first and last day, in the time zone where it took place. */
export function formatCertificateDates(
  { startAt, endAt, timeZone }: CertificateResponse,
  { formatCalendarDate }: Formatters,
): string {
  const firstDay = formatCalendarDate(startAt, timeZone, 'full');
  const lastDay = formatCalendarDate(endAt, timeZone, 'full');
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}
