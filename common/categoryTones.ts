import type { Category } from './generated';
import type { Tone } from './palette';

export const CATEGORY_TONES: Record<Category, Tone> = {
  animals: 'warning',
  community: 'brand',
  culture: 'brand',
  disaster_relief: 'warning',
  education: 'brand',
  environment: 'success',
  food: 'success',
  health: 'danger',
};
