import type { DonationDetailResponse } from '../../api/generated';

export interface Explanation {
  name:
    | 'pending'
    | 'unreported'
    | 'confirmed'
    | 'overdue'
    | 'sent'
    | 'paidOut'
    | 'rejected'
    | 'reduced'
    | 'deducted';
  date?: string | null;
}

/** Return where the money is now, followed by the reasons for any change in its amount. */
export function getExplanations(
  donation: DonationDetailResponse,
  nowMs: number,
): Explanation[] {
  const { stage, returnedAmount, payoutSentAt, entries } = donation;
  const explanations = [getStageExplanation(donation, nowMs)];
  if (stage !== 'rejected' && Number(returnedAmount) > 0) {
    explanations.push({ name: 'reduced' });
  }
  if (
    payoutSentAt &&
    entries.some(
      entry => Date.parse(entry.createdAt) > Date.parse(payoutSentAt),
    )
  ) {
    explanations.push({ name: 'deducted' });
  }
  return explanations;
}

function getStageExplanation(
  donation: DonationDetailResponse,
  nowMs: number,
): Explanation {
  switch (donation.stage) {
    case 'pending':
      return { name: 'pending', date: donation.reportDueAt };
    case 'confirmed':
      return getTransferExplanation(donation, nowMs);
    case 'paid_out':
      return { name: 'paidOut', date: donation.paidOutAt };
    default:
      return { name: donation.stage };
  }
}

function getTransferExplanation(
  { payoutDueAt, payoutSentAt }: DonationDetailResponse,
  nowMs: number,
): Explanation {
  if (payoutSentAt) {
    return { name: 'sent', date: payoutSentAt };
  }
  const isOverdue = payoutDueAt !== null && Date.parse(payoutDueAt) < nowMs;
  return { name: isOverdue ? 'overdue' : 'confirmed', date: payoutDueAt };
}
