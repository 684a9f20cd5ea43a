import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTeamToday } from '../../hooks/time/useTeamToday';
import { formatLeaveDates, formatUnavailability } from '../../utils/format/formatAvailability';
import { ListRow } from '../common';

/** Summarises one member's `ranges` and their next approved `leave`, and opens the editor. */
export function AvailabilityRow({ membershipId, ranges, leave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useTeamToday();
  const nextLeave = leave.find(({ status, endDate }) => status === 'approved' && endDate >= today);
  const summary = [
    formatUnavailability(ranges),
    nextLeave && t('staff.detail.nextLeave', { dates: formatLeaveDates(nextLeave, today) }),
  ];

  return (
    <ListRow
      icon="calendar-check-outline"
      title={t('staff.detail.availability')}
      subtitle={summary.filter(Boolean).join('\n') || t('staff.detail.alwaysAvailable')}
      onPress={() => navigation.navigate('StaffAvailability', { membershipId })}
    />
  );
}
