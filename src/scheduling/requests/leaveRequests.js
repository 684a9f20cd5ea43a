import { groupBy } from '../../utils/collections';
import { isDateInRange } from '../../utils/time/dates';

/**
 * Returns the undecided leave entries that cover any of `assignments`, earliest first. `shiftCount`
 * is the number of blocking conflicts that approving the entry would cause.
 */
export function listOverlappingLeaveRequests(context, assignments) {
  const assignmentsByMember = groupBy(assignments, ({ membershipId }) => membershipId);
  const countShifts = (entry) =>
    (assignmentsByMember.get(entry.membershipId) ?? []).filter(({ date }) =>
      isDateInRange(date, entry),
    ).length;

  return context.leave
    .filter(({ status }) => status === 'requested')
    .filter(({ membershipId }) => context.membersById.get(membershipId)?.active)
    .map((entry) => ({ ...entry, shiftCount: countShifts(entry) }))
    .filter(({ shiftCount }) => shiftCount > 0)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}
