// Auto-fill's own rules for hours: targets reduced for leave and past days, and the overtime cap.
import { minutesInHour, minutesInDay } from 'date-fns/constants';

import { sumBy } from '../../utils/collections';
import { findFixedDaysConflict, findLeaveOnDate } from '../rules/conflictRules';
import { DAYS_PER_WEEK, getWeekday } from '../../utils/time/dates';
import { getTargetMinutes, HOURS_TOLERANCE_PERCENT } from '../fairness/fairnessRules';
import { sumAssignedMinutes } from '../roster/rosterContext';
import { listWeekDates } from '../roster/rosterPeriods';
import { getShiftMinutes } from '../shifts/shifts';

/**
 * @typedef {{ min: number, max: number }} Band Minutes, with both ends inside.
 *
 * @typedef {object} HoursLimits
 * @property {Band[]} weekBands The tolerance around each week's target.
 * @property {Band} periodBand The tolerance around the roster's target.
 * @property {Band} widePeriodBand Minutes outside this band count twice.
 * @property {number} maxMinutes The overtime cap, or the minutes already assigned if they are more.
 */

export const MAX_WEEKLY_HOURS_WITHOUT_TARGET = 40;

const MAX_OVERTIME_PERCENT = 25;

export function hasHoursTarget(member) {
  return member.weeklyHoursTarget > 0;
}

/** A casual member is used last. Anyone else without a target takes an even share of the work. */
export function takesEvenShare(member) {
  return !hasHoursTarget(member) && member.contract !== 'casual';
}

/** Divides the weekly minutes of cover that targets leave over among those who take an even share. */
export function getEvenShareMinutes(shiftTypes, members) {
  const requiredMinutes = sumBy(shiftTypes, (shiftType) => {
    const weekdays = [...shiftType.requiredCounts.keys()];
    return (
      getShiftMinutes(shiftType) *
      sumBy(weekdays, (weekday) => (shiftType.archived ? 0 : shiftType.requiredCounts[weekday]))
    );
  });
  const targetMinutes = sumBy(members, (member) => getTargetMinutes(member.weeklyHoursTarget, 1));
  const shareCount = members.filter(takesEvenShare).length;
  return shareCount === 0 ? 0 : Math.max(0, requiredMinutes - targetMinutes) / shareCount;
}

function createBand(targetMinutes, tolerancePercent) {
  const toleranceMinutes = Math.floor((targetMinutes * tolerancePercent) / 100);
  return { min: targetMinutes - toleranceMinutes, max: targetMinutes + toleranceMinutes };
}

/** @returns {Band} The band of two members' minutes together. */
export function addBands(first, second) {
  return { min: first.min + second.min, max: first.max + second.max };
}

/** Reduces `weeklyMinutes` for each week by the share of the member's working days spent on leave. */
function listWeekTargets(context, member, weeklyMinutes) {
  const { leave } = context.schedulesByMemberId.get(member.id);
  const startWeekday = getWeekday(context.roster.startDate);
  const isWorkingDay = (_, dayIndex) =>
    !findFixedDaysConflict(
      { weekday: (startWeekday + dayIndex) % DAYS_PER_WEEK },
      member.fixedDays,
    );

  return Array.from({ length: context.roster.weeks }, (_, weekIndex) => {
    const workingDates = context.dates
      .slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK)
      .filter(isWorkingDay);
    const presentDates = workingDates.filter((date) => !findLeaveOnDate(leave, date));
    return Math.floor((weeklyMinutes * presentDates.length) / workingDates.length);
  });
}

/**
 * Limits each week that began before `today` to the minutes that it can still reach. Otherwise the
 * hours of empty past days would be added to the remaining days as overtime.
 */
function limitStartedWeeks(context, member, minutesByWeek, today) {
  const longestShiftMinutes = Math.max(0, ...context.shiftTypes.map(getShiftMinutes));

  return minutesByWeek.map((minutes, weekIndex) => {
    if (context.dates[weekIndex * DAYS_PER_WEEK] >= today) return minutes;
    const pastDates = listWeekDates(context.roster, weekIndex).filter((date) => date < today);
    const remainingMinutes = (DAYS_PER_WEEK - pastDates.length) * longestShiftMinutes;
    return Math.min(minutes, sumAssignedMinutes(context, member.id, pastDates) + remainingMinutes);
  });
}

function getPeriodLimits(context, member, { targetMinutes, today }) {
  if (hasHoursTarget(member)) {
    const periodBand = createBand(targetMinutes, HOURS_TOLERANCE_PERCENT);
    const widePeriodBand = createBand(targetMinutes, MAX_OVERTIME_PERCENT);
    return { periodBand, widePeriodBand, capMinutes: widePeriodBand.max };
  }
  const weekCaps = Array(context.roster.weeks).fill(
    MAX_WEEKLY_HOURS_WITHOUT_TARGET * minutesInHour,
  );
  const capMinutes = sumBy(
    limitStartedWeeks(context, member, weekCaps, today),
    (minutes) => minutes,
  );
  return {
    periodBand: { min: 0, max: capMinutes },
    widePeriodBand: { min: 0, max: context.dates.length * minutesInDay },
    capMinutes,
  };
}

/**
 * Every shift lasts a multiple of `minutesDivisor`, so rounding the cap down to one excludes no row.
 * The minutes above the cap are then the minutes that the search has to remove.
 *
 * @returns {HoursLimits}
 */
export function createHoursLimits(context, member, { evenShareMinutes, minutesDivisor, today }) {
  const wholeWeekTargets = listWeekTargets(
    context,
    member,
    takesEvenShare(member) ? evenShareMinutes : getTargetMinutes(member.weeklyHoursTarget, 1),
  );
  const weekTargets = limitStartedWeeks(context, member, wholeWeekTargets, today);
  const targetMinutes = sumBy(weekTargets, (minutes) => minutes);
  const { periodBand, widePeriodBand, capMinutes } = getPeriodLimits(context, member, {
    targetMinutes,
    today,
  });
  const roundedCapMinutes = capMinutes - (capMinutes % minutesDivisor);
  return {
    weekBands: weekTargets.map((minutes) => createBand(minutes, HOURS_TOLERANCE_PERCENT)),
    periodBand,
    widePeriodBand,
    maxMinutes: Math.max(roundedCapMinutes, sumAssignedMinutes(context, member.id)),
  };
}
