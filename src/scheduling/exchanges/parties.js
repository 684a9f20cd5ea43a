// A party is one member's row while exchanges are tried on it.
import { sumBy } from '../../utils/collections';
import { countDuties, DUTIES, mapDuties } from '../fairness/duties';
import { getAcceptedMinutes } from '../fairness/flags';
import { FLAGGED_WEEKEND_COUNT, isWholeWeekend, listWeekends } from '../fairness/freeWeekends';
import { createMemberContext } from '../roster/memberContext';
import { listAssignedShifts } from '../roster/rosterContext';
import { findMemberConflicts } from '../rules/conflicts';
import { isPreferenceMet, listPreferences } from '../rules/preferences';
import { RULES } from '../rules/ruleList';

/**
 * @typedef {Record<'minutes' | 'freeWeekends' | import('../fairness/duties').Duty, number>} Totals
 *
 * @typedef {object} Party
 * @property {import('../../services/api/schema').Member} member
 * @property {import('../shifts/shifts').Shift[]} shifts
 * @property {Totals} totals Of `shifts`.
 * @property {number | null} dueMinutes Null without a target.
 * @property {Record<keyof Totals, { min: number, max: number }>} ranges The totals that neither raise
 *   a real flag nor worsen one.
 * @property {string[][]} weekends The roster's whole weekends.
 * @property {string[]} conflictKeys Identify the conflicts that the row has before any exchange.
 */

export const MEASURES = ['minutes', 'freeWeekends', ...DUTIES];

export function mapMeasures(getValue) {
  return Object.fromEntries(MEASURES.map((measure) => [measure, getValue(measure)]));
}

/** Returns `party` with `shifts` as its row. */
export function replaceShifts(party, shifts) {
  const isFree = (dates) => !shifts.some(({ date }) => dates.includes(date));
  const totals = {
    ...countDuties(shifts),
    minutes: sumBy(shifts, (shift) => shift.minutes),
    freeWeekends: party.weekends.filter(isFree).length,
  };
  return { ...party, shifts, totals };
}

/** Returns the roster's `totals` with which `row`, which may count history, has no real flag. */
export function getUnflaggedRanges(row, totals) {
  return {
    ...mapDuties((duty) => {
      const { count, acceptedCount } = row.duties[duty];
      return { min: 0, max: totals[duty] + acceptedCount - count };
    }),
    minutes: getAcceptedMinutes(row),
    freeWeekends: { min: Number(row.weekendRunLength > 0), max: Infinity },
  };
}

/**
 * @param {import('../fairness/fairness').FairnessRow[]} rows One member's row of each scope.
 * @returns {Party}
 */
export function createParty(context, rows) {
  const [{ member, targetMinutes, dueMinutes }] = rows;
  const weekends = listWeekends(context.dates);
  const party = replaceShifts(
    {
      member,
      dueMinutes: targetMinutes > 0 ? dueMinutes : null,
      weekends: weekends.filter(isWholeWeekend),
    },
    listAssignedShifts(context, member.id),
  );
  const rangesByScope = rows.map((row) => getUnflaggedRanges(row, party.totals));
  if (weekends.length >= FLAGGED_WEEKEND_COUNT) rangesByScope[0].freeWeekends.min = 1;
  const ranges = mapMeasures((measure) => {
    const total = party.totals[measure];
    const scopeRanges = rangesByScope.map((scope) => scope[measure]);
    return {
      min: Math.min(total, Math.max(...scopeRanges.map(({ min }) => min))),
      max: Math.max(total, Math.min(...scopeRanges.map(({ max }) => max))),
    };
  });
  return { ...party, ranges, conflictKeys: listConflictKeys(context, member.id) };
}

/** True when `shift`, or a day off if it is null, breaks no preference and no rule about a single shift. */
export function canReceiveCell(context, { member }, date, shift) {
  const schedule = context.schedulesByMemberId.get(member.id);
  if (!listPreferences(schedule, [date]).every((preference) => isPreferenceMet(preference, shift)))
    return false;
  return !shift || !RULES.some((rule) => rule.checkShift?.(shift, schedule, context));
}

function listConflictKeys(context, membershipId) {
  return findMemberConflicts(context, membershipId, { includesReviewOnly: true }).map(
    ({ code, shifts }) =>
      [code, ...shifts.map(({ startsAt, endsAt }) => [startsAt, endsAt])].join(),
  );
}

/** True when the row of `party` has a conflict that it does not have in `context`. */
export function hasNewConflict(context, { member, shifts, conflictKeys }) {
  const memberContext = createMemberContext(context, member.id, context.dates, shifts);
  return listConflictKeys(memberContext, member.id).some((key) => !conflictKeys.includes(key));
}
