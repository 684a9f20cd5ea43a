import { useTranslation } from 'react-i18next';

import { Screen, Skeleton } from '../../components/common';
import { MemberEditor } from '../../components/staff/MemberEditor';
import { MissingMember } from '../../components/staff/MissingMember';
import { useAvailability } from '../../hooks/availability/availability';
import { useUpcomingLeave } from '../../hooks/availability/leave';
import { useMembers } from '../../hooks/staff/members';
import { usePatterns } from '../../hooks/setup/patterns';
import { useShiftTypes } from '../../hooks/setup/shiftTypes';
import { useSkills } from '../../hooks/setup/skills';
import { useTeam } from '../../hooks/teams/teams';

export function StaffDetailScreen({ route }) {
  const { t } = useTranslation();
  const queries = {
    members: useMembers(),
    leave: useUpcomingLeave(route.params.membershipId),
    availability: useAvailability(),
    patterns: usePatterns(),
    shiftTypes: useShiftTypes(),
    skills: useSkills(),
    // It holds the currency, without which a rate would be shown in the wrong unit.
    team: useTeam(),
  };
  const member = queries.members.data?.find(({ id }) => id === route.params.membershipId);
  const isLoaded = Object.values(queries).every(({ data }) => data);

  if (isLoaded && member) {
    return <MemberEditor key={member.id} member={member} queries={queries} />;
  }

  // The cached list lacks a member who has just joined.
  const isRefetching = Object.values(queries).some(({ isFetching }) => isFetching);
  return (
    <Screen title={member?.displayName ?? t('common.tabs.staff')} queries={Object.values(queries)}>
      {isRefetching ? <Skeleton /> : <MissingMember />}
    </Screen>
  );
}
