import type { ApplicationResponse } from '../../api/generated';
import type { StatusStepProps } from '../../components/StatusStep';

interface TimelineStep {
  name:
    | 'applied'
    | 'review'
    | 'accepted'
    | 'volunteering'
    | 'completed'
    | 'rejected'
    | 'withdrawn'
    | 'cancelled';
  status: StatusStepProps['status'];
  occurredAt?: string | null;
}

function getOutcomeSteps(application: ApplicationResponse): TimelineStep[] {
  const { status, completedAt, rejectedAt, withdrawnAt } = application;

  if (status === 'completed') {
    return [{ name: status, status: 'completed', occurredAt: completedAt }];
  }
  if (status === 'rejected') {
    return [{ name: status, status: 'failed', occurredAt: rejectedAt }];
  }
  if (status === 'withdrawn') {
    return [{ name: status, status: 'failed', occurredAt: withdrawnAt }];
  }
  if (application.listing.status === 'cancelled') {
    return [{ name: 'cancelled', status: 'failed' }];
  }
  return [
    {
      name: status === 'pending' ? 'review' : 'volunteering',
      status: 'current',
    },
    { name: 'completed', status: 'upcoming' },
  ];
}

export function getTimelineSteps(
  application: ApplicationResponse,
): TimelineStep[] {
  const { appliedAt, acceptedAt } = application;
  const steps: TimelineStep[] = [
    { name: 'applied', status: 'completed', occurredAt: appliedAt },
  ];
  if (acceptedAt) {
    steps.push({
      name: 'accepted',
      status: 'completed',
      occurredAt: acceptedAt,
    });
  }
  return [...steps, ...getOutcomeSteps(application)];
}
