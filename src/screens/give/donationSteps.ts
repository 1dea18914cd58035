import type {
  DonationDetailResponse,
  LedgerEntryType,
} from '../../api/generated';
import type { StatusStepProps } from '../../components/StatusStep';

export interface DonationStep {
  name:
    | LedgerEntryType
    | 'clicked'
    | 'awaitingReport'
    | 'unreported'
    | 'awaitingTransfer'
    | 'sent'
    | 'awaitingReceipt'
    | 'received';
  status: StatusStepProps['status'];
  occurredAt?: string;
  dueAt?: string | null;
  amount?: string;
}

type PastStep = DonationStep & { occurredAt: string };

/** Return what has happened to `donation` in chronological order, then what is still to come. */
export function getDonationSteps(
  donation: DonationDetailResponse,
): DonationStep[] {
  return [...getPastSteps(donation), ...getRemainingSteps(donation)];
}

function getPastSteps(donation: DonationDetailResponse): PastStep[] {
  const { createdAt, reportDueAt, payoutSentAt, paidOutAt } = donation;
  const steps: PastStep[] = [
    { name: 'clicked', status: 'completed', occurredAt: createdAt },
  ];
  for (const entry of donation.entries) {
    steps.push({
      name: entry.type,
      status: entry.type === 'return' ? 'failed' : 'completed',
      occurredAt: entry.createdAt,
      amount: entry.amount,
    });
  }
  if (donation.stage === 'unreported') {
    steps.push({
      name: 'unreported',
      status: 'failed',
      occurredAt: reportDueAt,
    });
  }
  if (payoutSentAt) {
    steps.push({ name: 'sent', status: 'completed', occurredAt: payoutSentAt });
  }
  if (paidOutAt) {
    steps.push({
      name: 'received',
      status: 'completed',
      occurredAt: paidOutAt,
    });
  }
  return steps.sort(
    (first, second) =>
      Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
  );
}

function getRemainingSteps({
  stage,
  payoutDueAt,
  payoutSentAt,
}: DonationDetailResponse): DonationStep[] {
  if (stage === 'pending') {
    return [
      { name: 'awaitingReport', status: 'current' },
      { name: 'awaitingTransfer', status: 'upcoming' },
      { name: 'awaitingReceipt', status: 'upcoming' },
    ];
  }
  if (stage !== 'confirmed') {
    return [];
  }
  return payoutSentAt
    ? [{ name: 'awaitingReceipt', status: 'current' }]
    : [
        { name: 'awaitingTransfer', status: 'current', dueAt: payoutDueAt },
        { name: 'awaitingReceipt', status: 'upcoming' },
      ];
}
