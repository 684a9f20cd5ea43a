import { useCallback, useEffect } from 'react';

import { buildShiftReminders } from '../../services/notifications/shiftReminders';
import { useServices } from '../../services/ServicesContext';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { getNow, subscribeToClockChanges } from '../../utils/time/clock';
import { useNotificationPermission } from './useNotificationPermission';
import { useOnForeground } from '../ui/useOnForeground';
import { useAllTeamPublications } from '../review/publications';

/** Keeps the phone's scheduled reminders equal to the user's published shifts in all teams. */
export function useShiftReminders() {
  const { notifications } = useServices();
  const { isGranted } = useNotificationPermission();
  const teamPublications = useAllTeamPublications();
  const preferences = usePreferencesStore();

  const scheduleReminders = useCallback(() => {
    if (!isGranted) return;
    notifications.reconcileReminders(buildShiftReminders(teamPublications, preferences, getNow()));
  }, [isGranted, notifications, preferences, teamPublications]);

  useEffect(scheduleReminders, [scheduleReminders]);
  useEffect(() => subscribeToClockChanges(scheduleReminders), [scheduleReminders]);
  useOnForeground(scheduleReminders);
}
