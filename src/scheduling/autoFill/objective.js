// What Auto-fill minimises: the sum of each term's weight × its measure. The rules are not here,
// since no weight can outbid them.
import { sumBy } from '../../utils/collections';
import { DAYS_PER_WEEK, SUNDAY } from '../../utils/time/dates';
import { DUTIES, isDuty, mapDuties } from '../fairness/duties';
import { FLAGGED_WEEKEND_COUNT } from '../fairness/freeWeekends';
import { isPreferredShift } from '../rules/conflictRules';
import { isPreferenceMet } from '../rules/preferences';
import { EDGE_STREAK } from '../rules/streaks';
import { countWeekendStart } from '../rules/windowRules';
import { listWindowTotals } from './totals';

/**
 * A term has a `weight` and one of these functions.
 *
 * @typedef {object} Term
 * @property {number} weight
 * @property {Function} [measureCover] Of a `Requirement` with its `gapCount` and `surplusCount`.
 * @property {Function} [measureCell] `({ date, shift }, profile)`, for one of a member's days.
 * @property {Function} [measureStep] `({ streak, shift, weekday, conflicts })`, for a day after a streak.
 * @property {Function} [listTotals] `(profile, context)` returns `TotalRange[]`. The measure of each
 *   is the square of its distance from the range, in units.
 */

/** Hours are measured in shifts of this length. */
export const UNIT_MINUTES = 480;

const DUTY_AMOUNT_GETTERS = mapDuties((duty) => (shift) => Number(isDuty(shift, duty)));

export const getMinutes = (shift) => shift.minutes;

function createTarget(dates, target, getAmount, unit = 1) {
  return { dates, min: target, max: target, getAmount, unit };
}

function createDutyLister(duty) {
  return ({ duties }, { dates }) =>
    duties[duty] ? [createTarget(dates, duties[duty].target, DUTY_AMOUNT_GETTERS[duty])] : [];
}

function listDutyLimits({ duties }, { dates }) {
  return DUTIES.filter((duty) => duties[duty]).map((duty) => ({
    dates,
    min: 0,
    max: duties[duty].flagLimit,
    getAmount: DUTY_AMOUNT_GETTERS[duty],
  }));
}

/** Returns the ranges that leave a member one free weekend in any `weekendCount` in a row. */
function listFreeWeekendRanges({ schedule }, context, weekendCount) {
  return listWindowTotals(context, schedule, {
    dayCount: (weekendCount - 1) * DAYS_PER_WEEK + 2,
    maxTotal: weekendCount - 1,
    getAmount: countWeekendStart,
  });
}

