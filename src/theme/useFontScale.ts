import { useServices } from '../services';

export function useFontScale(): number {
  return useServices().textScaling.useFontScale();
}
