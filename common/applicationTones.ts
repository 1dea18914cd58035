import type { ApplicationStatus } from './generated';
import type { Tone } from './palette';

export const APPLICATION_STATUS_TONES: Record<ApplicationStatus, Tone> = {
  pending: 'warning',
  accepted: 'success',
  completed: 'brand',
  rejected: 'neutral',
  withdrawn: 'neutral',
};
