import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryRefreshControl, Screen } from '../../components/common';
import { RequestsButton } from '../../components/inbox/RequestsButton';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { StaffList } from '../../components/staff/StaffList';
import { useCurrentLeave } from '../../hooks/availability/leave';
import { usePatterns } from '../../hooks/setup/patterns';
import { useShiftTypes } from '../../hooks/setup/shiftTypes';
import { useSkills } from '../../hooks/setup/skills';
import { useMembers } from '../../hooks/staff/members';
import { useTeam } from '../../hooks/teams/teams';

export function StaffScreen({ navigation }) {
  const { t } = useTranslation();
  const teamQuery = useTeam();
  const membersQuery = useMembers();
  const leaveQuery = useCurrentLeave();
  const skillsQuery = useSkills();
  const patternsQuery = usePatterns();
  const shiftTypesQuery = useShiftTypes();
  const queries = [
    teamQuery,
    membersQuery,
    skillsQuery,
    patternsQuery,
    shiftTypesQuery,
    leaveQuery,
  ];

  const handleAddPress = () => navigation.navigate('AddStaff');
  const handleMemberPress = useCallback(
    (member) => navigation.navigate('StaffDetail', { membershipId: member.id }),
    [navigation],
  );

  return (
    <Screen
      scrollable={false}
      queries={queries}
      leading={<RequestsButton />}
      actions={
        <>
          <IconButton
            requiresConnection
            icon="account-plus-outline"
            label={t('addStaff.title')}
            onPress={handleAddPress}
          />
          <NotificationBell />
        </>
      }
    >
      {() => (
        <StaffList
          team={teamQuery.data}
          members={membersQuery.data}
          skills={skillsQuery.data}
          patterns={patternsQuery.data}
          shiftTypes={shiftTypesQuery.data}
          leave={leaveQuery.data}
          refreshControl={<QueryRefreshControl queries={queries} />}
          onMemberPress={handleMemberPress}
          onAddPress={handleAddPress}
        />
      )}
    </Screen>
  );
}
