import { useState } from 'react';

import {
  EMPTY_SELECTION,
  listDateChanges,
  toggleSelectedDate,
} from '../../scheduling/availability/dateEntries';
import { useTeamToday } from '../time/useTeamToday';
import { useUpdateDateAvailability } from './dateAvailability';

/** The dates selected on a member's calendar, and the `value` that `saveDates` gives them. */
export function useDateSelection(membershipId, entries = []) {
  const today = useTeamToday();
  const updateDates = useUpdateDateAvailability();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  // A selected date can become a past one at midnight.
  const dates = selection.dates.filter((date) => date >= today);
  const changes = listDateChanges(entries, dates);
  const isSaving = updateDates.isPending && Boolean(updateDates.variables.value);

  function toggleDate(date) {
    if (!updateDates.isPending) setSelection(toggleSelectedDate(selection, date, entries));
  }

  function sendValue(value) {
    updateDates.mutate(
      { membershipId, value, dates: changes },
      { onSuccess: () => setSelection(EMPTY_SELECTION) },
    );
  }

  return {
    dates,
    value: selection.value,
    hasEntries: changes.some(({ expectedValue }) => expectedValue),
    isSaving,
    isClearing: updateDates.isPending && !isSaving,
    toggleDate,
    setValue: (value) => setSelection({ dates, value }),
    saveDates: () => sendValue(selection.value),
    clearDates: () => sendValue(undefined),
  };
}
