import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAffectedShifts } from '../../hooks/availability/useAffectedShifts';
import { useCreateLeave, useUpdateLeave } from '../../hooks/availability/leave';
import { useLeaveApprovalToast } from '../../hooks/availability/useLeaveApprovalToast';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { Button, ButtonRow } from '../common';
import { AffectedShiftsNote } from './AffectedShiftsNote';
import { FormSheet } from './FormSheet';
import { LeaveFields } from './LeaveFields';
import { SegmentedField } from './SegmentedField';

const STATUSES = ['requested', 'approved', 'declined'];

/** The manager's form. It edits `entry`, or without one records approved leave. */
export function LeaveEditorSheet({ membershipId, entry, memberLeave, onDelete, onDismiss }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const { type = 'annual', startDate = today, endDate = today, status = 'approved' } = entry ?? {};
  const form = useForm({ defaultValues: { type, startDate, endDate, status } });
  const values = useWatch({ control: form.control });
  const isApproved = values.status === 'approved';
  const affected = useAffectedShifts({ membershipId, ...values });
  const showApprovalToast = useLeaveApprovalToast(membershipId);
  const createLeave = useCreateLeave();
  const updateLeave = useUpdateLeave();

  function handleSuccess() {
    if (isApproved) showApprovalToast(affected.shifts);
    onDismiss();
  }

  const handleSave = form.handleSubmit(() => {
    const options = { form, errorField: 'endDate', onSuccess: handleSuccess };
    if (entry) updateLeave.mutate({ id: entry.id, ...values }, options);
    else createLeave.mutate({ membershipId, ...values }, options);
  });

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
            loading={createLeave.isPending || updateLeave.isPending}
            onPress={handleSave}
          >
            {t('common.save')}
          </Button>
        </ButtonRow>
      }
    >
      <LeaveFields form={form} otherLeave={memberLeave.filter(({ id }) => id !== entry?.id)} />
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
