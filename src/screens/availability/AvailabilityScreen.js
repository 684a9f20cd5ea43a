import { useTranslation } from 'react-i18next';

import { AccountButton } from '../../components/account/AccountButton';
import { AvailabilityEditor } from '../../components/availability/AvailabilityEditor';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';

/** The user's own availability and leave: a tab for staff, and a stack screen for a manager. */
export function AvailabilityScreen() {
  const { t } = useTranslation();
  const { membershipId, role } = useSelectedTeam();
  const headerProps =
    role === 'manager'
      ? { title: t('availability.ownTitle') }
      : { leading: <AccountButton />, actions: <NotificationBell /> };
  return <AvailabilityEditor membershipId={membershipId} {...headerProps} />;
}
