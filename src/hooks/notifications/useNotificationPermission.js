import { useQuery } from '@tanstack/react-query';

import { getQueryKey } from '../../services/queryClient';
import { useServices } from '../../services/ServicesContext';

/**
 * `permissionStatus` is undefined until it is read, and is read again on foreground, because the
 * user can change it in the system settings.
 */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const { data: permissionStatus, refetch } = useQuery({
    queryKey: getQueryKey('notificationPermission'),
    queryFn: () => notifications.getPermissionStatus(),
  });

  /** Shows the system's prompt while that is possible, and otherwise opens the system settings. */
  async function changePermission() {
    if (permissionStatus === 'undetermined') await notifications.requestPermission();
    else await notifications.openSettings();
    await refetch();
  }

  return { permissionStatus, isGranted: permissionStatus === 'granted', changePermission };
}
