import { useTranslation } from 'react-i18next';
import type { DonationDetailResponse } from '../../../api/generated';
import { StatusTimeline } from '../../../components/StatusTimeline';
import { useFormatters } from '../../../i18n/useFormatters';
import { type DonationStep, getDonationSteps } from '../donationSteps';

export function DonationTimeline({
  donation,
}: {
  donation: DonationDetailResponse;
}) {
  const { t } = useTranslation('give');
  const { formatCalendarDate, formatMoney } = useFormatters();

  function formatSubtitle({ occurredAt, dueAt }: DonationStep) {
    if (dueAt) {
      return t('donations.notes.due', {
        date: formatCalendarDate(dueAt, undefined, 'full'),
      });
    }
    return occurredAt && formatCalendarDate(occurredAt, undefined, 'full');
  }

  const steps = getDonationSteps(donation).map(step => ({
    status: step.status,
    title: t(`steps.${step.name}`, {
      brand: donation.brand.name,
      ngo: donation.ngo.name,
      amount: formatMoney(
        Math.abs(Number(step.amount ?? 0)),
        donation.currency,
      ),
    }),
    subtitle: formatSubtitle(step),
  }));

  return <StatusTimeline steps={steps} />;
}
