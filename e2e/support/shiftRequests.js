import { addCalendarDays } from '../../src/utils/time/dates';

/**
 * Creates a request as `user`. `dayIndex` and `swapDayIndex` count from the roster's start, `shift`
 * is a key of `team.shiftTypes`, and `colleague` is a first name.
 */
export function createShiftRequest(user, { team, roster }, fields) {
  const { kind, dayIndex, shift, colleague, swapDayIndex } = fields;
  return user.request('POST', `/teams/${team.id}/shift-requests`, {
    kind,
    date: addCalendarDays(roster.startDate, dayIndex),
    shiftTypeId: team.shiftTypes[shift].id,
    ...(colleague && {
      colleagueId: team.members[colleague].id,
      swapDate: addCalendarDays(roster.startDate, swapDayIndex),
    }),
  });
}

/** @param {'accept'|'approve'|'decline'|'withdraw'} action */
export function updateShiftRequest(user, { id, teamId }, action) {
  return user.request('POST', `/teams/${teamId}/shift-requests/${id}/${action}`);
}
