import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useNow } from '../../hooks/time/useNow';
import { buildPersonalSchedule } from '../../scheduling/publications/personalSchedule';
import { EmptyState } from '../common';
import { NotificationPermissionNote } from '../notifications/NotificationPermissionNote';
import { ShiftRequestsLink } from '../requests/ShiftRequestsLink';
import { AcknowledgeBanners } from './AcknowledgeBanners';
import { NextShiftCard } from './NextShiftCard';
import { OverlapNote } from './OverlapNote';
import { OwnCalendar } from './OwnCalendar';
import { WeekSection } from './WeekSection';

/** In a shorter window the first upcoming shifts move above the links, to show without scrolling. */
const TALL_WINDOW_HEIGHT = 800;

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
  const leadingWeekCount = useWindowDimensions().height < TALL_WINDOW_HEIGHT ? 1 : 0;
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

  const weekSections = weeks.map((week) => (
    <WeekSection
      key={week.dates[0]}
      week={week}
      showsTeam={showsTeam}
      onShiftPress={handleShiftPress}
    />
  ));

  return (
    <>
      <AcknowledgeBanners teams={teams} showsTeam={showsTeam} />
      {nextShift ? (
        <NextShiftCard
          shift={nextShift}
          showsTeam={showsTeam}
          onPress={() => handleShiftPress(nextShift)}
        />
      ) : (
        <EmptyState
          icon="calendar-check-outline"
          title={t('myShifts.noShifts.title')}
          message={t('myShifts.noShifts.message', { context: isUnlisted ? 'unlisted' : undefined })}
        />
      )}
      {!isUnlisted && <OwnCalendar teams={teams} days={days} onShiftPress={handleShiftPress} />}
      <OverlapNote />
      {weekSections.slice(0, leadingWeekCount)}
      <ShiftRequestsLink showsTeam={showsTeam} />
      <NotificationPermissionNote compact />
      {weekSections.slice(leadingWeekCount)}
    </>
  );
}
