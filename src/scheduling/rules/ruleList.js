// Every rule that a member's row must meet. All features, Auto-fill included, read this list.
import { getTermsOnDate } from '../hours/contracts';
import {
  findEmploymentConflict,
  findExcludedShiftTypeConflict,
  findFixedDaysConflict,
  findLeaveConflict,
  findMissingSkillConflict,
  findRunsIntoLeaveConflict,
  findShiftHoursConflict,
  findUnavailabilityConflict,
  findUnavailableDateConflict,
} from './conflictRules';
import {
  checkMaxConsecutiveDays,
  checkMaxConsecutiveNights,
  checkMinConsecutiveDays,
  checkMinDaysOff,
  checkRest,
  checkRestAfterNights,
} from './streakRules';
import { listHoursLimits, listShiftLimits, listWeekendLimits } from './windowRules';

/**
 * A rule has exactly one of the three functions.
 *
 * @typedef {object} Rule
 * @property {Function} [checkShift] `(shift, schedule, context)` returns a conflict or null.
 * @property {Function} [checkStreak] `(streak, shift, rules)` returns a conflict or null.
 * @property {Function} [listWindowLimits] `(schedule)` returns `WindowLimit[]`.
 * @property {string} [setting] The key in the working rules that holds its limit.
 * @property {boolean} [isPermanent] It says what the member never works, whatever the week.
 * @property {boolean} [isReviewOnly] Every row breaks it while being built, so only Review lists it.
 */

/** @type {Rule[]} In the order in which conflicts are shown. */
export const RULES = [
  { checkShift: (shift, { leave }) => findLeaveConflict(shift, leave) },
  { checkShift: (shift, { member }) => findEmploymentConflict(shift, member) },
  {
    checkShift: (shift, { member }, { skillsById }) =>
      findMissingSkillConflict(shift, member.skillIds, skillsById),
    isPermanent: true,
  },
  {
    checkShift: (shift, { member }) => findExcludedShiftTypeConflict(shift, member.shiftLimits),
    isPermanent: true,
  },
  { checkStreak: checkRest, setting: 'minRestHours' },
  {
    checkShift: (shift, { availability }) => findUnavailabilityConflict(shift, availability),
    isPermanent: true,
  },
  {
    checkShift: (shift, schedule) => findUnavailableDateConflict(shift, schedule.dateAvailability),
  },
  { checkShift: (shift, { leave }) => findRunsIntoLeaveConflict(shift, leave) },
  {
    checkShift: (shift, { member }) =>
      findFixedDaysConflict(shift, getTermsOnDate(member, shift.date).fixedDays),
    isPermanent: true,
  },
  {
    checkShift: (shift, { rules }) => findShiftHoursConflict(shift, rules.maxShiftHours),
    setting: 'maxShiftHours',
    isPermanent: true,
  },
  { checkStreak: checkRestAfterNights, setting: 'minRestHoursAfterNights' },
  { checkStreak: checkMaxConsecutiveNights, setting: 'maxConsecutiveNights' },
  { checkStreak: checkMaxConsecutiveDays, setting: 'maxConsecutiveDays' },
  { listWindowLimits: listHoursLimits, setting: 'maxHoursInSevenDays' },
  { listWindowLimits: listWeekendLimits, setting: 'maxWeekendsInFour' },
  { listWindowLimits: listShiftLimits },
  { checkStreak: checkMinConsecutiveDays, setting: 'minConsecutiveDays', isReviewOnly: true },
  { checkStreak: checkMinDaysOff, setting: 'minConsecutiveDaysOff', isReviewOnly: true },
];
