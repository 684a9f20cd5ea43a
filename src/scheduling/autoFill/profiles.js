// What Auto-fill aims at for each member: their hours, their share of the duties and their preferences.
import { minutesInHour } from 'date-fns/constants';

import { groupBy, sumBy } from '../../utils/collections';
import { clampValue } from '../../utils/numbers';
import { addCalendarDays, countDaysBetween } from '../../utils/time/dates';
import { getToday } from '../../utils/time/timeZones';
import { listCover } from '../cover/cover';
import { isDuty, mapDuties } from '../fairness/duties';
import { countAvailableDays, createShareRecordLookup, divideDuty } from '../fairness/fairShares';
import { getShareFlagLimit } from '../fairness/flags';
import { getDueHours } from '../hours/dueHours';
import { splitIntoWeeks } from '../roster/monthGrid';
import { sumAssignedMinutes } from '../roster/rosterContext';
import { listPreferences } from '../rules/preferences';
import { UNIT_MINUTES } from './objective';
import { hasShiftStarted } from './options';
import { mapInSteps } from './slices';

/**
 * @typedef {object} Profile
 * @property {import('../../services/api/schema').Member} member
 * @property {import('../roster/rosterContext').MemberSchedule} schedule
 * @property {string[]} dates The whole weeks being filled.
 * @property {{ dates: string[], minutes: number }[]} weeks The minutes to aim at in each.
 * @property {{ min: number, max: number, unit: number } | null} hours The minutes to aim at over
 *   `dates`. Null for a casual without a target.
 * @property {number} maxMinutes The most over `dates`.
 * @property {Record<string, { target: number, flagLimit: number } | null>} duties The count to aim
 *   at, and the highest that Review does not flag. Null for a duty that they do not share.
 * @property {number} holidayCount
 * @property {Map<string, import('../rules/preferences').Preference[]>} preferencesByDate
 * @property {import('../../services/api/schema').Availability[]} preferredRanges
 * @property {string[]} datesBesideLeave The two days on each side of a week's leave.
 */

export const MAX_WEEKLY_HOURS_WITHOUT_TARGET = 40;

const MAX_DUE_HOURS_RATIO = 1.25;
const TOLERANCE_MINUTES = 180;
const MAX_DUTY_CORRECTION = 3;
// A whole weekend, or a pair of nights, is better than a small share kept exactly.
const MIN_DUTY_LIMIT = 2;
const MIN_LEAVE_WEEK_DAYS = 5;

export function isAutoFillMember(member) {
  return member.active && member.worksShifts;
}

/** A casual member is used last. Anyone else without a target takes an even share of the work. */
export function takesEvenShare(member) {
  return member.weeklyHoursTarget === 0 && member.contract !== 'casual';
}

/** Returns a shift for each person still needed on `dates`. */
function listGapShifts(context, dates, now) {
  return listCover(context, dates)
    .filter((cover) => !hasShiftStarted(context, cover, now))
    .flatMap((cover) =>
      Array(cover.gapCount).fill(context.getShift(cover.date, cover.shiftTypeId)),
    );
}

/** Returns each schedule's `{ dates, minutes, maxMinutes }` for the week of `dates`. */
function listWeekHours(context, schedules, dates, now) {
  const gapShifts = listGapShifts(context, dates, now);
  const dueHours = schedules.map((schedule) => getDueHours(schedule, dates));
  const shareDayCounts = schedules.map((schedule, index) =>
    takesEvenShare(schedule.member) && dueHours[index].targetMinutes === 0
      ? countAvailableDays(schedule, dates)
      : 0,
  );
  const spareMinutes =
    sumBy(gapShifts, (shift) => shift.minutes) +
    sumBy(schedules, ({ member }) => sumAssignedMinutes(context, member.id, dates)) -
    sumBy(dueHours, (hours) => hours.dueMinutes);
  const dailyShareMinutes = Math.max(0, spareMinutes) / Math.max(1, sumBy(shareDayCounts, Number));

  // Without this limit, the hours of empty past days would be added to the other days as overtime.
  const today = getToday(context.timeZone, now);
  const pastDates = dates.filter((date) => date < today);
  const longestMinutes = gapShifts.reduce((longest, shift) => Math.max(longest, shift.minutes), 0);
  const getReachableMinutes = ({ id }) =>
    pastDates.length === 0
      ? Infinity
      : sumAssignedMinutes(context, id, pastDates) +
        (dates.length - pastDates.length) * longestMinutes;

  return schedules.map(({ member }, index) => {
    const reachableMinutes = getReachableMinutes(member);
    if (dueHours[index].targetMinutes > 0 || member.weeklyHoursTarget > 0) {
      const minutes = Math.min(dueHours[index].dueMinutes, reachableMinutes);
      return { dates, minutes, maxMinutes: minutes * MAX_DUE_HOURS_RATIO };
    }
    const maxMinutes = Math.min(MAX_WEEKLY_HOURS_WITHOUT_TARGET * minutesInHour, reachableMinutes);
    return {
      dates,
      minutes: Math.min(dailyShareMinutes * shareDayCounts[index], maxMinutes),
      maxMinutes,
    };
  });
}

/** Returns the part of the gaps' minutes that is left to casuals once the others have their hours. */
function getCasualRatio(context, gapShifts, getMissingMinutes) {
  const members = context.members.filter(isAutoFillMember);
  const others = members.filter(({ contract }) => contract !== 'casual');
  if (others.length === members.length || others.some(takesEvenShare)) return 0;
  return getRemainingRatio(
    gapShifts,
    sumBy(others, ({ id }) => getMissingMinutes(id)),
  );
}

