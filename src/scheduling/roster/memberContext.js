/**
 * Returns a context in which only the row of `membershipId` can be read, with `addedShifts` in place of
 * its shifts on `dates`. Its cost does not depend on the size of the team.
 */
export function createMemberContext(context, membershipId, dates, addedShifts = []) {
  const schedule = context.schedulesByMemberId.get(membershipId);
  const shifts = schedule.shifts
    .filter(({ date }) => !dates.includes(date))
    .concat(addedShifts)
    .sort((first, second) => first.dayNumber - second.dayNumber);
  return { ...context, schedulesByMemberId: new Map([[membershipId, { ...schedule, shifts }]]) };
}
