import { useTranslation } from 'react-i18next';

import { useDeleteLeave } from '../../hooks/availability/leave';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { showToast } from '../../services/toast';
import { formatLeaveDates } from '../../utils/format/formatAvailability';
import { ConfirmDialog } from '../common';

/** A manager deletes any `entry`; staff withdraw their own request. */
export function DeleteLeaveDialog({ entry, isManager, onDismiss }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const deleteLeave = useDeleteLeave();
  const action = isManager ? 'delete' : 'withdraw';

  // Staff are refused when the request was decided after their list was loaded.
  function handleForbidden() {
    showToast({ type: 'info', message: t('availability.leave.alreadyDecided') });
    onDismiss();
  }

  function handleConfirm() {
    const errorHandlers = isManager ? {} : { forbidden: handleForbidden };
    deleteLeave.mutate(entry.id, { onSuccess: onDismiss, errorHandlers });
  }

  return (
    <ConfirmDialog
      destructive
      requiresConnection
      title={t(`availability.leave.${action}.title`)}
      message={t(`availability.leave.${action}.message`, { dates: formatLeaveDates(entry, today) })}
      confirmLabel={t(`availability.leave.${action}.confirm`)}
      cancelLabel={t('availability.leave.keep')}
      loading={deleteLeave.isPending}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
