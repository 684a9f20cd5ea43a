import { minutesInHour } from 'date-fns/constants';

import { sumBy } from '../../utils/collections';
import { getTermsOnDate } from '../hours/contracts';
import { listAssignedShifts } from '../roster/rosterContext';
import { findLeaveOnDate } from '../rules/conflictRules';

/** True once anyone has, or has had, an hourly rate. Until then the app shows no money. */
export function hasRates(members) {
  return members.some(({ terms }) => terms.some(({ hourlyRate }) => hourlyRate !== null));
}

/**
 * Returns `{ shift, hourlyRate, cost }` for each of `shifts` that is not under approved leave. Without
 * a rate on the shift's date, both amounts are null. Each cost is rounded, so that totals add up exactly.
 *
 * @param {Pick<import('../roster/rosterContext').MemberSchedule, 'member' | 'leave'>} schedule
 */
export function listPaidShifts(schedule, shifts) {
  return shifts
    .filter(({ date }) => !findLeaveOnDate(schedule.leave, date))
    .map((shift) => {
      const { hourlyRate } = getTermsOnDate(schedule.member, shift.date);
      const cost =
        hourlyRate === null
          ? null
          : Math.round((shift.elapsedMinutes * hourlyRate) / minutesInHour);
      return { shift, hourlyRate, cost };
    });
}

/** Returns the `cost` of those `paidShifts` that have a rate, and whether any has none. */
export function sumCosts(paidShifts) {
  return {
    cost: sumBy(paidShifts, ({ cost }) => cost ?? 0),
    isRateMissing: paidShifts.some(({ cost }) => cost === null),
  };
}

/** Totals `rows`, each a result of `sumCosts` with its `member`. */
export function getTotalCost(rows) {
  return {
    cost: sumBy(rows, (row) => row.cost),
    membersWithoutRate: rows.filter((row) => row.isRateMissing).map((row) => row.member),
  };
}

/** Returns the `cost` of the shifts of a roster on `dates`, and the `membersWithoutRate` that it omits. */
export function getRosterCost(context, dates) {
  const rows = [...context.schedulesByMemberId.values()].map((schedule) => {
    const shifts = listAssignedShifts(context, schedule.member.id, dates);
    return { member: schedule.member, ...sumCosts(listPaidShifts(schedule, shifts)) };
  });
  return getTotalCost(rows);
}
