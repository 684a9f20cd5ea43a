import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createChange } from '../../scheduling/edits/assignmentChanges';
import { buildDetails, toTimeValues } from '../../scheduling/shifts/shiftForm';
import { isEqual, mergeChanges } from '../../utils/recordChanges';
import { useUnsavedChangesGuard } from '../ui/useUnsavedChangesGuard';
import { useRosterEditor } from './useRosterEditor';

/** The refetch that follows one of these errors gives the form what it needs to explain it. */
const CODES_EXPLAINED_IN_FORM = ['stale_assignment', 'leave_conflict'];

/**
 * The form of one assignment's details, which saves as an ordinary edit. `shift` is what the input
 * resolves to, and `isStale` is true if another manager has changed `storedShift` since the form opened.
 */
export function useShiftForm(context, { membershipId, date, shiftTypeId, details = null }) {
  const navigation = useNavigation();
  const { submitEdit } = useRosterEditor(context.roster.id);
  const storedAssignment = { membershipId, date, shiftTypeId, details };
  const storedShift = context.getShift(date, shiftTypeId, details);
  const usualShift = context.getShift(date, shiftTypeId);
  const [openedAssignment] = useState(storedAssignment);
  const [isSaving, setIsSaving] = useState(false);
  const storedValues = { ...toTimeValues(storedShift), note: storedShift.note };
  const form = useForm({ mode: 'onChange', defaultValues: storedValues });
  const values = useWatch({ control: form.control });
  const assignment = { ...storedAssignment, details: buildDetails(usualShift, values) };
  const isChanged = !isEqual(assignment, storedAssignment);
  const guard = useUnsavedChangesGuard(form.formState.isDirty && isChanged && !isSaving);

  // A field that this manager has not changed follows another's edit. During a save, `storedValues`
  // are this form's own.
  useEffect(() => {
    const base = form.formState.defaultValues;
    if (isSaving || isEqual(base, storedValues)) return;
    const { merged } = mergeChanges({ base, local: form.getValues(), remote: storedValues });
    form.reset(storedValues);
    form.reset(merged, { keepDefaultValues: true });
  });

  function setValues(changedValues) {
    for (const [name, value] of Object.entries(changedValues)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.trigger();
  }

  async function saveDetails() {
    let keepsForm = false;
    function handleError({ code }) {
      keepsForm = CODES_EXPLAINED_IN_FORM.includes(code) && navigation.isFocused();
      return keepsForm;
    }

    setIsSaving(true);
    await submitEdit(isChanged ? [createChange(storedAssignment, assignment)] : [], {
      onError: handleError,
    });
    if (keepsForm) setIsSaving(false);
    else if (navigation.isFocused()) guard.leaveScreen();
  }

  return {
    form,
    values,
    guard,
    assignment,
    shift: context.getShift(date, shiftTypeId, assignment.details),
    storedShift,
    usualShift,
    isSaving,
    isStale: !isSaving && isChanged && !isEqual(storedAssignment, openedAssignment),
    setValues,
    saveShift: form.handleSubmit(saveDetails),
  };
}