/** Returns the part of the minutes of `shifts` that remains after `takenMinutes`. */
function getRemainingRatio(shifts, takenMinutes) {
  const minutes = sumBy(shifts, (shift) => shift.minutes);
  return takenMinutes < minutes ? 1 - takenMinutes / minutes : 0;
}

function subtractRecord(record, part) {
  return {
    ...record,
    counts: mapDuties((duty) => record.counts[duty] - part.counts[duty]),
    dueMinutes: record.dueMinutes && Math.max(0, record.dueMinutes - (part.dueMinutes ?? 0)),
    availableDayCount: record.availableDayCount - part.availableDayCount,
  };
}

/**
 * Returns `getDutyTargets(member)`: the member's fair share of each duty in the filled roster,
 * corrected by a few shifts for what they had too many or too few of in `history`.
 */
function* createDutyTargetLookup(context, { history, dates, now }) {
  const rosterRecords = yield* mapInSteps(context.members, createShareRecordLookup(context));
  const fullRecords = yield* mapInSteps(context.members, createShareRecordLookup(context, history));
  const historyRecords = fullRecords.map((record, index) =>
    subtractRecord(record, rosterRecords[index]),
  );
  const gapShifts = listGapShifts(context, dates, now);
  const getMissingMinutes = (membershipId) =>
    Math.max(
      0,
      getDueHours(context.schedulesByMemberId.get(membershipId), dates).dueMinutes -
        sumAssignedMinutes(context, membershipId, dates),
    );
  const casualRatio = getCasualRatio(context, gapShifts, getMissingMinutes);

  const targetsByDuty = mapDuties((duty) => {
    // Those who can work nothing else take their part of the gaps first, and casuals theirs.
    const shifts = gapShifts.filter((shift) => isDuty(shift, duty));
    const exclusiveRecords = rosterRecords.filter(
      ({ exclusions }) => exclusions[duty] === 'worksOnly',
    );
    const takenMinutes = sumBy(exclusiveRecords, (record) =>
      getMissingMinutes(record.membershipId),
    );
    const addedCount = shifts.length * getRemainingRatio(shifts, takenMinutes) * (1 - casualRatio);
    const rosterShares = divideDuty(rosterRecords, duty, addedCount);
    const historyShares = divideDuty(historyRecords, duty);

    return context.members.map(({ id }, index) => {
      if (!rosterShares.has(id)) return null;
      const correction = historyShares.get(id) - historyRecords[index].counts[duty];
      const share = rosterShares.get(id);
      return {
        target: share + clampValue(correction, -MAX_DUTY_CORRECTION, MAX_DUTY_CORRECTION),
        flagLimit: Math.max(getShareFlagLimit(share), MIN_DUTY_LIMIT),
      };
    });
  });
  return (member) => mapDuties((duty) => targetsByDuty[duty][context.members.indexOf(member)]);
}

function listDatesBesideLeave(leave) {
  return leave
    .filter(({ status }) => status === 'approved')
    .filter(
      ({ startDate, endDate }) => countDaysBetween(startDate, endDate) + 1 >= MIN_LEAVE_WEEK_DAYS,
    )
    .flatMap(({ startDate, endDate }) =>
      [1, 2].flatMap((offset) => [
        addCalendarDays(startDate, -offset),
        addCalendarDays(endDate, offset),
      ]),
    );
}

// The unit grows with the root of the weekly room for overtime. So everyone's last allowed hour costs
// the same, and overtime or a shortfall is shared in proportion to the targets.
function createHoursTarget(weeks) {
  const minutes = sumBy(weeks, (week) => week.minutes);
  const roomMinutes = (sumBy(weeks, (week) => week.maxMinutes) - minutes) / weeks.length;
  const unit = Math.sqrt(UNIT_MINUTES * clampValue(roomMinutes, minutesInHour, 2 * UNIT_MINUTES));
  return { min: minutes - TOLERANCE_MINUTES, max: minutes + TOLERANCE_MINUTES, unit };
}

/** Returns a `Profile` for each member who may be given shifts. Those with equal skills are adjacent. */
export function* listProfiles(context, request) {
  const { dates, now, history, hoursRanges } = request;
  const schedules = context.members
    .filter(isAutoFillMember)
    .sort((first, second) => first.skillIds.join().localeCompare(second.skillIds.join()))
    .map(({ id }) => context.schedulesByMemberId.get(id));
  const hoursByWeek = yield* mapInSteps(splitIntoWeeks(dates), (week) =>
    listWeekHours(context, schedules, week, now),
  );
  const getDutyTargets = yield* createDutyTargetLookup(context, request);

  return yield* mapInSteps(schedules, (schedule, index) => {
    const { member, availability, leave } = schedule;
    const weeks = hoursByWeek.map((weekHours) => weekHours[index]);
    const isUsedLast = member.contract === 'casual' && weeks.every((week) => week.minutes === 0);
    const range = hoursRanges?.get(member.id);
    const maxMinutes = range?.max ?? Math.floor(sumBy(weeks, (week) => week.maxMinutes));
    return {
      member,
      schedule,
      dates,
      weeks,
      hours: isUsedLast ? null : { ...createHoursTarget(weeks), ...range },
      maxMinutes: Math.max(maxMinutes, sumAssignedMinutes(context, member.id, dates)),
      duties: getDutyTargets(member),
      holidayCount:
        history?.holidayCounts?.find((entry) => entry.membershipId === member.id)?.count ?? 0,
      preferencesByDate: groupBy(listPreferences(schedule, dates), ({ date }) => date),
      preferredRanges: availability.filter(({ kind }) => kind === 'preferred'),
      datesBesideLeave: listDatesBesideLeave(leave),
    };
  });
}
