import { buildTimesheet } from '../../scheduling/timesheet/timesheet';

/** Returns the timesheet of `range`, with the `currency` of its amounts if the team has one. */
export async function loadTimesheet(api, teamId, range) {
  const publishedShifts = await api.listPublishedShifts(teamId, range);
  // Read after the shifts, so that `members` includes everyone who has one.
  const [members, leave, { currency }] = await Promise.all([
    api.listMembers(teamId),
    api.listLeave(teamId, range),
    api.getTeam(teamId),
  ]);
  return { ...buildTimesheet({ range, members, leave, ...publishedShifts }), currency };
}
