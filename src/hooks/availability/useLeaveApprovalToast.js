import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toast';

/** Returns a function that confirms approved leave, and leads to the first of its `shifts`. */
export function useLeaveApprovalToast(membershipId) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return function showApprovalToast(shifts) {
    const action = shifts.length > 0 && {
      actionLabel: t('availability.leave.openRoster'),
      onAction: () =>
        navigation.popTo('Main', {
          screen: 'RosterTab',
          params: { membershipId, date: shifts[0].date },
        }),
    };
    const message = t('availability.leave.approved', { count: shifts.length });
    showToast({ type: 'success', message, ...action });
  };
}
