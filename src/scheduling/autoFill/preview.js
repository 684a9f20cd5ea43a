// What the manager sees before and after a run.
import { findCoverGaps, listCover } from '../cover/cover';
import { reviewRoster } from '../fairness/review';
import { createRosterContext } from '../roster/rosterContext';
import { explainGap } from './gaps';
import { takesEvenShare } from './hoursLimits';
import { hasShiftStarted } from './options';
import { isAutoFillMember } from './problem';

/**
 * Returns why Auto-fill has nothing to work on, or null when it can run.
 *
 * @returns {'noCover' | 'covered' | 'past' | 'noStaff' | null}
 */
export function findUnmetPrecondition(context, now) {
  if (listCover(context).every((cover) => cover.requiredCount === 0)) return 'noCover';
  const gaps = findCoverGaps(context);
  if (gaps.length === 0) return 'covered';
  if (gaps.every((gap) => hasShiftStarted(context, gap, now))) return 'past';
  return context.members.some(isAutoFillMember) ? null : 'noStaff';
}

// A member flagged only with the history is described by the row that includes it.
function listFlags({ fairness, membersFlaggedByHistory }) {
  return fairness.roster.rows.flatMap((row, index) => {
    if (row.isFlagged) return [{ row, includesHistory: false }];
    if (!membersFlaggedByHistory.includes(row.member)) return [];
    return [{ row: fairness.history.rows[index], includesHistory: true }];
  });
}

/**
 * Applies the result of `runAutoFill` to a copy of `context`, and checks it as Review would.
 * `gaps` are those that it could not fill, each with its `reasons`; `pastGaps` it left alone.
 */
export function createPreview(context, { assignments, solution }, { history, now }) {
  const filledContext = createRosterContext({
    ...context,
    assignments: [...context.assignments, ...assignments],
  });
  const review = reviewRoster(filledContext, history);
  const isPast = (gap) => hasShiftStarted(context, gap, now);

  return {
    assignments,
    context: filledContext,
    gaps: review.gaps
      .filter((gap) => !isPast(gap))
      .map((gap) => ({ ...gap, reasons: explainGap(filledContext, solution, gap) })),
    pastGaps: review.gaps.filter(isPast),
    conflicts: [...review.blockingConflicts, ...review.warnings],
    flags: listFlags(review),
    membersWithoutTarget: context.members.filter(isAutoFillMember).filter(takesEvenShare),
  };
}
