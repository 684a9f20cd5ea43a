// Every figure is a sum of whole numbers over dates, so adjoining ranges add up to their union.
import { groupBy, sumBy } from '../../utils/collections';
import { countRangeDays, listDates } from '../../utils/time/dates';
import { isDuty } from '../fairness/duties';
import { getDueHours } from '../hours/dueHours';
import { findCountedLeave, LEAVE_TYPES } from '../hours/leaveHours';
import { createShift } from '../shifts/shifts';
import { getTotalCost, hasRates, listPaidShifts, sumCosts } from './cost';

/** @typedef {ReturnType<typeof buildTimesheet>} Timesheet */
/** @typedef {ReturnType<typeof buildRow>} TimesheetRow */

const mapLeaveTypes = (getValue) =>
  Object.fromEntries(LEAVE_TYPES.map((type) => [type, getValue(type)]));

const hasHours = (row) => row.paidShifts.length > 0 || row.leaveMinutes > 0;

/**
 * @param {import('../../services/api/schema').ShiftGroup} group
 * @returns {import('../shifts/shifts').Shift}
 */
export function createGroupShift({
  date,
  timeZone,
  note,
  isPublicHoliday,
  membershipIds,
  ...shiftType
}) {
  return { ...createShift(date, shiftType, timeZone), note, isPublicHoliday };
}

/** Returns the minutes that a clock change adds to `shift`: negative when the clocks go forward. */
export function getClockChangeMinutes(shift) {
  return shift.elapsedMinutes - shift.minutes;
}

/** False while some days are not published, which would put everyone under contract. */
export function hasBalance({ unpublishedDayCount }, row) {
  return unpublishedDayCount === 0 && row.targetMinutes > 0;
}

/**
 * Returns the `dates` on which a member's target counts. Without a start date, that is from the day on
 * which they were added. Those added on the team's first day are taken to have worked there before.
 */
function listContractDates({ startDate, joinedOn }, dates, firstJoinDate) {
  return startDate || joinedOn === firstJoinDate ? dates : dates.filter((date) => date >= joinedOn);
}

function buildRow(schedule, shifts, dates, firstJoinDate) {
  const paidShifts = listPaidShifts(schedule, shifts);
  const sumMinutes = (isCounted) =>
    sumBy(paidShifts, ({ shift }) => (isCounted(shift) ? shift.elapsedMinutes : 0));
  const paidMinutes = sumMinutes(() => true);
  const countedLeave = dates.flatMap((date) => findCountedLeave(schedule, date) ?? []);
  const leaveMinutes = sumBy(countedLeave, ({ minutes }) => minutes);
  const contractDates = listContractDates(schedule.member, dates, firstJoinDate);
  const { targetMinutes } = getDueHours(schedule, contractDates);

  return {
    member: schedule.member,
    paidShifts,
    paidMinutes,
    nightMinutes: sumMinutes((shift) => isDuty(shift, 'night')),
    weekendMinutes: sumMinutes((shift) => isDuty(shift, 'weekend')),
    holidayMinutes: sumMinutes((shift) => shift.isPublicHoliday),
    clockChangeMinutes: sumBy(paidShifts, ({ shift }) => getClockChangeMinutes(shift)),
    leaveMinutes,
    leaveMinutesByType: mapLeaveTypes((type) =>
      sumBy(countedLeave, ({ entry, minutes }) => (entry.type === type ? minutes : 0)),
    ),
    targetMinutes,
    balanceMinutes: paidMinutes + leaveMinutes - targetMinutes,
    ...sumCosts(paidShifts),
  };
}

/**
 * Returns a row, in name order, for each of `members` who has a shift, leave or a target in
 * `range`. A shift counts in full on the date on which it starts.
 */
export function buildTimesheet({ range, members, leave, shiftGroups, rosterPeriods }) {
  const dates = listDates(range.startDate, countRangeDays(range));
  const leaveByMemberId = groupBy(leave, (entry) => entry.membershipId);
  const shiftsByMemberId = new Map(members.map(({ id }) => [id, []]));
  for (const group of shiftGroups) {
    const shift = createGroupShift(group);
    group.membershipIds.forEach((id) => shiftsByMemberId.get(id).push(shift));
  }

  const [firstJoinDate] = members.map(({ joinedOn }) => joinedOn).sort();
  const rows = members
    .map((member) => {
      const schedule = { member, leave: leaveByMemberId.get(member.id) ?? [] };
      return buildRow(schedule, shiftsByMemberId.get(member.id), dates, firstJoinDate);
    })
    .filter((row) => hasHours(row) || row.targetMinutes > 0)
    .sort((first, second) => first.member.displayName.localeCompare(second.member.displayName));
  const publishedPeriods = rosterPeriods.filter((period) => period.isPublished);

  return {
    range,
    rows,
    isEmpty: !rows.some(hasHours),
    paidMinutes: sumBy(rows, (row) => row.paidMinutes),
    leaveMinutesByType: mapLeaveTypes((type) => sumBy(rows, (row) => row.leaveMinutesByType[type])),
    hasBreaks: shiftGroups.some((group) => group.breakMinutes > 0),
    hasRates: hasRates(members),
    ...getTotalCost(rows),
    changedPeriods: rosterPeriods.filter((period) => period.unpublishedChangeCount > 0),
    unpublishedDayCount: dates.length - sumBy(publishedPeriods, countRangeDays),
  };
}
