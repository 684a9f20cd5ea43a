import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl } from '../components/common';
import { CalendarFeedButton } from '../components/myShifts/CalendarFeedButton';
import { NoPublishedRoster } from '../components/myShifts/NoPublishedRoster';
import { PersonalSchedule } from '../components/myShifts/PersonalSchedule';
import { ShiftSkeleton } from '../components/myShifts/ShiftSkeleton';
import { NotificationBell } from '../components/notifications/NotificationBell';
import { NotificationPermissionNote } from '../components/notifications/NotificationPermissionNote';
import { useAllTeamPublications, useLatestPublications } from '../hooks/usePublications';
import { useSelectedTeam } from '../hooks/useSelectedTeam';
import { useShiftRequests } from '../hooks/useShiftRequests';
import { useShiftText } from '../hooks/useShiftText';
import { useTeams } from '../hooks/useTeams';
import { usePreferencesStore } from '../stores/preferencesStore';

const SCOPES = ['selectedTeam', 'allTeams'];

/** A tab for staff, and a stack screen for a manager who works shifts. */
export function MyShiftsScreen() {
  const { t } = useTranslation();
  const { describeInstant } = useShiftText();
  const { id: teamId, role, timeZone } = useSelectedTeam();
  const hasSeveralTeams = useTeams().data.length > 1;
  const { shiftScope, setShiftScope } = usePreferencesStore();
  const publicationsQuery = useLatestPublications();
  const requestsQuery = useShiftRequests();
  const allTeams = useAllTeamPublications();
  const teams = useMemo(
    () => allTeams.filter(({ team }) => shiftScope === 'allTeams' || team.id === teamId),
    [allTeams, shiftScope, teamId],
  );
  const fetchTime = describeInstant(publicationsQuery.dataUpdatedAt, timeZone);

  return (
    <Screen
      title={role === 'manager' ? t('common.tabs.myShifts') : undefined}
      actions={
        <>
          <CalendarFeedButton />
          <NotificationBell />
        </>
      }
      // Requests are not cached, so the shifts must not wait for them.
      queries={requestsQuery.data ? [publicationsQuery, requestsQuery] : [publicationsQuery]}
      skeleton={<ShiftSkeleton />}
      offlineMessage={publicationsQuery.data && t('myShifts.offline', { fetchTime })}
    >
      {hasSeveralTeams && (
        <SegmentedControl
          label={t('myShifts.scopes.label')}
          options={SCOPES.map((value) => ({ value, label: t(`myShifts.scopes.${value}`) }))}
          value={shiftScope}
          onValueChange={setShiftScope}
        />
      )}
      {teams.some(({ publications }) => publications.length > 0) ? (
        <PersonalSchedule teams={teams} />
      ) : (
        <>
          <NoPublishedRoster />
          <NotificationPermissionNote />
        </>
      )}
    </Screen>
  );
}
