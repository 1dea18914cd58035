import { useQuery } from '@tanstack/react-query';
import { DEVICE_QUERY_OPTIONS } from '../../api/deviceQueryOptions';
import { useServices } from '../../services';

/** `status` is read again whenever the app returns from the system settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.getPermissionStatus,
    ...DEVICE_QUERY_OPTIONS,
  });

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission();
    await refetch();
  }

  return { status, requestPermission };
}
