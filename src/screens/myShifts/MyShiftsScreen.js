import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountButton } from '../../components/account/AccountButton';
import { Note, Screen } from '../../components/common';
import { CalendarFeedButton } from '../../components/myShifts/CalendarFeedButton';
import { NoPublishedRoster } from '../../components/myShifts/NoPublishedRoster';
import { PersonalSchedule } from '../../components/myShifts/PersonalSchedule';
import { ShiftScopeButton } from '../../components/myShifts/ShiftScopeButton';
import { ShiftSkeleton } from '../../components/myShifts/ShiftSkeleton';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { NotificationPermissionNote } from '../../components/notifications/NotificationPermissionNote';
import { useAllTeamPublications } from '../../hooks/review/publications';
import { useScheduleQuery } from '../../hooks/myShifts/useScheduleQuery';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useShiftText } from '../../hooks/myShifts/useShiftText';
import { useTeams } from '../../hooks/teams/teams';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { formatList } from '../../utils/format/formatNames';
import { UnsavedEditsNotice } from '../../components/rosterEditor/unsavedEdits/UnsavedEditsNotice';

/** A tab for staff, and a stack screen for a manager who works shifts. */
export function MyShiftsScreen() {
  const { t } = useTranslation();
  const { describeFetchTime } = useShiftText();
  const { id: teamId, role, timeZone } = useSelectedTeam();
  const { data: teams } = useTeams();
  const { shiftScope } = usePreferencesStore();
  const scheduleQuery = useScheduleQuery(teamId);
  const loadedTeams = useAllTeamPublications();
  const showsAllTeams = shiftScope === 'allTeams';
  const visibleTeams = useMemo(
    () => loadedTeams.filter(({ team }) => showsAllTeams || team.id === teamId),
    [loadedTeams, showsAllTeams, teamId],
  );
  const missingTeamNames = teams
    .filter(({ id }) => showsAllTeams && !loadedTeams.some(({ team }) => team.id === id))
    .map(({ name }) => name);
  const scopeButton = teams.length > 1 && <ShiftScopeButton />;
  const headerProps =
    role === 'manager'
      ? { title: t('common.tabs.myShifts') }
      : {
          leading: (
            <>
              <AccountButton />
              {scopeButton}
            </>
          ),
        };
  const fetchTime = describeFetchTime(scheduleQuery.dataUpdatedAt, timeZone);

  return (
    <Screen
      {...headerProps}
      actions={
        <>
          {role === 'manager' && scopeButton}
          <CalendarFeedButton />
          <NotificationBell />
        </>
      }
      queries={[scheduleQuery]}
      skeleton={<ShiftSkeleton />}
      offlineMessage={scheduleQuery.data && t('myShifts.offline', { fetchTime })}
    >
      {role === 'staff' && <UnsavedEditsNotice />}
      {missingTeamNames.length > 0 && (
        <Note
          tone="warning"
          message={t('myShifts.missingTeams', { names: formatList(missingTeamNames) })}
        />
      )}
      {visibleTeams.some(({ publications }) => publications.length > 0) ? (
        <PersonalSchedule teams={visibleTeams} />
      ) : (
        <>
          <NoPublishedRoster />
          <NotificationPermissionNote />
        </>
      )}
    </Screen>
  );
}
