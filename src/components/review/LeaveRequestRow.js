import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../utils/format/formatDates';
import { ListRow } from '../common';

/** `request` is an entry of `listOverlappingLeaveRequests`. */
export function LeaveRequestRow({ request, memberName, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="timer-sand"
      iconTone="primary"
      title={t('review.issues.leaveRequest', { name: memberName })}
      subtitle={t('review.issues.leaveRequestDetail', {
        dates: formatDateRange(request.startDate, request.endDate),
        count: request.shiftCount,
      })}
      onPress={onPress}
    />
  );
}
