import { Screen } from '../components/common';
import { NotificationBell } from '../components/notifications/NotificationBell';
import { NotificationPermissionNote } from '../components/notifications/NotificationPermissionNote';

export function MyShiftsScreen() {
  return (
    <Screen actions={<NotificationBell />}>
      <NotificationPermissionNote />
    </Screen>
  );
}
