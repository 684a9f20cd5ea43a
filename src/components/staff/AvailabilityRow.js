import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUpcomingDateAvailability } from '../../hooks/availability/dateAvailability';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { formatLeaveDates, formatUnavailability } from '../../utils/format/formatAvailability';
import { ListRow } from '../common';

/** Summarises one member's `ranges`, marked dates and next approved `leave`, and opens the editor. */
export function AvailabilityRow({ membershipId, ranges, leave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useTeamToday();
  const { data: dateEntries = [] } = useUpcomingDateAvailability(membershipId);
  const nextLeave = leave.find(({ status, endDate }) => status === 'approved' && endDate >= today);
  const summary = [
    formatUnavailability(ranges.filter(({ endDate }) => !endDate || endDate >= today)),
    dateEntries.length > 0 && t('availability.dates.marked', { count: dateEntries.length }),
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
