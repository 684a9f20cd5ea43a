import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAffectedShifts } from '../../hooks/availability/useAffectedShifts';
import { useUpdateLeave } from '../../hooks/availability/leave';
import { useLeaveApprovalToast } from '../../hooks/availability/useLeaveApprovalToast';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { showToast } from '../../services/toast';
import { formatLeaveDates, formatLeaveLength } from '../../utils/format/formatAvailability';
import { AffectedShiftsNote } from '../availability/AffectedShiftsNote';
import { Button, ButtonRow, Card, ListRow } from '../common';
import { ICONS_BY_LEAVE_TYPE } from '../roster/LeaveTile';

/** Approve is enabled only once the card can name the shifts that the leave affects. */
export function LeaveRequestCard({ entry }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const affected = useAffectedShifts(entry);
  const showApprovalToast = useLeaveApprovalToast(entry.membershipId);
  const updateLeave = useUpdateLeave();
  const pendingStatus = updateLeave.isPending && updateLeave.variables.status;
  const details = [
    t(`availability.leave.typeNames.${entry.type}`),
    formatLeaveLength(entry),
    affected.shifts?.length === 0 && t('availability.leave.noShiftsAffected'),
  ];

  function handleApprove() {
    updateLeave.mutate(
      { id: entry.id, status: 'approved' },
      { onSuccess: () => showApprovalToast(affected.shifts) },
    );
  }

  function handleDecline() {
    updateLeave.mutate(
      { id: entry.id, status: 'declined' },
      { onSuccess: () => showToast({ type: 'info', message: t('availability.leave.declined') }) },
    );
  }

  return (
    <Card>
      <ListRow
        icon={ICONS_BY_LEAVE_TYPE[entry.type]}
        iconTone="warning"
        title={formatLeaveDates(entry, today)}
        subtitle={details.filter(Boolean).join(' · ')}
        style={styles.summary}
      />
      <AffectedShiftsNote {...affected} />
      <ButtonRow>
        <Button
          compact
          requiresConnection
          mode="outlined"
          disabled={pendingStatus === 'approved'}
          loading={pendingStatus === 'declined'}
          onPress={handleDecline}
        >
          {t('availability.leave.decline')}
        </Button>
        <Button
          compact
          requiresConnection
          disabled={!affected.shifts || pendingStatus === 'declined'}
          loading={pendingStatus === 'approved'}
          onPress={handleApprove}
        >
          {t('availability.leave.approve')}
        </Button>
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
