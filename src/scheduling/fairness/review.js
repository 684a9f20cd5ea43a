import { findRosterConflicts, isBlocking } from '../rules/conflicts';
import { findCoverGaps } from '../cover/cover';
import { DUTIES } from './duties';
import { assessFairness } from './fairness';
import { listOverlappingLeaveRequests } from '../requests/leaveRequests';

function compareDates(first, second) {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

/**
 * Returns everything that a manager checks before publishing; conflicts and gaps are in date order.
 * `membersFlaggedByHistory` have a duty that is flagged only when `history` is counted.
 *
 * @param {import('../../services/api/schema').RosterHistory} [history]
 */
export function reviewRoster(context, history) {
  const conflicts = findRosterConflicts(context).sort(compareDates);
  const fairness = { roster: assessFairness(context), history: assessFairness(context, history) };
  const hasAdditionalFlag = (row, index) =>
    DUTIES.some(
      (duty) => row.duties[duty].isFlagged && !fairness.roster.rows[index].duties[duty].isFlagged,
    );

  return {
    blockingConflicts: conflicts.filter(isBlocking),
    warnings: conflicts.filter((conflict) => !isBlocking(conflict)),
    gaps: findCoverGaps(context),
    leaveRequests: listOverlappingLeaveRequests(context, context.assignments),
    fairness,
    membersFlaggedByHistory: fairness.history.rows
      .filter(hasAdditionalFlag)
      .map((row) => row.member),
  };
}
