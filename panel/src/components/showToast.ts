import { notifications } from '@mantine/notifications';

const ERROR_VISIBILITY_MS = 8000;

export function showSuccessToast(message: string): void {
  notifications.show({
    message,
    color: 'success',
    role: 'status',
    withBorder: true,
    withCloseButton: false,
  });
}

export function showErrorToast(message: string): void {
  notifications.show({
    message,
    color: 'danger',
    autoClose: ERROR_VISIBILITY_MS,
    withBorder: true,
    withCloseButton: false,
  });
}
