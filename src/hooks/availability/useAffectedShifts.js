import { indexById } from '../../utils/collections';
import { useMemberAssignments } from '../staff/members';
import { useShiftTypes } from '../setup/shiftTypes';

/**
 * The shifts, as `{ date, shiftType }`, that leave on these dates would conflict with. `shifts` is
 * undefined until they have loaded. For managers.
 */
export function useAffectedShifts({ membershipId, startDate, endDate }) {
  const assignmentsQuery = useMemberAssignments({ membershipId, startDate, endDate });
  const shiftTypesQuery = useShiftTypes();
  const queries = [assignmentsQuery, shiftTypesQuery];
  const shiftTypesById = shiftTypesQuery.data && indexById(shiftTypesQuery.data);

  return {
    shifts:
      shiftTypesById &&
      assignmentsQuery.data?.map(({ date, shiftTypeId }) => ({
        date,
        shiftType: shiftTypesById.get(shiftTypeId),
      })),
    hasFailed: queries.some(({ data, error }) => error && !data),
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
