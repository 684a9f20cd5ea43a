// Compares two results of `reviewRoster`, so that every rule of Review also applies to a request.
import { DUTIES, mapDuties } from '../fairness/duties';
import { HOURS_FLAGS } from '../fairness/fairnessRules';

/** Returns the items of `after` that `before` lacks, or has with a smaller count. */
function listIncreases(before, after, getKey, getCount = () => 1) {
  const countsByKey = new Map(before.map((item) => [getKey(item), getCount(item)]));
  return after.filter((item) => getCount(item) > (countsByKey.get(getKey(item)) ?? 0));
}

/** Returns a shift's shortfall of people and of each skill, as separate gaps. */
function splitGap({ date, shiftTypeId, assignedCount, requiredCount, skillGaps }) {
  return [{ gapCount: requiredCount - assignedCount }, ...skillGaps].map((gap) => ({
    ...gap,
    date,
    shiftTypeId,
  }));
}

function getHoursDeviation({ assignedMinutes, targetMinutes }) {
  return Math.abs(assignedMinutes - targetMinutes);
}

/** Returns `row` with only the flags whose figure is worse than in `previousRow`. */
function keepWorsenedFlags(row, previousRow = row) {
  const areHoursWorse =
    row.hoursFlag !== previousRow.hoursFlag ||
    getHoursDeviation(row) > getHoursDeviation(previousRow);
  const hoursFlag = areHoursWorse ? row.hoursFlag : HOURS_FLAGS.none;
  const duties = mapDuties((duty) => {
    const { count, isFlagged } = row.duties[duty];
    return { ...row.duties[duty], isFlagged: isFlagged && count > previousRow.duties[duty].count };
  });
  return { ...row, hoursFlag, duties };
}

function listWorsenedRows(before, after) {
  const previousRowsById = new Map(before.rows.map((row) => [row.member.id, row]));
  return after.rows.map((row) => keepWorsenedFlags(row, previousRowsById.get(row.member.id)));
}

function hasFlag({ hoursFlag, duties }) {
  return hoursFlag !== HOURS_FLAGS.none || DUTIES.some((duty) => duties[duty].isFlagged);
}

/**
 * Returns what Review reports in `after` that is new or worse than in `before`. Each issue is an entry
 * of the review with a `kind`.
 *
 * @returns {{ kind: 'gap'|'warning'|'leaveRequest'|'flag'|'historyFlag' }[]}
 */
export function listAddedIssues(before, after) {
  const issuesByKind = {
    gap: listIncreases(
      before.gaps.flatMap(splitGap),
      after.gaps.flatMap(splitGap),
      ({ date, shiftTypeId, skillId }) => [date, shiftTypeId, skillId].join(),
      ({ gapCount }) => gapCount,
    ),
    warning: listIncreases(before.warnings, after.warnings, (warning) => JSON.stringify(warning)),
    leaveRequest: listIncreases(
      before.leaveRequests,
      after.leaveRequests,
      ({ id }) => id,
      ({ shiftCount }) => shiftCount,
    ),
    flag: listWorsenedRows(before.fairness.roster, after.fairness.roster).filter(hasFlag),
    // Hours concern the roster alone, so `flag` has already reported them.
    historyFlag: listWorsenedRows(before.fairness.history, after.fairness.history)
      .filter(({ member }) => after.membersFlaggedByHistory.includes(member))
      .map((row) => ({ ...row, hoursFlag: HOURS_FLAGS.none }))
      .filter(hasFlag),
  };
  return Object.entries(issuesByKind).flatMap(([kind, issues]) =>
    issues.map((issue) => ({ ...issue, kind })),
  );
}
