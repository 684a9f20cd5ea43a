import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAffectedShifts } from '../../hooks/availability/useAffectedShifts';
import { useUpdateLeave } from '../../hooks/availability/leave';
import { useLeaveApprovalToast } from '../../hooks/availability/useLeaveApprovalToast';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { showToast } from '../../services/toast';
import { formatLeaveDates, formatLeaveLength } from '../../utils/format/formatAvailability';
import { pickFields } from '../../utils/recordChanges';
import { AffectedShiftsNote } from '../availability/AffectedShiftsNote';
import { AnswerableCard, Button, ButtonRow, ListRow } from '../common';
import { ICONS_BY_LEAVE_TYPE } from '../roster/LeaveTile';

/** A decision applies only to the request as its card shows it. */
const DISPLAYED_FIELDS = ['status', 'type', 'startDate', 'endDate'];

const ANSWERS_BY_STATUS = {
  approved: { tone: 'success', icon: 'check-circle' },
  declined: { tone: 'error', icon: 'close-circle' },
  closed: { tone: 'muted', icon: 'minus-circle' },
};

function DecisionButtons({ entry, canApprove, onDecided }) {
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
      { onSuccess: onDecided, errorHandlers: { stale_record: handleStaleRecord } },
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

/** Approve is enabled only once the card can name the shifts that the leave affects. */
export function LeaveRequestCard({ entry }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const affected = useAffectedShifts(entry);
  const showApprovalToast = useLeaveApprovalToast(entry.membershipId);
  // A list of upcoming leave drops a past request once it is decided.
  const [unlistedStatus, setUnlistedStatus] = useState('closed');
  const status = entry.isDeleted ? unlistedStatus : entry.status;
  const answer = ANSWERS_BY_STATUS[status] && {
    ...ANSWERS_BY_STATUS[status],
    label: t(`availability.leave.statuses.${status}`),
  };
  const details = [
    t(`availability.leave.typeNames.${entry.type}`),
    formatLeaveLength(entry),
    affected.shifts?.length === 0 && t('availability.leave.noShiftsAffected'),
  ];

  function handleDecided(decidedEntry) {
    if (decidedEntry.endDate < today) setUnlistedStatus(decidedEntry.status);
    if (decidedEntry.status === 'approved') showApprovalToast(affected.shifts);
    else showToast({ type: 'info', message: t('availability.leave.declined') });
  }

  return (
    <AnswerableCard
      answer={answer}
      actions={
        <DecisionButtons
          entry={entry}
          canApprove={Boolean(affected.shifts)}
          onDecided={handleDecided}
        />
      }
    >
      <ListRow
        icon={ICONS_BY_LEAVE_TYPE[entry.type]}
        iconTone={answer ? 'muted' : 'warning'}
        title={formatLeaveDates(entry, today)}
        subtitle={details.filter(Boolean).join(' · ')}
        style={styles.summary}
      />
      {['requested', 'approved'].includes(status) && <AffectedShiftsNote {...affected} />}
    </AnswerableCard>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
