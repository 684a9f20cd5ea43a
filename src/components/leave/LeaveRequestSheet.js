import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateLeave } from '../../hooks/availability/leave';
import { useOwnShifts } from '../../hooks/myShifts/ownShifts';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { isDateInRange } from '../../utils/time/dates';
import { showToast } from '../../services/toast';
import { Button, FormSheet } from '../common';
import { AffectedShiftsNote } from './AffectedShiftsNote';
import { LeaveFields } from './LeaveFields';
import { LeaveOverlapNote } from './LeaveOverlapNote';

/** The form in which staff ask for leave. */
export function LeaveRequestSheet({ membershipId, onDismiss }) {
  const { t } = useTranslation();
  const today = useTeamToday();
  const form = useForm({ defaultValues: { type: 'annual', startDate: today, endDate: today } });
  const dateRange = useWatch({ control: form.control });
  const affectedShifts = useOwnShifts().filter(
    ({ team, date }) => team.membershipId === membershipId && isDateInRange(date, dateRange),
  );
  const createLeave = useCreateLeave();

  function handleSuccess() {
    showToast({ type: 'success', message: t('availability.leave.sent') });
    onDismiss();
  }

  const handleSend = form.handleSubmit((values) => {
    createLeave.mutate(
      { membershipId, ...values },
      { form, errorField: 'endDate', onSuccess: handleSuccess },
    );
  });

  return (
    <FormSheet
      title={t('availability.leave.request')}
      subtitle={t('availability.leave.requestHint')}
      hasChanges={form.formState.isDirty}
      onDismiss={onDismiss}
      footer={
        <Button requiresConnection loading={createLeave.isPending} onPress={handleSend}>
          {t('availability.leave.send')}
        </Button>
      }
    >
      <LeaveFields form={form} />
      {!createLeave.isPending && !form.formState.errors.endDate && (
        <LeaveOverlapNote entry={{ membershipId, ...dateRange }} />
      )}
      <AffectedShiftsNote shifts={affectedShifts} />
    </FormSheet>
  );
}
