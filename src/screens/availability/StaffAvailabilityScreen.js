import { useTranslation } from 'react-i18next';

import { AvailabilityEditor } from '../../components/availability/AvailabilityEditor';
import { useMembers } from '../../hooks/staff/members';

/** A manager's editor of any member's availability and leave. */
export function StaffAvailabilityScreen({ route }) {
  const { t } = useTranslation();
  const { membershipId } = route.params;
  const member = useMembers().data?.find(({ id }) => id === membershipId);
  return (
    <AvailabilityEditor
      title={member?.displayName ?? t('common.tabs.availability')}
      membershipId={membershipId}
    />
  );
}
