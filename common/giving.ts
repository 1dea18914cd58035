import type { BrandCategory, DonationStage } from './generated';
import type { Tone } from './palette';

export const BRAND_CATEGORIES: readonly BrandCategory[] = [
  'clothing',
  'groceries',
  'books',
  'home',
  'outdoor',
  'electronics',
  'travel',
  'other',
];

export const DONATION_STAGE_TONES: Record<DonationStage, Tone> = {
  pending: 'warning',
  confirmed: 'brand',
  paid_out: 'success',
  rejected: 'neutral',
  unreported: 'neutral',
};
