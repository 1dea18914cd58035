export type VibrationPattern = 'success' | 'warning' | 'danger';

export interface HapticsService {
  vibrate(pattern: VibrationPattern): void;
}
