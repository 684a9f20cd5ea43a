// The user's own month, whose earlier days can lie in rosters that have ended.
import { addCalendarDays } from '../../utils/time/dates';
import { findLeaveOnDate } from '../rules/conflictRules';
import { createGroupShift } from '../timesheet/timesheet';
import { listOwnShifts, sumWork } from './personalSchedule';

/** Returns the part of `dates` before the first of a team's latest `publications`, or null. */
export function findEarlierRange(publications, dates) {
  const firstDate = publications[0]?.snapshot.startDate;
  if (!firstDate || firstDate <= dates[0]) return null;
  const endDate = firstDate > dates.at(-1) ? dates.at(-1) : addCalendarDays(firstDate, -1);
  return { startDate: dates[0], endDate };
}

/**
 * Returns the `cells` of a `ShiftCalendar` for `dates`, with their `shiftCount` and `minutes`.
 *
 * @param {import('./personalSchedule').TeamPublications[]} teams
 * @param {{ shiftGroups: object[], leave: object[] }[]} earlierRecords The user's, for each `findEarlierRange`.
 */
export function buildOwnCalendar(teams, earlierRecords, dates) {
  const earlierShifts = earlierRecords.flatMap(({ shiftGroups, leave }) =>
    shiftGroups.map((group) => ({
      ...createGroupShift(group),
      isOnLeave: findLeaveOnDate(leave, group.date) !== null,
    })),
  );
  const shifts = [...earlierShifts, ...listOwnShifts(teams)].filter(
    ({ date, isOnLeave }) => !isOnLeave && dates.includes(date),
  );
  const leave = [
    ...earlierRecords.flatMap((records) => records.leave),
    ...teams.flatMap(({ publications }) => publications.flatMap(({ ownLeave }) => ownLeave)),
  ];

  function listCells(date) {
    const leaveType = findLeaveOnDate(leave, date)?.type ?? null;
    const cell = { date, shift: null, leaveType, dateEntry: null, conflicts: [], isEmployed: true };
    const dateShifts = shifts.filter((shift) => shift.date === date);
    return dateShifts.length > 0
      ? dateShifts.map((shift) => ({ ...cell, leaveType: null, shift }))
      : [cell];
  }

  return { cells: dates.flatMap(listCells), ...sumWork(shifts) };
}
