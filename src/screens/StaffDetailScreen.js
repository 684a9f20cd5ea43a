import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../components/common';
import { MemberEditor } from '../components/staff/MemberEditor';
import { RemovedMember } from '../components/staff/RemovedMember';
import { useAvailability } from '../hooks/useAvailability';
import { useLeave } from '../hooks/useLeave';
import { useMembers } from '../hooks/useMembers';
import { usePatterns } from '../hooks/usePatterns';
import { useShiftTypes } from '../hooks/useShiftTypes';

export function StaffDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const queries = {
    members: useMembers(),
    leave: useLeave(),
    availability: useAvailability(),
    patterns: usePatterns(),
    shiftTypes: useShiftTypes(),
  };
  const member = queries.members.data?.find(({ id }) => id === route.params.membershipId);
  const isLoaded = Object.values(queries).every(({ data }) => data);

  if (isLoaded && member?.active) {
    return <MemberEditor key={member.id} member={member} queries={queries} />;
  }

  return (
    <Screen title={member?.displayName ?? t('common.tabs.staff')} queries={Object.values(queries)}>
      {member ? (
        <RemovedMember member={member} />
      ) : (
        <EmptyState
          icon="account-question-outline"
          tone="muted"
          title={t('staff.detail.missingTitle')}
          message={t('staff.detail.missingMessage')}
        >
          <Button onPress={() => navigation.popTo('Main', { screen: 'StaffTab' })}>
            {t('staff.detail.openStaff')}
          </Button>
        </EmptyState>
      )}
    </Screen>
  );
}
