import { buildTimesheet } from '../../src/scheduling/timesheet/timesheet';
import { isDateInRange } from '../../src/utils/time/dates';
import { buildContext } from './schedulingBuilders';

/** Returns the shifts of a roster context in `range` as the API lists them, one member a group. */
export function listShiftGroups(context, range) {
  return context.assignments
    .filter(({ date }) => isDateInRange(date, range))
    .map(({ membershipId, date, shiftTypeId, details }) => {
      const shift = context.getShift(date, shiftTypeId, details);
      const { timeZone, start, end, breakMinutes, breakStart, note, isPublicHoliday } = shift;
      const { name, label, colour, category } = shift.shiftType;
      const times = { date, timeZone, start, end, breakMinutes, breakStart };
      return {
        ...times,
        name,
        label,
        colour,
        category,
        note,
        isPublicHoliday,
        membershipIds: [membershipId],
      };
    });
}

/** Takes the options of `buildContext`. `range` defaults to the roster's dates. */
export function buildTestTimesheet({ range, ...options }) {
  const context = buildContext(options);
  const { members, leave, dates } = context;
  range ??= { startDate: dates[0], endDate: dates.at(-1) };
  const shiftGroups = listShiftGroups(context, range);
  return buildTimesheet({ range, members, leave, shiftGroups, rosterPeriods: [] });
}
