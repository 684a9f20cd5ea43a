import { useTranslation } from 'react-i18next';

import { useUpdateLeave } from '../../hooks/availability/leave';
import { showToast } from '../../services/toast';
import { pickFields } from '../../utils/recordChanges';
import { Button, ButtonRow } from '../common';

/** A decision applies only to the request as its card shows it. */
const DISPLAYED_FIELDS = ['status', 'type', 'startDate', 'endDate'];

export function LeaveDecisionButtons({ entry, canApprove }) {
  const { t } = useTranslation();
  const updateLeave = useUpdateLeave();
  const pendingStatus = updateLeave.isPending && updateLeave.variables.status;

  function handleStaleRecord({ current }) {
    const message =
      current.status === 'requested'
        ? t('availability.leave.changedFirst')
        : t('availability.leave.answeredFirst');
    showToast({ type: 'info', message });
  }

  function sendDecision(status) {
    updateLeave.mutate(
      { id: entry.id, status, expected: pickFields(entry, DISPLAYED_FIELDS) },
      { errorHandlers: { stale_record: handleStaleRecord } },
    );
  }

  return (
    <ButtonRow>
      <Button
        compact
        requiresConnection
        mode="outlined"
        disabled={pendingStatus === 'approved'}
        loading={pendingStatus === 'declined'}
        onPress={() => sendDecision('declined')}
      >
        {t('availability.leave.decline')}
      </Button>
      <Button
        compact
        requiresConnection
        disabled={!canApprove || pendingStatus === 'declined'}
        loading={pendingStatus === 'approved'}
        onPress={() => sendDecision('approved')}
      >
        {t('availability.leave.approve')}
      </Button>
    </ButtonRow>
  );
}
