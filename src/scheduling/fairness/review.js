import { findRosterConflicts, isBlocking } from '../rules/conflicts';
import { findCoverGaps } from '../cover/cover';
import { assessFairness } from './fairness';
import { listFlaggedMeasures } from './flags';
import { listOverlappingLeaveRequests } from '../requests/leaveRequests';

function compareDates(first, second) {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

/**
 * Returns everything that a manager checks before publishing; conflicts and gaps are in date order.
 * `membersFlaggedByHistory` have a real flag that only `history` raises.
 *
 * @param {import('../../services/api/schema').RosterHistory} [history]
 */
export function reviewRoster(context, history) {
  const conflicts = findRosterConflicts(context).sort(compareDates);
  const fairness = { roster: assessFairness(context), history: assessFairness(context, history) };
  const hasHistory = fairness.history.weekCount > fairness.roster.weekCount;
  const hasAdditionalFlag = (row, index) =>
    hasHistory &&
    listFlaggedMeasures(row).some(
      (measure) => !listFlaggedMeasures(fairness.roster.rows[index]).includes(measure),
    );

  return {
    blockingConflicts: conflicts.filter(isBlocking),
    warnings: conflicts.filter((conflict) => !isBlocking(conflict)),
    gaps: findCoverGaps(context),
    leaveRequests: listOverlappingLeaveRequests(context, context.assignments),
    fairness,
    hasHistory,
    membersFlaggedByHistory: fairness.history.rows
      .filter(hasAdditionalFlag)
      .map((row) => row.member),
  };
}