/** @type {Record<string, Term>} In order of importance. */
const TERMS = {
  skillGap: {
    weight: 1_200_000,
    measureCover: ({ skillId, gapCount }) => (skillId ? gapCount : 0),
  },
  emptyShift: {
    weight: 1_000_000,
    measureCover: ({ skillId, shift, gapCount, requiredCount }) =>
      !skillId && gapCount === requiredCount ? shift.minutes / UNIT_MINUTES : 0,
  },
  surplus: {
    weight: 550_000,
    measureCover: ({ skillId, surplusCount }) => (skillId ? 0 : surplusCount),
  },
  // By the hour, so that long shifts are not the ones left short. Each further gap in a shift costs more.
  gapHours: {
    weight: 80_000,
    measureCover: ({ skillId, shift, gapCount, requiredCount }) =>
      skillId
        ? 0
        : (shift.minutes / UNIT_MINUTES) * gapCount * (1 + gapCount / (2 * requiredCount)),
  },
  gap: { weight: 50, measureCover: ({ skillId, gapCount }) => (skillId ? 0 : gapCount) },
  unevenSurplus: {
    weight: 50,
    measureCover: ({ skillId, surplusCount, requiredCount }) =>
      skillId ? 0 : surplusCount ** 2 / requiredCount,
  },
  // Filled cells can leave a run too short, which added shifts can complete.
  existingConflict: { weight: 40_000, measureStep: ({ conflicts }) => conflicts.length },

  dueHours: {
    weight: 7000,
    listTotals: ({ dates, hours }) => (hours ? [{ dates, ...hours, getAmount: getMinutes }] : []),
  },
  weekHours: {
    weight: 100,
    listTotals: ({ hours, weeks }) =>
      hours
        ? weeks.map((week) => createTarget(week.dates, week.minutes, getMinutes, UNIT_MINUTES))
        : [],
  },
  casualHours: {
    weight: 400,
    measureCell: ({ shift }, { member }) =>
      shift && member.contract === 'casual' ? shift.minutes / UNIT_MINUTES : 0,
  },
  unevenCasualHours: {
    weight: 5,
    listTotals: ({ dates, hours }) =>
      hours ? [] : [createTarget(dates, 0, getMinutes, UNIT_MINUTES)],
  },

  flaggedDuty: { weight: 6000, listTotals: listDutyLimits },
  noFreeWeekend: {
    weight: 8000,
    listTotals: (profile, context) =>
      profile.duties.weekend ? listFreeWeekendRanges(profile, context, FLAGGED_WEEKEND_COUNT) : [],
  },
  // A night is usually unpopular too, and then weighs as both.
  weekendShare: { weight: 1200, listTotals: createDutyLister('weekend') },
  nightShare: { weight: 550, listTotals: createDutyLister('night') },
  unpopularShare: { weight: 450, listTotals: createDutyLister('unpopular') },
  holidayShare: {
    weight: 300,
    listTotals: ({ holidayCount }, { dates }) => [
      createTarget(dates, -holidayCount, (shift) => Number(shift.isPublicHoliday)),
    ],
  },
  unmetPreference: {
    weight: 1200,
    measureCell: ({ date, shift }, { preferencesByDate }) =>
      sumBy(preferencesByDate.get(date) ?? [], (preference) =>
        isPreferenceMet(preference, shift) ? 0 : (preference.weight ?? 1),
      ),
  },
  outsidePreferredTimes: {
    weight: 150,
    measureCell: ({ shift }, { preferredRanges }) =>
      shift !== null && preferredRanges.length > 0 && !isPreferredShift(shift, preferredRanges),
  },

  splitWeekend: {
    weight: 1300,
    measureStep: ({ streak, shift, weekday }) =>
      weekday === SUNDAY && streak !== EDGE_STREAK && (shift !== null) !== streak.workDayCount > 0,
  },
  weekendBesideLeave: {
    weight: 400,
    measureCell: ({ date, shift }, { datesBesideLeave }) =>
      shift !== null && isDuty(shift, 'weekend') && datesBesideLeave.includes(date),
  },
  singleDay: {
    weight: 500,
    measureStep: ({ streak, shift }) =>
      shift ? streak.offDayCount === 1 : streak.workDayCount === 1 && !streak.isAtEdge,
  },
  consecutiveWeekends: {
    weight: 150,
    listTotals: (profile, context) => listFreeWeekendRanges(profile, context, 2),
  },
  backwardRotation: {
    weight: 100,
    measureStep: ({ streak, shift }) =>
      shift !== null && streak.workDayCount > 0 && shift.startMinute < streak.lastShift.startMinute,
  },
  shiftTypeChange: {
    weight: 80,
    measureStep: ({ streak, shift }) =>
      shift !== null &&
      streak.workDayCount > 0 &&
      shift.shiftType.id !== streak.lastShift.shiftType.id,
  },
};

export const WEIGHTS = Object.fromEntries(
  Object.entries(TERMS).map(([name, { weight }]) => [name, weight]),
);

/** With these, a surplus costs less than leaving someone a shift short of their hours. */
export const SURPLUS_WEIGHTS = { ...WEIGHTS, surplus: 100 };

/** Returns the cost functions for `weights`, in which a missing term weighs 0. */
export function createObjective(weights) {
  const listTerms = (kind) =>
    Object.entries(TERMS)
      .filter(([name, term]) => weights[name] > 0 && term[kind])
      .map(([name, term]) => ({ weight: weights[name], measure: term[kind] }));
  const createCostFunction = (terms) => (subject, profile) =>
    Math.round(sumBy(terms, ({ weight, measure }) => weight * measure(subject, profile)));

  return {
    getCoverCost: createCostFunction(listTerms('measureCover')),
    getCellCost: createCostFunction(listTerms('measureCell')),
    getStepCost: createCostFunction(listTerms('measureStep')),
    listTotals: (profile, context) =>
      listTerms('listTotals').flatMap(({ weight, measure }) =>
        measure(profile, context).map((range) => ({ ...range, weight })),
      ),
  };
}
