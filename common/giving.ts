import type { BrandCategory, DonationStage, DonationTotals } from './generated';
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

/** Return what a user has raised in one currency, whether or not it has been paid out. */
export function getRaisedAmount({
  confirmed,
  paidOut,
}: DonationTotals): number {
  return Number(confirmed) + Number(paidOut);
}
