import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toast';

/** Returns a function that confirms approved leave, and leads on to cover for its `shifts`. */
export function useLeaveApprovalToast() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return function showApprovalToast({ membershipId, startDate, endDate }, shifts) {
    const action = shifts.length > 0 && {
      actionLabel: t('availability.leave.findCover'),
      onAction: () => navigation.navigate('CoverLeave', { membershipId, startDate, endDate }),
    };
    const message = t('availability.leave.approved', { count: shifts.length });
    showToast({ type: 'success', message, ...action });
  };
}
