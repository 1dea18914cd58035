import { APPLICATION_STATUS_TONES } from '@damla/common/applicationTones';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { ApplicationStatus, ListingStatus } from '../../../api/generated';
import { StatusTag } from '../../../components/StatusTag';
import { ACTIVE_STATUSES } from '../applicationStatus';

interface ApplicationStatusTagProps {
  status: ApplicationStatus;
  listingStatus: ListingStatus;
}

export function ApplicationStatusTag({
  status,
  listingStatus,
}: ApplicationStatusTagProps) {
  const { t } = useTranslation('common');

  return listingStatus === 'cancelled' && ACTIVE_STATUSES.includes(status) ? (
    <StatusTag tone="danger" label={t('listingStatuses.cancelled')} />
  ) : (
    <StatusTag
      tone={APPLICATION_STATUS_TONES[status]}
      icon={status === 'accepted' ? Check : undefined}
      label={t(`applicationStatuses.${status}`)}
    />
  );
}
