import { useUnhandledMutationErrors } from '@damla/common/api/useUnhandledMutationErrors';
import { showToast } from './showToast';

function showErrorToast(message: string): void {
  showToast({ tone: 'danger', message });
}

export function useMutationErrorToasts(): void {
  useUnhandledMutationErrors(showErrorToast);
}
