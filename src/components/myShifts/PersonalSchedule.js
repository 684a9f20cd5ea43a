import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useNow } from '../../hooks/time/useNow';
import { buildPersonalSchedule } from '../../scheduling/publications/personalSchedule';
import { EmptyState } from '../common';
import { NotificationPermissionNote } from '../notifications/NotificationPermissionNote';
import { ShiftRequestsLink } from '../requests/ShiftRequestsLink';
import { AcknowledgeBanners } from './AcknowledgeBanners';
import { NextShiftCard } from './NextShiftCard';
import { OverlapNote } from './OverlapNote';
import { OwnWeekStrip } from './OwnWeekStrip';
import { WeekSection } from './WeekSection';

/** The body of My Shifts. `teams` is a list of `{ team, publications }` with something published. */
export function PersonalSchedule({ teams }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { timeZone } = useSelectedTeam();
  const { nextShift, days, weeks } = useMemo(
    () => buildPersonalSchedule(teams, now, timeZone),
    [teams, now, timeZone],
  );
  const showsTeam = teams.length > 1;
  // Someone who joined after the last publish may be on the roster as a name-only member.
  // A manager can be missing because they hid their row.
  const isUnlisted = !teams.some(
    ({ team, publications }) =>
      team.role === 'manager' ||
      publications.some(({ snapshot }) =>
        snapshot.members.some(({ id }) => id === team.membershipId),
      ),
  );

  function handleShiftPress({ team, date }) {
    navigation.navigate('ShiftDetail', { teamId: team.id, date });
  }

  return (
    <>
      <AcknowledgeBanners teams={teams} showsTeam={showsTeam} />
      {nextShift ? (
        <>
          <NextShiftCard
            shift={nextShift}
            showsTeam={showsTeam}
            onPress={() => handleShiftPress(nextShift)}
          />
          <OwnWeekStrip days={days} onShiftPress={handleShiftPress} />
          <OverlapNote />
        </>
      ) : (
        <EmptyState
          icon="calendar-check-outline"
          title={t('myShifts.noShifts.title')}
          message={t('myShifts.noShifts.message', { context: isUnlisted ? 'unlisted' : undefined })}
        />
      )}
      <ShiftRequestsLink showsTeam={showsTeam} />
      <NotificationPermissionNote />
      {weeks.map((week) => (
        <WeekSection
          key={week.dates[0]}
          week={week}
          showsTeam={showsTeam}
          onShiftPress={handleShiftPress}
        />
      ))}
    </>
  );
}
