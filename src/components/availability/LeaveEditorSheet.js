import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '../../hooks/api/useRecordForm';
import { useAffectedShifts } from '../../hooks/availability/useAffectedShifts';
import { useCreateLeave, useUpdateLeave } from '../../hooks/availability/leave';
import { useLeaveApprovalToast } from '../../hooks/availability/useLeaveApprovalToast';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { Button, ButtonRow } from '../common';
import { AffectedShiftsNote } from './AffectedShiftsNote';
import { FormSheet } from './FormSheet';
import { LeaveFields } from './LeaveFields';
import { LeaveOverlapNote } from './LeaveOverlapNote';
import { SegmentedField } from './SegmentedField';

const STATUSES = ['requested', 'approved', 'declined'];

/** The manager's form. It edits `entry`, or without one records approved leave. */
export function LeaveEditorSheet({ membershipId, entry, onDelete, onDismiss }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const { form, isSaving, saveRecord } = useRecordForm({
    record: entry,
    defaultValues: { type: 'annual', startDate: today, endDate: today, status: 'approved' },
    toValues: ({ type, startDate, endDate, status }) => ({ type, startDate, endDate, status }),
    toFields: (fields) => ({ membershipId, ...fields }),
    createMutation: useCreateLeave(),
    updateMutation: useUpdateLeave(),
  });
  const values = useWatch({ control: form.control });
  const isApproved = values.status === 'approved';
  const affected = useAffectedShifts({ membershipId, ...values });
  const showApprovalToast = useLeaveApprovalToast(membershipId);

  function handleSuccess() {
    if (isApproved) showApprovalToast(affected.shifts);
    onDismiss();
  }

  const handleSave = () => saveRecord({ errorField: 'endDate', onSuccess: handleSuccess });

  return (
    <FormSheet
      title={entry ? t('availability.leave.edit') : t('availability.leave.add')}
      hasChanges={form.formState.isDirty}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          {entry && (
            <Button destructive requiresConnection mode="outlined" onPress={onDelete}>
              {t('common.delete')}
            </Button>
          )}
          <Button
            requiresConnection
            disabled={isApproved && !affected.shifts}
            loading={isSaving}
            onPress={handleSave}
          >
            {t('common.save')}
          </Button>
        </ButtonRow>
      }
    >
      <LeaveFields form={form} />
      {!isSaving && <LeaveOverlapNote entry={{ id: entry?.id, membershipId, ...values }} />}
      {entry && (
        <SegmentedField
          control={form.control}
          name="status"
          label={t('availability.leave.status')}
          values={STATUSES}
          getLabel={(value) => t(`availability.leave.statuses.${value}`)}
        />
      )}
      {isApproved && <AffectedShiftsNote {...affected} />}
    </FormSheet>
  );
}
