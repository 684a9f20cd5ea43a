// Compares two results of `reviewRoster`, so that every rule of Review also applies to a request.
import { isRealFlag } from '../fairness/flags';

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

/** Returns the shortfalls of people and of skills that `after` has and `before` lacks. */
export function listAddedGaps(before, after) {
  return listIncreases(
    before.gaps.flatMap(splitGap),
    after.gaps.flatMap(splitGap).filter(({ gapCount }) => gapCount > 0),
    ({ date, shiftTypeId, skillId }) => [date, shiftTypeId, skillId].join(),
    ({ gapCount }) => gapCount,
  );
}

function isMeasureWorse(row, previousRow, measure) {
  if (measure === 'freeWeekends') return row.weekendRunLength > previousRow.weekendRunLength;
  if (measure !== 'minutes') return row.duties[measure].count > previousRow.duties[measure].count;
  const addedMinutes = row.assignedMinutes - previousRow.assignedMinutes;
  return row.hoursFlag === 'over' ? addedMinutes > 0 : addedMinutes < 0;
}

/** Returns the rows of `after` with only the real flags that `isIncluded` and that have become worse. */
function listWorsenedRows(before, after, isIncluded = () => true) {
  const previousRowsById = new Map(before.rows.map((row) => [row.member.id, row]));
  return after.rows.flatMap((row) => {
    const previousRow = previousRowsById.get(row.member.id) ?? row;
    const flags = row.flags
      .filter((flag) => isRealFlag(flag) && isIncluded(row, flag))
      .filter(({ measures }) => measures.some((name) => isMeasureWorse(row, previousRow, name)));
    return flags.length > 0 ? [{ ...row, flags }] : [];
  });
}

/**
 * Returns what Review reports in `after` that is new or worse than in `before`. Each issue is an entry
 * of the review with a `kind`.
 *
 * @returns {{ kind: 'gap'|'warning'|'leaveRequest'|'flag'|'historyFlag' }[]}
 */
export function listAddedIssues(before, after) {
  const issuesByKind = {
    gap: listAddedGaps(before, after),
    warning: listIncreases(before.warnings, after.warnings, (warning) => JSON.stringify(warning)),
    leaveRequest: listIncreases(
      before.leaveRequests,
      after.leaveRequests,
      ({ id }) => id,
      ({ shiftCount }) => shiftCount,
    ),
    flag: listWorsenedRows(before.fairness.roster, after.fairness.roster),
    // Hours concern the roster alone, so `flag` has already reported them.
    historyFlag: listWorsenedRows(
      before.fairness.history,
      after.fairness.history,
      ({ member }, { measures }) =>
        after.membersFlaggedByHistory.includes(member) && !measures.includes('minutes'),
    ),
  };
  return Object.entries(issuesByKind).flatMap(([kind, issues]) =>
    issues.map((issue) => ({ ...issue, kind })),
  );
}
