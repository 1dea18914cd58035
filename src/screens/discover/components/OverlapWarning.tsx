import { isolateText } from '@damla/common/bidi';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import type { ListingSummary } from '../../../api/generated';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useFormatters } from '../../../i18n/useFormatters';

export function OverlapWarning({
  acceptedListing,
}: {
  acceptedListing: ListingSummary;
}) {
  const { t } = useTranslation('discover');
  const { formatTimeRange } = useFormatters();
  const { title, startAt, endAt, timeZone } = acceptedListing;

  return (
    <NoticeBanner
      tone="warning"
      icon={CalendarClock}
      title={t('form.overlapTitle')}
      message={t('form.overlapMessage', {
        title: isolateText(title),
        time: formatTimeRange(startAt, endAt, timeZone),
      })}
    />
  );
}
