import { toIsoDate } from '@damla/common/timeZones';
import { Clock } from 'lucide-react';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import type { OrganisationGrantResponse } from '../../../api/generated';
import { StatusTag } from '../../../components/StatusTag';
import { useOrganisation } from '../../../session/useOrganisation';

const URGENT_DAY_COUNT = 14;

/** Renders nothing for an open grant without a deadline. */
export function DeadlineTag({ grant }: { grant: OrganisationGrantResponse }) {
  const { t } = useTranslation(['grants', 'common']);
  const today = toIsoDate(Date.now(), useOrganisation().timeZone);

  if (!grant.match.isOpen) {
    return (
      <StatusTag>
        {t(grant.isWithdrawn ? 'withdrawn' : 'deadline.closed')}
      </StatusTag>
    );
  }
  if (!grant.deadline) {
    return null;
  }
  const count = moment(grant.deadline).diff(today, 'day');
  return (
    <StatusTag
      icon={Clock}
      tone={count <= URGENT_DAY_COUNT ? 'warning' : 'neutral'}
    >
      {count > 0
        ? t('common:notifications.daysLeft', { count })
        : t('deadline.today')}
    </StatusTag>
  );
}
