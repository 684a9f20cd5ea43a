import { useClockFormatSync } from '../../hooks/notifications/useClockFormatSync';
import { useNotificationDelivery } from '../../hooks/notifications/useNotificationDelivery';
import { useNotificationNavigation } from '../../hooks/notifications/useNotificationNavigation';
import { useShiftReminders } from '../../hooks/notifications/useShiftReminders';
import { useIsSignedIn } from '../../stores/sessionStore';

/** Runs delivery, shift reminders and tap handling during a session. Mount it after the navigator. */
export function NotificationCoordinator() {
  return useIsSignedIn() && <SessionNotifications />;
}

function SessionNotifications() {
  useNotificationDelivery();
  useClockFormatSync();
  useShiftReminders();
  useNotificationNavigation();
  return null;
}
