// A shift type's `requiredCounts` hold the people needed on each weekday, from Sunday.
import { LIMITS } from '../../constants/limits';
import { sumBy } from '../../utils/collections';
import { getHoursFlag, getTargetMinutes, HOURS_FLAGS } from '../fairness/fairnessRules';
import { getShiftMinutes } from '../shifts/shifts';
import { clampValue } from '../../utils/numbers';

const LOW_DEMAND_SHIFTS_PER_MEMBER = 2;

/** Adds `step` to the count of each of `weekdays`, keeping every count within its limits. */
export function stepRequiredCounts(requiredCounts, weekdays, step) {
  return requiredCounts.map((count, weekday) =>
    weekdays.includes(weekday) ? clampValue(count + step, 0, LIMITS.requiredCount) : count,
  );
}

function countWeeklyShifts({ requiredCounts }) {
  return sumBy(requiredCounts, (count) => count);
}

/** Returns the `shiftCount` and the `minutes` of work that one week of full cover takes. */
export function getWeeklyDemand(shiftTypes) {
  return {
    shiftCount: sumBy(shiftTypes, countWeeklyShifts),
    minutes: sumBy(
      shiftTypes,
      (shiftType) => countWeeklyShifts(shiftType) * getShiftMinutes(shiftType),
    ),
  };
}

/** Returns the minutes a week that the active members' targets add up to. */
export function sumWeeklyTargetMinutes(members) {
  const activeMembers = members.filter((member) => member.active);
  return sumBy(activeMembers, ({ weeklyHoursTarget }) => getTargetMinutes(weeklyHoursTarget, 1));
}

/**
 * True when the weekly `demand` is below the tolerance of the targets of `members` or, where none
 * has a target, gives them too few shifts each.
 */
export function isDemandLow({ shiftCount, minutes }, members) {
  const targetMinutes = sumWeeklyTargetMinutes(members);
  if (targetMinutes === 0) return shiftCount < LOW_DEMAND_SHIFTS_PER_MEMBER * members.length;
  return getHoursFlag(minutes, targetMinutes) === HOURS_FLAGS.under;
}
