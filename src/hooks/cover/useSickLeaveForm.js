import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  canRecordSickLeave,
  findOverlappingSickLeave,
  getMissedHours,
  getUnrosteredHours,
} from '../../scheduling/cover/sickLeave';
import { addCalendarDays } from '../../utils/time/dates';
import { useMemberAssignments } from '../staff/members';

/**
 * The sick leave that Find cover records with a shift's new holder. `missedShifts` runs across rosters
 * up to `endDate`, and is undefined while `laterShiftsQuery` loads. `fields` is null until it can be saved.
 */
export function useSickLeaveForm({ context, slot, shift }) {
  const { membershipId, date } = slot;
  const [isTicked, setIsTicked] = useState(Boolean(slot.isSick));
  const { control } = useForm({ defaultValues: { endDate: date } });
  const endDate = useWatch({ control, name: 'endDate' });
  const isOffered = canRecordSickLeave(context, slot);
  const laterPeriod =
    endDate > date ? { membershipId, startDate: addCalendarDays(date, 1), endDate } : null;
  const laterShiftsQuery = useMemberAssignments(laterPeriod ?? {});
  const laterAssignments = laterPeriod ? laterShiftsQuery.data : [];
  const missedShifts = laterAssignments && [
    shift,
    ...laterAssignments.map((cell) => context.getShift(cell.date, cell.shiftTypeId, cell.details)),
  ];
  const period = { membershipId, startDate: date, endDate };
  const overlappingEntry = findOverlappingSickLeave(context.leave, period);
  const unrosteredHours =
    laterPeriod && missedShifts
      ? getUnrosteredHours(context, { ...period, startDate: missedShifts.at(-1).date })
      : 0;

  return {
    control,
    startDate: date,
    isOffered,
    isRecorded: isOffered && isTicked,
    setIsTicked,
    laterPeriod,
    laterShiftsQuery,
    missedShifts,
    unrosteredHours,
    overlappingEntry,
    fields:
      missedShifts && !overlappingEntry
        ? { ...period, hours: getMissedHours(missedShifts, unrosteredHours) }
        : null,
  };
}
